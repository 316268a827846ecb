import {useAdminMutation, useAdminQuery} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['SettingsResponse']} Settings */

/** @returns {import('@tanstack/react-query').UseQueryResult<Settings>} */
export function useSettings() {
  return useAdminQuery('/settings');
}

export function useSaveSettings() {
  return useAdminMutation((sendAdminRequest, body) =>
    sendAdminRequest('PATCH', '/settings', {body}),
  );
}
