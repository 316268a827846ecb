export const REFETCH_INTERVAL_MS = 2000;

// The resources that each collection's responses contain. A collection that is
// not listed, such as the dashboard, depends on every resource.
const RESOURCES_BY_COLLECTION = {
  account: ['admins'],
  admins: ['admins'],
  associates: ['associates', 'jobs', 'punches'],
  devices: ['devices', 'sites'],
  exports: [],
  jobs: ['jobs'],
  'pay-period': ['settings'],
  questions: ['questions'],
  settings: ['settings'],
  shifts: ['associates', 'jobs', 'settings', 'shifts'],
  sites: ['devices', 'sites'],
  // Too costly to follow every punch of a large organization; it is polled.
  'timecard-summary': ['associates', 'settings', 'timecards'],
};

const ALL_RESOURCES = '*';

function isQueryAffected({queryKey: [path]}, changedResources) {
  const resources = RESOURCES_BY_COLLECTION[path.split('/')[1]];
  return (
    !resources ||
    changedResources.has(ALL_RESOURCES) ||
    resources.some(resource => changedResources.has(resource))
  );
}

/**
 * Refetches the admin queries that a change affects: the first change at once,
 * and later ones together, at most once per REFETCH_INTERVAL_MS.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 */
export function createChangeRefetcher(queryClient) {
  let pendingResources = new Set();
  let timer = null;

  function refetchPendingQueries() {
    timer = null;
    if (pendingResources.size === 0) {
      return;
    }
    // Every administrator receives a change at the same moment; jitter keeps
    // their refetches from reaching the server together.
    const delayMs = REFETCH_INTERVAL_MS * (1 + Math.random() / 2);
    timer = setTimeout(refetchPendingQueries, delayMs);
    const resources = pendingResources;
    const filters = {
      // The kiosk's queries share the cache, and their keys are not paths.
      predicate: query =>
        query.queryKey[0].startsWith('/') && isQueryAffected(query, resources),
    };
    // A running fetch may predate the change, and cancelling it each time would
    // keep a slow connection from ever finishing one.
    if (!queryClient.isFetching(filters)) {
      pendingResources = new Set();
      queryClient.invalidateQueries(filters);
    }
  }

  function scheduleRefetch(resource) {
    pendingResources.add(resource);
    if (timer === null) {
      refetchPendingQueries();
    }
  }

  return {
    scheduleRefetch,
    scheduleFullRefetch: () => scheduleRefetch(ALL_RESOURCES),
    cancelRefetch: () => clearTimeout(timer),
  };
}
