import {
  useAdminList,
  useAdminMutation,
  useAdminQuery,
  useSaveMutation,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['DeviceResponse']} Device */

// No event announces that a tablet has stopped calling, or that a code has expired.
const POLLING_OPTIONS = {refetchInterval: 60_000};

/** @param {import('./schema').operations['get_devices']['parameters']['query']} query */
export function useDevices(query) {
  return useAdminList('/devices', query, POLLING_OPTIONS);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Device>} */
export function useDevice(deviceId) {
  return useAdminQuery(
    '/devices/{device_id}',
    {path: {device_id: deviceId}},
    POLLING_OPTIONS,
  );
}

export function useSaveDevice() {
  return useSaveMutation('/devices', 'device_id');
}

/** Retires a registered device, or cancels the code of a pending one. */
export function useRetireDevice() {
  return useAdminMutation((sendAdminRequest, deviceId) =>
    sendAdminRequest('POST', '/devices/{device_id}/retire', {
      params: {path: {device_id: deviceId}},
    }),
  );
}

export function useCreateRegistrationCode() {
  return useAdminMutation((sendAdminRequest, siteId) =>
    sendAdminRequest('POST', '/registration-codes', {body: {siteId}}),
  );
}
