import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useKiosk} from '@providers/KioskProvider';

export const SCHEDULE_DAY_COUNT = 14;
const EMAIL_POLL_INTERVAL_MS = 1000;

// Nothing about an associate stays in memory after the visit.
const VISIT_QUERY_OPTIONS = {gcTime: 0, staleTime: 0};

/**
 * Loads an associate's resource from the tablet's cache and from the server.
 * `isStale` is true if the server did not answer.
 *
 * @returns {{data?: any, updatedAt?: number, isLoading: boolean, isStale: boolean, refetch: () => void}}
 */
function useCachedResource(name, path, associateId, query) {
  const {associateCache, sendDeviceRequest} = useKiosk().runtime;
  const cacheQuery = useQuery({
    ...VISIT_QUERY_OPTIONS,
    queryKey: ['kiosk', name, associateId, 'cache'],
    queryFn: () => associateCache.readEntry(associateId, name),
  });
  const serverQuery = useQuery({
    ...VISIT_QUERY_OPTIONS,
    queryKey: ['kiosk', name, associateId],
    async queryFn() {
      const params = {path: {associate_id: associateId}, query};
      const data = await sendDeviceRequest('GET', path, {params});
      return associateCache.writeEntry(associateId, name, data);
    },
  });
  const entry = serverQuery.data ?? cacheQuery.data;
  return {
    ...entry,
    isLoading: !entry && (serverQuery.isFetching || cacheQuery.isPending),
    isStale: serverQuery.isError,
    refetch: () => serverQuery.refetch(),
  };
}

export function useAssociateSchedule(associateId) {
  return useCachedResource(
    'schedule',
    '/schedule/{associate_id}',
    associateId,
    {
      days: SCHEDULE_DAY_COUNT,
    },
  );
}

export function useAssociateHours(associateId) {
  return useCachedResource('hours', '/hours/{associate_id}', associateId);
}

/** Returns the query for the associate's QR token and the mutation that replaces it. */
export function useQrToken(associateId) {
  const {sendDeviceRequest, identifier} = useKiosk().runtime;
  const queryClient = useQueryClient();
  const queryKey = ['kiosk', 'qrToken', associateId];
  const query = useQuery({
    ...VISIT_QUERY_OPTIONS,
    queryKey,
    queryFn: () =>
      sendDeviceRequest('GET', '/qr/{associate_id}', {
        params: {path: {associate_id: associateId}},
      }),
  });
  const regeneration = useMutation({
    async mutationFn() {
      const body = {associateId};
      const data = await sendDeviceRequest('POST', '/qr/regenerate', {body});
      identifier.replaceQrToken(associateId, data.qrToken);
      // After the visit there is no query, and a new one would keep the token.
      queryClient.setQueryData(queryKey, previous => previous && data);
    },
    // If only the response was lost, the code on screen is no longer valid.
    onError() {
      queryClient.resetQueries({queryKey});
    },
  });
  return {query, regeneration, qrToken: query.data?.qrToken};
}

/**
 * Requests an email and follows it until it is sent or has failed.
 *
 * @returns {{sendEmail: () => void, status: 'idle' | 'queued' | 'sent' | 'failed', error: Error | null}}
 */
export function useEmailRequest(body) {
  const {sendDeviceRequest} = useKiosk().runtime;
  const creation = useMutation({
    mutationFn: () => sendDeviceRequest('POST', '/email-requests', {body}),
  });
  const requestId = creation.data?.id;
  const {data} = useQuery({
    ...VISIT_QUERY_OPTIONS,
    queryKey: ['kiosk', 'emailRequest', requestId],
    enabled: Boolean(requestId),
    queryFn: () =>
      sendDeviceRequest('GET', '/email-requests/{email_request_id}', {
        params: {path: {email_request_id: requestId}},
      }),
    refetchInterval: ({state}) =>
      (state.data?.status ?? 'queued') === 'queued' && EMAIL_POLL_INTERVAL_MS,
  });
  const statusBeforePoll = {idle: 'idle', error: 'failed'}[creation.status];
  return {
    sendEmail: () => creation.mutate(),
    status: statusBeforePoll ?? data?.status ?? 'queued',
    error: creation.error,
  };
}
