import {createUnauthorizedError} from './errors';

function recordDeviceContact(database, device, headers) {
  database.updateRow(device, {
    lastSeenAt: database.getInstant(),
    appVersion: headers.get('X-App-Version') ?? device.appVersion,
    unsentCount: Number(headers.get('X-Unsent-Count') ?? device.unsentCount),
  });
}

/** Returns the token's grant: {organization, device} or {organization, admin, session}. */
export function authenticateRequest(database, {headers}, securityScheme) {
  const token = headers.get('Authorization')?.replace('Bearer ', '');
  const grant = database.tokens.get(token);
  if (grant?.securityScheme !== securityScheme) {
    throw createUnauthorizedError(
      token ? 'token_invalid' : 'token_missing',
      `The Authorization header needs a bearer token of kind ${securityScheme}`,
    );
  }
  const {session, device} = grant;
  if (session?.isRevoked) {
    throw createUnauthorizedError(
      'session_revoked',
      `Session ${session.id} has been revoked`,
    );
  }
  if (device?.status === 'retired') {
    throw createUnauthorizedError(
      'device_retired',
      `Device ${device.id} has been retired`,
    );
  }
  if (device) {
    recordDeviceContact(database, device, headers);
  }
  return grant;
}
