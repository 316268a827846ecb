import {ApiError} from '@api/ApiError';
import {hashQrToken} from '@kiosk/createIdentifier';
import {INITIAL_WORK_STATE} from '@kiosk/transitions';

const REFRESH_OVERLAP_MS = 60_000;
const ENTRY_FIELDS = [
  'id',
  'displayName',
  'badgeId',
  'active',
  'updatedAt',
  ...Object.keys(INITIAL_WORK_STATE),
];

function buildRosterEntry(associate) {
  return {
    ...Object.fromEntries(ENTRY_FIELDS.map(name => [name, associate[name]])),
    qrTokenHash: hashQrToken(associate.qrToken),
    hasEmail: associate.email !== null,
  };
}

function getRoster({database, caller: {organization, siteId}, query}) {
  const threshold = Date.parse(query.updatedSince) - REFRESH_OVERLAP_MS;
  const isFull =
    !query.updatedSince || organization.rosterResetTime >= threshold;
  const listChangedRows = tableName =>
    [...organization[tableName].values()].filter(
      row => isFull || Date.parse(row.updatedAt) >= threshold,
    );
  return [
    200,
    {
      serverTime: database.getInstant(),
      isFull,
      siteName: organization.sites.get(siteId).name,
      settings: organization.settings,
      jobs: listChangedRows('jobs'),
      questions: listChangedRows('questions'),
      associates: listChangedRows('associates')
        .filter(associate => associate.active || !isFull)
        .map(buildRosterEntry),
    },
  ];
}

function identifyAssociate({caller: {organization}, body}) {
  const associate = [...organization.associates.values()].find(
    ({active, badgeId, qrToken}) =>
      active &&
      (body.badgeId
        ? badgeId.toUpperCase() === body.badgeId.toUpperCase()
        : hashQrToken(qrToken) === body.qrTokenHash),
  );
  if (!associate) {
    const message = 'No active associate has this badgeId or qrTokenHash';
    throw new ApiError(404, {code: 'not_found', message});
  }
  return [200, buildRosterEntry(associate)];
}

function getSchedule({caller: {organization}, params}) {
  const items = [...organization.shifts.values()].filter(
    shift => shift.associateId === params.associateId,
  );
  return [200, {items}];
}

/** @type {import('../createFakeBackend').FakeRoute[]} */
export const rosterRoutes = [
  {method: 'GET', path: '/roster', handleRequest: getRoster},
  {method: 'POST', path: '/identifications', handleRequest: identifyAssociate},
  {method: 'GET', path: '/schedule/{associateId}', handleRequest: getSchedule},
].map(route => ({...route, tokenKind: 'device'}));
