import {hashQrToken} from '@kiosk/createIdentifier';
import {
  advanceTime,
  createWorkplace,
  HOUR_MS,
  MINUTE_MS,
  skipTime,
} from '../support/createWorkplace';
import {startRuntime} from '../support/startRuntime';

let workplace;
let associate;
let tablet;

beforeEach(async () => {
  workplace = createWorkplace();
  associate = workplace.addAssociate({badgeId: 'ab004217'});
  tablet = await startRuntime(workplace);
});

const findName = credential =>
  tablet.identifier.findCachedAssociate(credential)?.displayName;

/** Sets the associate's state on the server, as a punch on another tablet does. */
function setServerState(status, lastPunchType) {
  const lastPunchTime = new Date().toISOString();
  workplace.database.updateRow(associate, {
    status,
    lastPunchType,
    lastPunchTime,
  });
}

/** Lets roster refreshes succeed while punches cannot be delivered. */
function blockPunchDelivery() {
  workplace.adapters.fetch.mockImplementation(async request =>
    request.url.includes('/punches')
      ? new Response('', {status: 502})
      : workplace.fetch(request),
  );
}

test('matches a badge in any letter case', () => {
  expect(findName({badgeId: 'AB004217'})).toBe('Maya Santos');
});

test('distinguishes badges by their leading zeros', async () => {
  workplace.addAssociate({displayName: 'Jon Weber', badgeId: '004217'});
  workplace.addAssociate({displayName: 'Pia Conti', badgeId: '4217'});

  await tablet.synchronize();

  expect([findName({badgeId: '004217'}), findName({badgeId: '4217'})]).toEqual([
    'Jon Weber',
    'Pia Conti',
  ]);
});

test('refreshes every 5 minutes', async () => {
  workplace.addAssociate({displayName: 'Jon Weber', badgeId: '1002'});

  await advanceTime(5 * MINUTE_MS);

  expect(findName({badgeId: '1002'})).toBe('Jon Weber');
});

test('drops a deactivated associate', async () => {
  workplace.database.updateRow(associate, {active: false});

  await tablet.synchronize();

  expect(findName({badgeId: associate.badgeId})).toBeUndefined();
});

test('drops a deleted associate at a full refresh', async () => {
  workplace.organization.associates.delete(associate.id);
  workplace.organization.rosterResetTime = Date.now();

  await tablet.synchronize();

  expect(findName({badgeId: associate.badgeId})).toBeUndefined();
});

test('follows two associates who exchange badges', async () => {
  const other = workplace.addAssociate({
    displayName: 'Jon Weber',
    badgeId: '1002',
  });
  await tablet.synchronize();
  workplace.database.updateRow(other, {badgeId: associate.badgeId});
  workplace.database.updateRow(associate, {badgeId: '1002'});

  await tablet.synchronize();

  expect([
    findName({badgeId: '1002'}),
    findName({badgeId: other.badgeId}),
  ]).toEqual(['Maya Santos', 'Jon Weber']);
});

test('checks a QR code against the cache after 1 s without an answer', async () => {
  workplace.switches.delayMs = 5000;
  const credential = {qrTokenHash: hashQrToken(associate.qrToken)};

  const result = tablet.identifier.fetchAssociate(credential, {
    isBlocking: true,
  });
  await advanceTime(1000);

  expect((await result).id).toBe(associate.id);
});

test('keeps the status of an unsent punch across a refresh', async () => {
  blockPunchDelivery();
  await tablet.recordPunch(associate, 'in');

  await tablet.synchronize();

  expect(tablet.getWorkStatus(associate)).toBe('working');
});

test('keeps the status of a delivered punch across an offline restart', async () => {
  await tablet.recordPunch(associate, 'in');
  workplace.setOffline(true);

  tablet = await tablet.restartRuntime();

  expect(tablet.getWorkStatus(associate)).toBe('working');
});

test('prefers a later punch from another tablet to an old queued one', async () => {
  blockPunchDelivery();
  await tablet.recordPunch(associate, 'in');
  skipTime(8 * HOUR_MS);
  setServerState('off', 'out');

  await tablet.synchronize();

  expect(tablet.getWorkStatus(associate)).toBe('off');
});

test('follows the server when a delivered punch is voided', async () => {
  await tablet.recordPunch(associate, 'in');
  workplace.database.updateRow(associate, {status: 'off', lastPunchTime: null});

  await tablet.synchronize();

  expect(tablet.getWorkStatus(associate)).toBe('off');
});

test('drops a cached schedule after 30 days', async () => {
  tablet.associateCache.writeEntry(associate.id, 'schedule', {items: []});
  skipTime(31 * 24 * HOUR_MS);

  await tablet.restartRuntime();

  const keys = await workplace.adapters.storage.getAllKeys();
  expect(keys.filter(key => key.endsWith('schedule'))).toEqual([]);
});

test('reads 20,000 associates and 5,000 queued punches after a restart', async () => {
  const associates = Array.from({length: 20_000}, (_, index) =>
    workplace.addAssociate({badgeId: String(100_000 + index)}),
  );
  await tablet.synchronize();
  workplace.setOffline(true);
  await tablet.queue.enqueuePunches({
    punches: associates.slice(0, 5000).map(({id}) => ({id, associateId: id})),
  });

  tablet = await tablet.restartRuntime();

  expect(associates.every(({badgeId}) => findName({badgeId}))).toBe(true);
  expect(tablet.status.unsentCount).toBe(5000);
});
