import {useAdminList, useAdminQuery} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['DashboardResponse']} Dashboard */

// A shift begins and a tablet goes offline without a change event.
const POLLING_OPTIONS = {refetchInterval: 60_000};

/** @returns {import('@tanstack/react-query').UseQueryResult<Dashboard>} */
export function useDashboard() {
  return useAdminQuery('/dashboard', {}, POLLING_OPTIONS);
}

export function useLateShifts() {
  return useAdminList('/dashboard/late-shifts', {}, POLLING_OPTIONS);
}
