// storedData.json is a tablet's storage as version 0.1.0 wrote it. Every later
// version must open it, so add a fixture for a new format and keep this one.
import {advanceTime, createWorkplace} from '../support/createWorkplace';
import {startRuntime} from '../support/startRuntime';
import storedData from './storedData.json';

const ORG_ID = '0b0e4f5c-7d55-4a0c-9a57-0d3f6f0e8a11';
const ASSOCIATE_ID = '5f1c2d3e-4a5b-4c6d-8e7f-9a0b1c2d3e4f';

let tablet;

beforeEach(async () => {
  const workplace = createWorkplace();
  const entries = Object.entries(storedData).map(([key, value]) => [
    key,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  await workplace.adapters.storage.setMany(Object.fromEntries(entries));
  workplace.setOffline(true);
  tablet = await startRuntime(workplace, {registration: {orgId: ORG_ID}});
  await advanceTime();
});

test('opens the queued and rejected punches', () => {
  expect(tablet.status).toMatchObject({unsentCount: 1, rejectedCount: 1});
});

test("opens a queued punch's photo", async () => {
  const [{punch}] = tablet.queue.listRecords('queued');

  expect(await tablet.queue.readPhoto(punch.id)).toBe('/9j/2Q==');
});

test("opens the roster with the tablet's own status", () => {
  expect(
    tablet.identifier.findCachedAssociate({badgeId: '004217'}),
  ).toMatchObject({
    displayName: 'Maya Santos',
    status: 'working',
  });
});

test('opens the clock offset', () => {
  expect(tablet.clock.getReading().offsetMs).toBe(-1200);
});

test('opens a cached schedule', async () => {
  const entry = await tablet.associateCache.readEntry(ASSOCIATE_ID, 'schedule');

  expect(entry.data.items).toMatchObject([{start: '08:00'}]);
});
