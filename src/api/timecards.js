import {useIsFocused} from '@react-navigation/native';
import {hashKey, keepPreviousData} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';
import {useAdminList, useAdminMutation, useAdminQuery} from './queryHooks';

/** @typedef {import('./schema').components['schemas']['RangeResponse']} DateRange */
/** @typedef {import('./schema').components['schemas']['TimecardResponse']} Timecard */
/** @typedef {import('./schema').components['schemas']['TimecardDetailResponse']} TimecardDetail */
/** @typedef {import('./schema').components['schemas']['TimecardSummaryResponse']} TimecardSummary */

// The summary and bulk approval compute every timecard of the organization.
const ORGANIZATION_TIMEOUT_MS = 60_000;
const SUMMARY_REFETCH_INTERVAL_MS = 30_000;

/** Loads the pay period that contains `date`, or the current one without it. */
export function usePayPeriod(date) {
  return useAdminQuery(
    '/pay-period',
    {query: {date}},
    {placeholderData: keepPreviousData},
  );
}

/** Tabs stay mounted, and a hidden one must not keep the server computing. */
function useIsRangeVisible(range) {
  return useIsFocused() && Boolean(range);
}

const hashWithoutSearch = query => hashKey([{...query, search: undefined}]);

/** @param {DateRange | undefined} range */
export function useTimecards(range, filters) {
  const query = {...range, ...filters};
  return useAdminList('/timecards', query, {
    enabled: useIsRangeVisible(range),
    // Only a search keeps the previous rows while it loads. Those of another
    // period or filter, or an empty list, would read as the result.
    placeholderData(previousData, previousQuery) {
      const isReusable =
        previousData?.pages[0].items.length > 0 &&
        hashWithoutSearch(previousQuery.queryKey[1].query) ===
          hashWithoutSearch(query);
      return isReusable ? previousData : undefined;
    },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<TimecardSummary>} */
export function useTimecardSummary(range, associateId) {
  const {sendAdminRequest} = useServices();
  const params = {query: {...range, associateId}};
  return useAdminQuery('/timecard-summary', params, {
    queryFn: () =>
      sendAdminRequest('GET', '/timecard-summary', {
        params,
        timeoutMs: ORGANIZATION_TIMEOUT_MS,
      }),
    enabled: useIsRangeVisible(range),
    refetchInterval: SUMMARY_REFETCH_INTERVAL_MS,
    // Approval and export depend on it, so each screen loads it afresh.
    staleTime: 0,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<TimecardDetail>} */
export function useTimecard(associateId, range) {
  return useAdminQuery(
    '/timecards/{associate_id}',
    {path: {associate_id: associateId}, query: range},
    {enabled: Boolean(range)},
  );
}

function useTimecardMutation(path) {
  return useAdminMutation((sendAdminRequest, timecard) => {
    const {associateId, rangeStart, rangeEnd} = timecard;
    const {regularSeconds, overtimeSeconds, doubleTimeSeconds} = timecard;
    return sendAdminRequest('POST', path, {
      params: {path: {associate_id: associateId}},
      body: {
        rangeStart,
        rangeEnd,
        regularSeconds,
        overtimeSeconds,
        doubleTimeSeconds,
      },
    });
  });
}

/** The variable is the Timecard on screen; the server refuses outdated totals. */
export function useApproveTimecard() {
  return useTimecardMutation('/timecards/{associate_id}/approve');
}

export function useReopenTimecard() {
  return useTimecardMutation('/timecards/{associate_id}/reopen');
}

/** The variable is the TimecardSummary on screen; the server refuses an outdated one. */
export function useApproveAllTimecards() {
  return useAdminMutation(
    (sendAdminRequest, {rangeStart, rangeEnd, approvalDigest}) =>
      sendAdminRequest('POST', '/timecards/approve', {
        body: {rangeStart, rangeEnd, approvalDigest},
        timeoutMs: ORGANIZATION_TIMEOUT_MS,
      }),
  );
}
