import {useQuery} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';
import {useAdminList, useSaveMutation} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['JobResponse']} Job */

const MAX_PAGE_SIZE = 500;

/** @param {import('./schema').operations['get_jobs']['parameters']['query']} query */
export function useJobs(query) {
  return useAdminList('/jobs', query);
}

async function fetchAllJobs(sendAdminRequest) {
  const jobs = [];
  let cursor = null;
  do {
    const page = await sendAdminRequest('GET', '/jobs', {
      params: {query: {limit: MAX_PAGE_SIZE, cursor}},
    });
    jobs.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return jobs;
}

/**
 * Loads every job and cost center, inactive ones included.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<Job[]>}
 */
export function useAllJobs() {
  const {sendAdminRequest} = useServices();
  return useQuery({
    queryKey: ['/jobs', {}, 'all'],
    queryFn: () => fetchAllJobs(sendAdminRequest),
  });
}

export function useSaveJob() {
  return useSaveMutation('/jobs', 'job_id');
}
