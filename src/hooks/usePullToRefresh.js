import {useState} from 'react';

/** Returns RefreshControl props. Background refetches do not show the spinner. */
export function usePullToRefresh(query) {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  return query?.refetch ? {refreshing, onRefresh} : {};
}
