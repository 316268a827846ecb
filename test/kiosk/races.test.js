import {KIOSK_SCREENS} from '@constants/routes';
import {selectSession, unlockKiosk} from '@store/sessionSlice';
import {advanceTime, createWorkplace} from '../support/createWorkplace';
import {startKiosk} from '../support/startKiosk';

const SERVER_DELAY_MS = 3000;

let workplace;
let maya;
let kiosk;

beforeEach(async () => {
  // The photo step keeps a punch unfinished.
  workplace = createWorkplace({punchPhoto: true});
  maya = workplace.addAssociate({badgeId: '1001'});
  workplace.addAssociate({displayName: 'Jon Weber', badgeId: '1002'});
  kiosk = await startKiosk(workplace);
  workplace.switches.delayMs = SERVER_DELAY_MS;
});

describe('a late identification response', () => {
  beforeEach(() => kiosk.readCard('1001'));

  const expectedReturn = {
    screen: KIOSK_SCREENS.action,
    draft: null,
    notice: {code: 'statusChanged'},
  };

  test('with another status discards the unfinished punch', async () => {
    kiosk.actions.startPunch('in');
    workplace.database.updateRow(maya, {status: 'working'});

    await advanceTime(SERVER_DELAY_MS);

    expect(kiosk.getVisit()).toMatchObject(expectedReturn);
  });

  test('with another status closes the missed punch form', async () => {
    kiosk.actions.openScreen(KIOSK_SCREENS.missedPunch);
    workplace.database.updateRow(maya, {status: 'working'});

    await advanceTime(SERVER_DELAY_MS);

    expect(kiosk.getVisit()).toMatchObject(expectedReturn);
  });

  test('with the same status keeps the unfinished punch', async () => {
    kiosk.actions.startPunch('in');

    await advanceTime(SERVER_DELAY_MS);

    expect(kiosk.getVisit().screen).toBe(KIOSK_SCREENS.photo);
  });

  test('that refuses the badge records no punch', async () => {
    kiosk.actions.startPunch('in');
    workplace.database.updateRow(maya, {badgeId: '2002'});

    await advanceTime(3 * SERVER_DELAY_MS);

    expect(workplace.listPunches()).toEqual([]);
  });

  test("does not replace the next associate's visit", async () => {
    await advanceTime(SERVER_DELAY_MS - 1);
    await kiosk.readCard('1002');

    await advanceTime(1);

    expect(kiosk.getVisit().associate.displayName).toBe('Jon Weber');
  });
});

test("does not report a failed write as the next associate's", async () => {
  await kiosk.readCard('1001');
  kiosk.actions.startPunch('in');
  jest
    .spyOn(workplace.adapters.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

  await kiosk.readCard('1002');

  expect(kiosk.getVisit().notice.code).toBe('interrupted');
});

test('keeps the status of a punch that is written during a roster response', async () => {
  const {runtime} = kiosk;
  const {storage} = workplace.adapters;
  const {setMany} = storage;
  workplace.switches.delayMs = 0;
  await runtime.recordPunch(maya, 'in');
  // Storage applies the write at once, but reports it after the response.
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
    await setMany(entries);
    await runtime.synchronize();
    workplace.switches.isOffline = true;
  });

  await runtime.recordPunch(maya, 'breakStart');

  expect((await runtime.restartRuntime()).getWorkStatus(maya)).toBe('break');
});

test('stays locked when the sign-in succeeds after Admin unlock was left', async () => {
  const {store, actions} = kiosk;
  const orgId = workplace.organization.id;
  workplace.adapters.fetch.mockResolvedValueOnce(
    Response.json({admin: {orgId}}, {headers: {'X-Server-Time': Date.now()}}),
  );
  actions.openScreen(KIOSK_SCREENS.adminUnlock);
  const signIn = store.dispatch(unlockKiosk({}, orgId));

  actions.leaveScreen();
  await signIn;

  expect(selectSession(store.getState())).toBeNull();
});
