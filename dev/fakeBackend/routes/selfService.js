import {addDays} from '@utils/formatters';
import {getRow} from '../database';
import {createConflictError, createNotFoundError} from '../errors';
import {getFormatters} from '../queries';
import {replaceQrToken} from './associates';
import {listShifts} from './shifts';

const EMAIL_DAY_COUNT = 14;
const EMAIL_DELIVERY_MS = 500;
const SETTINGS_BY_KIND = {
  qrCode: {settingName: 'allowQr', errorCode: 'qr_disabled'},
  schedule: {settingName: 'scheduleEmailEnabled', errorCode: 'email_disabled'},
};

function getUpcomingRange({database, organization}, dayCount) {
  const rangeStart = getFormatters(organization).getLocalDate(
    database.getTime(),
  );
  return {rangeStart, rangeEnd: addDays(rangeStart, dayCount - 1)};
}

function getSchedule(context) {
  const associate = getRow(context.organization, 'associates', context.id);
  const {rangeStart, rangeEnd} = getUpcomingRange(context, context.query.days);
  return {
    items: listShifts(context, associate.id).filter(
      ({date, localEnd}) =>
        date <= rangeEnd && localEnd > `${rangeStart}T00:00`,
    ),
  };
}

/** Returns the associate, provided that they are active and the settings allow `kind`. */
function getEligibleAssociate(organization, associateId, kind) {
  const associate = getRow(organization, 'associates', associateId);
  const {settingName, errorCode} = SETTINGS_BY_KIND[kind];
  if (!associate.active) {
    throw createNotFoundError(`Associate ${associateId} is inactive`);
  }
  if (!organization.settings[settingName]) {
    throw createConflictError(errorCode, `${settingName} is false`);
  }
  return associate;
}

/** No mail is sent; the request becomes `sent` after EMAIL_DELIVERY_MS. */
function createEmailRequest(context) {
  const {database, organization, body} = context;
  if (!getEligibleAssociate(organization, body.associateId, body.kind).email) {
    throw createConflictError(
      'no_email',
      `Associate ${body.associateId} has no email`,
    );
  }
  const emailRequest = database.insertRow(organization, 'emailRequests', {
    ...body,
    ...(body.kind === 'schedule' && getUpcomingRange(context, EMAIL_DAY_COUNT)),
    language: body.language ?? organization.settings.defaultLanguage,
    status: 'queued',
    createdAt: database.getInstant(),
  });
  setTimeout(() => (emailRequest.status = 'sent'), EMAIL_DELIVERY_MS);
  return emailRequest;
}

export const selfServiceHandlers = {
  'GET /schedule/{associate_id}': getSchedule,
  'GET /qr/{associate_id}': ({organization, id}) =>
    getEligibleAssociate(organization, id, 'qrCode'),
  'POST /qr/regenerate': ({database, organization, body}) =>
    replaceQrToken(
      database,
      getEligibleAssociate(organization, body.associateId, 'qrCode'),
    ),
  'POST /email-requests': createEmailRequest,
  'GET /email-requests/{email_request_id}': ({organization, id}) =>
    getRow(organization, 'emailRequests', id),
};
