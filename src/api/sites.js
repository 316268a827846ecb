import {useEffect} from 'react';
import {useAdminList, useDeleteMutation, useSaveMutation} from './queryHooks';

/** Loads every page, because pickers search the sites on the device. */
export function useSites() {
  const query = useAdminList('/sites', {limit: 500});
  const {hasNextPage, isFetching, isError, fetchNextPage} = query;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, isError, fetchNextPage]);
  return query;
}

export function useSaveSite() {
  return useSaveMutation('/sites', 'site_id');
}

export function useDeleteSite() {
  return useDeleteMutation('/sites', 'site_id');
}
