import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';
import {readDataUrl} from '@utils/readDataUrl';
import {useAdminList, useAdminMutation, useAdminQuery} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['PunchResponse']} Punch */
/** @typedef {import('./schema').components['schemas']['PunchDetail']} PunchDetail */
/** @typedef {import('./schema').operations['get_review_count']['parameters']['query']} PunchFilter */

const PHOTO_CACHE_MS = 60_000;

const buildPunchParams = punchId => ({path: {punch_id: punchId}});
const selectLoadedAt = ({pages}) => pages[0].loadedAt;

/** @param {PunchFilter} filter */
export function usePunches(filter) {
  return useAdminList('/punches', filter);
}

/** Returns the server time at which the list of usePunches(filter) was loaded. */
export function usePunchesLoadedAt(filter) {
  return useAdminList('/punches', filter, {
    select: selectLoadedAt,
    placeholderData: undefined,
  }).data;
}

/** Returns the number of matching punches that need review, or 0 until it has loaded. */
export function useReviewCount(filter = {}) {
  return (
    useAdminQuery('/punches/review-count', {query: filter}).data?.count ?? 0
  );
}

/** @returns {import('@tanstack/react-query').UseQueryResult<PunchDetail>} */
export function usePunch(punchId) {
  return useAdminQuery('/punches/{punch_id}', buildPunchParams(punchId), {
    placeholderData: keepPreviousData,
  });
}

/** Loads the photo as a data URL, which keeps it out of the image cache on disk. */
export function usePunchPhoto(punchId) {
  const {sendAdminRequest} = useServices();
  const path = '/punches/{punch_id}/photo';
  const params = buildPunchParams(punchId);
  return useQuery({
    queryKey: [path, params],
    queryFn: () =>
      sendAdminRequest('GET', path, {params, parseAs: 'blob'}).then(
        readDataUrl,
      ),
    // A stored photo never changes, so invalidation need not refetch it.
    staleTime: 'static',
    gcTime: PHOTO_CACHE_MS,
  });
}

/**
 * Corrects the punch `punchId`, or adds one without it. If other punches would
 * become rejected, confirmRejections(punches) decides whether to continue.
 * Resolves to the new punch, or to null if it declines.
 */
export function useEditPunch() {
  return useAdminMutation(
    async (sendAdminRequest, {punchId, body, confirmRejections}) => {
      const sendEdit = dryRun =>
        sendAdminRequest(
          'POST',
          punchId ? '/punches/{punch_id}/corrections' : '/punches/manual',
          {params: {...buildPunchParams(punchId), query: {dryRun}}, body},
        );
      const {newlyRejected} = await sendEdit(true);
      const isConfirmed =
        newlyRejected.length === 0 || (await confirmRejections(newlyRejected));
      return isConfirmed ? sendEdit(false) : null;
    },
  );
}

export function useReviewPunch() {
  return useAdminMutation((sendAdminRequest, punchId) =>
    sendAdminRequest('POST', '/punches/{punch_id}/review', {
      params: buildPunchParams(punchId),
    }),
  );
}

/** The mutation's variable is a PunchFilter with `loadedAt`. */
export function useReviewMatchingPunches() {
  return useAdminMutation((sendAdminRequest, body) =>
    sendAdminRequest('POST', '/punches/reviews', {body}),
  );
}
