import {ApiError} from '@api/ApiError';
import {getRow, listRows} from '../database';
import {buildPage} from '../queries';

const OFFLINE_TIMEOUT_MS = 11 * 60_000;

function hasValidCode(database, {status, codeExpiresAt}) {
  return status === 'pending' && codeExpiresAt > database.getInstant();
}

function expandDevice(database, device) {
  const {id, code, codeExpiresAt, organization} = device;
  const idleMs = database.getTime() - Date.parse(device.lastSeenAt);
  return {
    ...device,
    site: organization.sites.get(device.siteId),
    isOnline: device.status === 'active' && idleMs < OFFLINE_TIMEOUT_MS,
    unusedCode: device.registeredAt
      ? null
      : {code, deviceId: id, expiresAt: codeExpiresAt},
  };
}

/** Returns the registered devices and those with a valid code, expanded and newest first. */
export function listDevices({database, organization}) {
  return listRows(organization, 'devices')
    .filter(device => device.registeredAt || hasValidCode(database, device))
    .map(device => expandDevice(database, device))
    .reverse();
}

function getDevicePage(context) {
  const {retired} = context.query;
  const devices = listDevices(context).filter(
    ({status}) => retired === undefined || retired === (status === 'retired'),
  );
  return buildPage(devices, context.query);
}

function createRegistrationCode({database, organization, body}) {
  getRow(organization, 'sites', body.siteId);
  return expandDevice(
    database,
    database.createPendingDevice(organization, body),
  ).unusedCode;
}

export function registerDevice({database, body}) {
  const device = database
    .listAllRows('devices')
    .find(
      row =>
        row.code === body.code.toUpperCase() && hasValidCode(database, row),
    );
  if (!device) {
    const message = 'code is unknown, expired or already used';
    throw new ApiError(400, {code: 'code_invalid', message});
  }
  const {organization} = device;
  database.updateRow(device, {
    status: 'active',
    label: device.label ?? body.label,
    appVersion: body.appVersion,
    registeredAt: database.getInstant(),
    lastSeenAt: database.getInstant(),
  });
  return {
    deviceToken: database.createToken('deviceToken', {organization, device}),
    deviceId: device.id,
    orgId: organization.id,
    siteName: organization.sites.get(device.siteId).name,
  };
}

function updateDevice({database, organization, id}, changes) {
  const device = getRow(organization, 'devices', id);
  getRow(organization, 'sites', changes.siteId ?? device.siteId);
  return expandDevice(database, database.updateRow(device, changes));
}

export const deviceHandlers = {
  'POST /registration-codes': createRegistrationCode,
  'POST /devices/register': registerDevice,
  'GET /devices': getDevicePage,
  'GET /devices/{device_id}': ({database, organization, id}) =>
    expandDevice(database, getRow(organization, 'devices', id)),
  'PATCH /devices/{device_id}': context => updateDevice(context, context.body),
  'POST /devices/{device_id}/retire': context =>
    updateDevice(context, {
      status: 'retired',
      retiredAt: context.database.getInstant(),
    }),
};
