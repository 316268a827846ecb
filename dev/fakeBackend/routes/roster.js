import {hashQrToken} from '@kiosk/createIdentifier';
import {listRows} from '../database';
import {createNotFoundError} from '../errors';

const REFRESH_OVERLAP_MS = 60_000;

function buildRosterEntry(associate) {
  return {
    ...associate,
    qrTokenHash: hashQrToken(associate.qrToken),
    hasEmail: associate.email !== null,
  };
}

function getRoster({database, organization, device, query}) {
  const threshold = Date.parse(query.updatedSince) - REFRESH_OVERLAP_MS;
  const isFull =
    !query.updatedSince || organization.rosterResetTime >= threshold;
  const listChangedRows = tableName =>
    listRows(organization, tableName).filter(
      row => isFull || Date.parse(row.updatedAt) >= threshold,
    );
  return {
    serverTime: database.getInstant(),
    isFull,
    siteName: organization.sites.get(device.siteId).name,
    settings: organization.settings,
    jobs: listChangedRows('jobs'),
    questions: listChangedRows('questions'),
    associates: listChangedRows('associates')
      .filter(associate => associate.active || !isFull)
      .map(buildRosterEntry),
  };
}

function identifyAssociate({organization, body}) {
  const associate = listRows(organization, 'associates').find(
    ({active, badgeId, qrToken}) =>
      active &&
      (body.badgeId
        ? badgeId.toUpperCase() === body.badgeId.toUpperCase()
        : hashQrToken(qrToken) === body.qrTokenHash),
  );
  if (!associate) {
    throw createNotFoundError(
      'No active associate has this badgeId or qrTokenHash',
    );
  }
  return buildRosterEntry(associate);
}

export const rosterHandlers = {
  'GET /roster': getRoster,
  'POST /identifications': identifyAssociate,
};
