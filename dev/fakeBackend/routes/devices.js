import {ApiError} from '@api/ApiError';
import {generateToken} from '../database';

function registerDevice({database, body}) {
  const device = [...database.organizations.values()]
    .flatMap(organization => [...organization.devices.values()])
    .find(
      ({code, status, codeExpiresAt}) =>
        code === body.code.toUpperCase() &&
        status === 'pending' &&
        codeExpiresAt > database.getInstant(),
    );
  if (!device) {
    const message = 'code is unknown, expired or already used';
    throw new ApiError(400, {code: 'code_invalid', message});
  }
  const {organization} = device;
  const deviceToken = generateToken();
  database.tokens.set(deviceToken, {kind: 'device', caller: device});
  database.updateRow(device, {
    status: 'active',
    label: device.label ?? body.label,
    appVersion: body.appVersion,
    registeredAt: database.getInstant(),
    lastSeenAt: database.getInstant(),
  });
  return [
    201,
    {
      deviceToken,
      deviceId: device.id,
      orgId: organization.id,
      siteName: organization.sites.get(device.siteId).name,
    },
  ];
}

/** @type {import('../createFakeBackend').FakeRoute[]} */
export const deviceRoutes = [
  {method: 'POST', path: '/devices/register', handleRequest: registerDevice},
];
