import {createFakeBackend} from '../../dev/fakeBackend/createFakeBackend';
import {ROUTES} from '../../dev/fakeBackend/openApi';
import {HANDLERS, REAL_SERVER_ROUTES} from '../../dev/fakeBackend/routes';
import {seedWorkplace} from '../../dev/fakeBackend/seedWorkplace';
import demoLogin from '../../dev/demoLogin.json';
import {
  advanceTime,
  API_URL,
  HOUR_MS,
  START_TIME,
} from '../support/createWorkplace';
import {createContractClient, expectError} from './createContractClient';

function startFakeBackend(options) {
  const backend = createFakeBackend(options);
  const createClient = token =>
    createContractClient({apiUrl: API_URL, fetch: backend.fetch}, token);
  return {...backend, createClient, guest: createClient()};
}

afterEach(() => jest.useRealTimers());

test('each OpenAPI route either has a handler or is listed as real-server only', () => {
  const unhandledNames = ROUTES.map(({name}) => name).filter(
    name => !HANDLERS[name],
  );

  expect(unhandledNames.sort()).toEqual([...REAL_SERVER_ROUTES].sort());
});

test('a real-server route answers 501 and is reported by name', async () => {
  const onRealServerRequired = jest.fn();
  const {guest} = startFakeBackend({onRealServerRequired});

  await expectError(guest.get('/timecards'), 501, 'real_server_required');

  expect(onRealServerRequired).toHaveBeenCalledWith('GET /timecards');
});

test('the offline switch fails the connection', async () => {
  const {guest, switches} = startFakeBackend();
  switches.isOffline = true;

  await expectError(guest.get('/health'), 0, 'no_connection');
});

test('the refusal switch refuses writes only', async () => {
  const {guest, switches} = startFakeBackend();
  switches.isRefusing = true;

  await expectError(
    guest.post('/auth/login', demoLogin),
    422,
    'validation_failed',
  );
  expect(await guest.get('/health')).toEqual({status: 'ok'});
});

test('a delay above the request timeout fails the connection', async () => {
  jest.useFakeTimers();
  const {guest, switches} = startFakeBackend();
  switches.delayMs = 12_000;

  await Promise.all([
    expectError(guest.get('/health'), 0, 'no_connection'),
    advanceTime(10_000),
  ]);
});

test.each([0, 11, 16.5, 18])(
  'the seeded workplace has the same activity %d hours after 8:00',
  async hours => {
    const {guest, createClient, database} = startFakeBackend({
      getTime: () => START_TIME + hours * HOUR_MS,
    });
    seedWorkplace(database, 'America/New_York');
    const {accessToken} = await guest.post('/auth/login', demoLogin);

    const {counts} = await createClient(accessToken).get('/dashboard');

    expect(counts).toMatchObject({
      workingCount: 4,
      lateCount: 1,
      needsReviewCount: 3,
    });
  },
);
