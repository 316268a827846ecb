import {getRow, listRows} from '../database';
import {createNotFoundError} from '../errors';
import {expandPunch, findPreviousPunch, listPunches} from '../punchHistory';
import {
  buildPage,
  getFormatters,
  matchesFields,
  matchesRange,
} from '../queries';

const FILTER_FIELDS = [
  'associateId',
  'flagged',
  'rejected',
  'needsReview',
  'superseded',
];

function listMatchingPunches(organization, filter) {
  const {getLocalDate} = getFormatters(organization);
  return listPunches(organization).filter(
    punch =>
      matchesFields(punch, filter, FILTER_FIELDS) &&
      matchesRange(getLocalDate(punch.punchTime), filter),
  );
}

function listUnreviewedPunches(organization, filter) {
  return listMatchingPunches(organization, filter).filter(
    punch => punch.needsReview,
  );
}

function getPunchDetail({organization, id}) {
  const punch = expandPunch(getRow(organization, 'punches', id));
  return {
    ...punch,
    site: organization.sites.get(punch.device?.siteId),
    hasPhoto: Boolean(punch.photo),
    previousPunch: findPreviousPunch(punch),
    shiftExceptions: [],
    versions: listRows(organization, 'punches')
      .filter(version => version.sequence === punch.sequence)
      .map(expandPunch),
  };
}

function getPhoto({organization, id}) {
  const {photo} = getRow(organization, 'punches', id);
  if (!photo) {
    throw createNotFoundError(`Punch ${id} has no photo`);
  }
  return photo;
}

function reviewPunch({database, organization, admin}, id) {
  const punch = getRow(organization, 'punches', id);
  punch.reviewedAt ??= database.getInstant();
  punch.reviewedBy ??= admin;
}

function reviewMatchingPunches(context) {
  const {organization, body} = context;
  const punches = listUnreviewedPunches(organization, body).filter(
    ({serverTime}) => Date.parse(serverTime) <= Date.parse(body.loadedAt),
  );
  punches.forEach(({id}) => reviewPunch(context, id));
  return {count: punches.length, shiftExceptionCount: 0};
}

export const reviewHandlers = {
  'GET /punches': ({database, organization, query}) => ({
    ...buildPage(listMatchingPunches(organization, query), query),
    loadedAt: database.getInstant(),
  }),
  'GET /punches/review-count': ({organization, query}) => ({
    count: listUnreviewedPunches(organization, query).length,
  }),
  'GET /punches/{punch_id}': getPunchDetail,
  'GET /punches/{punch_id}/photo': getPhoto,
  'POST /punches/{punch_id}/review': context =>
    reviewPunch(context, context.id),
  'POST /punches/reviews': reviewMatchingPunches,
};
