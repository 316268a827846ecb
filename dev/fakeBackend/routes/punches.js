import {ApiError} from '@api/ApiError';
import {getPunchTime} from '@kiosk/buildPunches';
import {INITIAL_WORK_STATE, replayPunches} from '@kiosk/transitions';

function replayAssociate(database, associate) {
  // The sort is stable, so equal times keep their arrival order.
  const punches = associate.punches.sort(
    (first, second) =>
      Date.parse(first.punchTime) - Date.parse(second.punchTime),
  );
  const {state, rejectReasons} = replayPunches(INITIAL_WORK_STATE, punches);
  punches.forEach(
    (punch, index) => (punch.rejectReason = rejectReasons[index]),
  );
  database.updateRow(associate, state);
}

function recordPunch(database, {organization, id: deviceId}, body) {
  const associate = organization.associates.get(body.associateId);
  if (!associate) {
    return {id: body.id, status: 404, stored: false, rejectReason: 'not_found'};
  }
  const isNew = !organization.punches.has(body.id);
  if (isNew) {
    const serverTime = database.getInstant();
    const punch = database.insertRow(organization, 'punches', {
      maxShiftHours: organization.settings.maxShiftHours,
      ...body,
      deviceId,
      serverTime,
      punchTime: [getPunchTime(body), serverTime].sort()[0],
    });
    associate.punches = [...(associate.punches ?? []), punch];
    replayAssociate(database, associate);
  }
  const {rejectReason} = organization.punches.get(body.id);
  const acceptedStatus = isNew ? 201 : 200;
  const status = rejectReason ? 409 : acceptedStatus;
  return {id: body.id, status, stored: true, rejectReason};
}

function postPunch({database, caller, body}) {
  const result = recordPunch(database, caller, body);
  if (result.rejectReason) {
    const message = `Punch ${body.id} was refused: ${result.rejectReason}`;
    throw new ApiError(result.status, {code: result.rejectReason, message});
  }
  return [result.status, result];
}

function postPunchBatch({database, caller, body}) {
  const results = body.punches.map(punch =>
    recordPunch(database, caller, punch),
  );
  return [200, {results}];
}

function putPhoto({database, caller, params, body}) {
  database.getRow(caller.organization, 'punches', params.punchId).photo ??=
    body;
  return [204];
}

/** @type {import('../createFakeBackend').FakeRoute[]} */
export const punchRoutes = [
  {method: 'POST', path: '/punches', handleRequest: postPunch},
  {method: 'POST', path: '/punches/batch', handleRequest: postPunchBatch},
  {method: 'PUT', path: '/punches/{punchId}/photo', handleRequest: putPhoto},
].map(route => ({...route, tokenKind: 'device'}));
