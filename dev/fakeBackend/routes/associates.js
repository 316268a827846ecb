import {buildCrudHandlers} from '../buildCrudHandlers';
import {generateToken, getRow, listRows} from '../database';
import {matchesFields, matchesSearch} from '../queries';

export function matchesAssociate({displayName, badgeId, payrollId}, {search}) {
  return matchesSearch(displayName, [badgeId, payrollId], search);
}

export function replaceQrToken(database, associate) {
  return database.updateRow(associate, {
    qrToken: generateToken(),
    qrTokenIssuedAt: database.getInstant(),
  });
}

function expandAssociate(associate) {
  return {
    ...associate,
    currentJob: associate.organization.jobs.get(associate.currentJobId),
  };
}

function buildActivation({active, deactivatedAt}, {database}) {
  return {
    active,
    deactivatedAt: active ? null : (deactivatedAt ?? database.getInstant()),
  };
}

function deleteAssociate(associate, context) {
  const {database, organization} = context;
  if (associate.punches.length > 0) {
    database.updateRow(
      associate,
      buildActivation({...associate, active: false}, context),
    );
    return {deleted: false};
  }
  listRows(organization, 'shifts')
    .filter(shift => shift.associateId === associate.id)
    .forEach(shift => organization.shifts.delete(shift.id));
  organization.associates.delete(associate.id);
  organization.rosterResetTime = database.getTime();
  return {deleted: true};
}

export const associateHandlers = {
  ...buildCrudHandlers({
    tableName: 'associates',
    getSortKey: associate => associate.displayName,
    matchesQuery: (associate, {query}) =>
      matchesFields(associate, query, ['status', 'active']) &&
      matchesAssociate(associate, query),
    expandRow: expandAssociate,
    uniqueField: {fieldName: 'badgeId', errorCode: 'badge_in_use'},
    prepareRow: buildActivation,
    createRow: (values, {database, organization}) =>
      database.createAssociate(organization, values),
    deleteRow: deleteAssociate,
  }),
  'POST /associates/{associate_id}/qr/revoke': ({database, organization, id}) =>
    expandAssociate(
      replaceQrToken(database, getRow(organization, 'associates', id)),
    ),
};
