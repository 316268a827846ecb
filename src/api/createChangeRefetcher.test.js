import {QueryObserver} from '@tanstack/react-query';
import {
  createChangeRefetcher,
  REFETCH_INTERVAL_MS,
} from './createChangeRefetcher';
import {createQueryClient} from './createQueryClient';

let queryClient;
let refetcher;

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = createQueryClient();
  refetcher = createChangeRefetcher(queryClient);
});

/** Mounts a query that has fresh data, and returns its mock query function. */
function mountQuery(path) {
  const queryFn = jest.fn(async () => 'data');
  new QueryObserver(queryClient, {
    queryKey: [path, {}],
    queryFn,
    initialData: 'data',
  }).subscribe(() => {});
  return queryFn;
}

test.each([
  ['/jobs', 'jobs', 1],
  ['/jobs', 'punches', 0],
  ['/associates/{associate_id}', 'punches', 1],
  ['/dashboard', 'shifts', 1],
  ['kiosk', 'jobs', 0],
])('%s is refetched for a change of %s %i times', (path, resource, count) => {
  const queryFn = mountQuery(path);

  refetcher.scheduleRefetch(resource);

  expect(queryFn).toHaveBeenCalledTimes(count);
});

test('refetches every admin query after a reconnection', () => {
  const queryFn = mountQuery('/questions');

  refetcher.scheduleFullRefetch();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('coalesces a burst into one immediate and one trailing refetch', async () => {
  const queryFn = mountQuery('/dashboard');

  for (let index = 0; index < 100; index++) {
    refetcher.scheduleRefetch('punches');
  }
  await jest.advanceTimersByTimeAsync(REFETCH_INTERVAL_MS * 3);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('lets a slow fetch finish, and then refetches', async () => {
  const queryFn = mountQuery('/dashboard');
  queryFn.mockImplementationOnce(
    () =>
      new Promise(resolve =>
        setTimeout(resolve, REFETCH_INTERVAL_MS * 2.5, 'data'),
      ),
  );
  refetcher.scheduleRefetch('punches');
  refetcher.scheduleRefetch('punches');

  await jest.advanceTimersByTimeAsync(REFETCH_INTERVAL_MS * 2);
  expect(queryFn).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(REFETCH_INTERVAL_MS * 2);
  expect(queryFn).toHaveBeenCalledTimes(2);
});
