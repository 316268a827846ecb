import {
  useAdminList,
  useCompleteAdminList,
  useSaveMutation,
} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['JobResponse']} Job */

/** @param {import('./schema').operations['get_jobs']['parameters']['query']} query */
export function useJobs(query) {
  return useAdminList('/jobs', query);
}

/** Loads every job and cost center, inactive ones included. */
export function useAllJobs() {
  return useCompleteAdminList('/jobs');
}

export function useSaveJob() {
  return useSaveMutation('/jobs', 'job_id');
}
