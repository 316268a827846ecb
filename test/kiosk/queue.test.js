import {clearKioskState} from '@kiosk/storage';
import {
  advanceTime,
  createWorkplace,
  HOUR_MS,
  MINUTE_MS,
  skipTime,
} from '../support/createWorkplace';
import {registerTablet, startRuntime} from '../support/startRuntime';

const PHOTO = btoa('JPEG bytes');

let workplace;
let associate;
let tablet;

beforeEach(async () => {
  workplace = createWorkplace();
  associate = workplace.addAssociate();
  tablet = await startRuntime(workplace);
});

const listStoredTypes = () => workplace.listPunches().map(punch => punch.type);

function buildApiError(status, code) {
  return Response.json(
    {code, message: 'Injected error'},
    {status, headers: {'X-Server-Time': String(Date.now())}},
  );
}

/** Answers requests whose path ends with pathSuffix by sendResponse instead of the backend. */
function interceptRequests(pathSuffix, sendResponse) {
  workplace.adapters.fetch.mockImplementation(async request =>
    request.url.endsWith(pathSuffix)
      ? sendResponse(request)
      : workplace.fetch(request),
  );
}

async function recordOfflinePunches(...types) {
  workplace.setOffline(true);
  for (const type of types) {
    await tablet.recordPunch(associate, type);
  }
}

async function reconnectTablet() {
  workplace.setOffline(false);
  await advanceTime();
}

test('sends offline punches in order when the connection returns', async () => {
  await recordOfflinePunches('in', 'breakStart', 'breakEnd', 'out');

  await reconnectTablet();

  expect(listStoredTypes()).toEqual(['in', 'breakStart', 'breakEnd', 'out']);
  expect(tablet.status.unsentCount).toBe(0);
});

test('keeps queued punches across a restart', async () => {
  await recordOfflinePunches('in', 'out');

  tablet = await tablet.restartRuntime();
  await reconnectTablet();

  expect(listStoredTypes()).toEqual(['in', 'out']);
});

test('stores a punch once when the reply is lost', async () => {
  workplace.adapters.fetch.mockImplementationOnce(async request => {
    await workplace.fetch(request);
    throw new TypeError('Network request failed');
  });
  await tablet.recordPunch(associate, 'in');

  await advanceTime(MINUTE_MS);

  expect(listStoredTypes()).toEqual(['in']);
  expect(tablet.status.unsentCount).toBe(0);
});

test('delivers everything after 60 days offline', async () => {
  await recordOfflinePunches('in', 'out');
  skipTime(60 * 24 * HOUR_MS);
  tablet = await tablet.restartRuntime();

  await reconnectTablet();

  expect(listStoredTypes()).toEqual(['in', 'out']);
});

test.each([
  ['a portal page with status 200', () => new Response('<html>Sign in</html>')],
  [
    'a portal page with status 403',
    () => new Response('<html>', {status: 403}),
  ],
  ['JSON from another server', () => Response.json({ok: true})],
  ['status 401', () => buildApiError(401, 'token_invalid')],
  ['status 408', () => buildApiError(408, 'request_timeout')],
  ['status 429', () => buildApiError(429, 'rate_limited')],
  ['status 503', () => buildApiError(503, 'database_unavailable')],
])('leaves the punch queued after %s', async (_name, sendResponse) => {
  interceptRequests('/punches', sendResponse);

  await tablet.recordPunch(associate, 'in');

  expect(tablet.status).toMatchObject({unsentCount: 1, rejectedCount: 0});
});

test('leaves the punch queued after the 10 s timeout', async () => {
  workplace.switches.delayMs = 11_000;
  await tablet.recordPunch(associate, 'in');

  await advanceTime(10_000);

  expect(tablet.status).toMatchObject({unsentCount: 1, isOnline: false});
});

test('backs off between retries', async () => {
  await recordOfflinePunches('in');
  workplace.adapters.fetch.mockClear();

  await advanceTime(4 * MINUTE_MS);

  expect(workplace.adapters.fetch.mock.calls.length).toBeLessThan(30);
});

test('keeps a punch that the server cannot store, and continues', async () => {
  const deletedAssociate = workplace.addAssociate({badgeId: '1002'});
  await tablet.synchronize();
  workplace.setOffline(true);
  await tablet.recordPunch(deletedAssociate, 'in');
  await tablet.recordPunch(associate, 'in');
  workplace.organization.associates.delete(deletedAssociate.id);

  await reconnectTablet();

  expect(listStoredTypes()).toEqual(['in']);
  expect(tablet.queue.listRecords('rejected')).toMatchObject([
    {rejectReason: 'not_found', isStored: false},
  ]);
});

test('sends the punches of a refused batch singly', async () => {
  interceptRequests('/batch', () => buildApiError(422, 'validation_failed'));
  await recordOfflinePunches('in', 'out');

  await reconnectTablet();

  expect(listStoredTypes()).toEqual(['in', 'out']);
});

test('delivers a refused punch after it is queued again', async () => {
  workplace.switches.isRefusing = true;
  await tablet.recordPunch(associate, 'in');
  workplace.switches.isRefusing = false;

  await tablet.queue.requeueUnstoredPunches();
  await tablet.synchronize();

  expect(listStoredTypes()).toEqual(['in']);
});

test('uploads a photo that was kept offline across a restart', async () => {
  workplace.setOffline(true);
  await tablet.recordPunch(associate, 'in', {photo: PHOTO});
  tablet = await tablet.restartRuntime();

  await reconnectTablet();

  const [{photo}] = workplace.listPunches();
  expect(Buffer.from(photo).toString('base64')).toBe(PHOTO);
});

test('delivers punches while a photo upload hangs', async () => {
  interceptRequests('/photo', () => new Promise(() => {}));
  await tablet.recordPunch(associate, 'in', {photo: PHOTO});

  await tablet.recordPunch(associate, 'out');

  expect(listStoredTypes()).toEqual(['in', 'out']);
});

test('records the punch without a photo that does not fit in storage', async () => {
  await tablet.recordPunch(associate, 'in', {photo: 'A'.repeat(3_000_000)});

  expect(workplace.listPunches()).toMatchObject([{photoMissing: true}]);
});

describe('after retirement with 3 unsent punches', () => {
  beforeEach(async () => {
    await recordOfflinePunches('in', 'breakStart', 'breakEnd');
    workplace.retireDevices();
    await reconnectTablet();
    await clearKioskState(workplace.adapters.storage);
  });

  test('delivers them on registering to the same organization', async () => {
    await startRuntime(workplace);

    expect(listStoredTypes()).toEqual(['in', 'breakStart', 'breakEnd']);
  });

  test('does not send them to another organization', async () => {
    const {database, adapters} = workplace;
    const {code} = database.createPendingDevice(database.createOrganization());
    const registration = await registerTablet(workplace, code);
    adapters.fetch.mockClear();

    await startRuntime(workplace, {registration});

    const paths = adapters.fetch.mock.calls.map(
      ([{url}]) => new URL(url).pathname,
    );
    expect(paths).toEqual(['/roster']);
  });
});
