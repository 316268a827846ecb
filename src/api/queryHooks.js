import {useEffect} from 'react';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useServices} from '@providers/ServicesProvider';

// Every admin query key is [path, params], so that a change can invalidate
// queries by path prefix.

/** Loads one response. `params` is {path, query}, as in openapi-fetch. */
export function useAdminQuery(path, params = {}, queryOptions = {}) {
  const {sendAdminRequest} = useServices();
  return useQuery({
    queryKey: [path, params],
    queryFn: () => sendAdminRequest('GET', path, {params}),
    ...queryOptions,
  });
}

function flattenPages({pages}) {
  return pages.flatMap(page => page.items);
}

/** Loads a {items, nextCursor} list. `data` holds the items of all loaded pages. */
export function useAdminList(path, query = {}, queryOptions = {}) {
  const {sendAdminRequest} = useServices();
  return useInfiniteQuery({
    queryKey: [path, {query}, 'pages'],
    queryFn: ({pageParam}) =>
      sendAdminRequest('GET', path, {
        params: {query: {...query, cursor: pageParam}},
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    select: flattenPages,
    ...queryOptions,
  });
}

/** Loads every page of a list, for pickers that search it on the device. */
export function useCompleteAdminList(path) {
  const query = useAdminList(path, {limit: 500});
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

/**
 * Sends a change, and then refetches the queries on screen. Most changes affect
 * several resources, so all admin queries become stale.
 *
 * @param {(sendAdminRequest: import('./createRequester').Requester, variables: any) => Promise<any>} sendChange
 */
export function useAdminMutation(sendChange) {
  const {sendAdminRequest} = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: variables => sendChange(sendAdminRequest, variables),
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}

/** Creates a row, or updates it if the variables include an `id`. */
export function useSaveMutation(collectionPath, idParameter) {
  return useAdminMutation((sendAdminRequest, {id, ...body}) =>
    id
      ? sendAdminRequest('PATCH', `${collectionPath}/{${idParameter}}`, {
          params: {path: {[idParameter]: id}},
          body,
        })
      : sendAdminRequest('POST', collectionPath, {body}),
  );
}

/** Deletes the row whose id is the mutation's variable. */
export function useDeleteMutation(collectionPath, idParameter) {
  return useAdminMutation((sendAdminRequest, id) =>
    sendAdminRequest('DELETE', `${collectionPath}/{${idParameter}}`, {
      params: {path: {[idParameter]: id}},
    }),
  );
}
