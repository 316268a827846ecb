import {BackHandler} from 'react-native';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {createWorkplace, MINUTE_MS} from '../support/createWorkplace';
import {
  buildKeystrokes,
  getButton,
  pressControl,
  pressKeys,
  renderKiosk,
  restartApp,
  sendKeystrokes,
  swipeBadge,
  TAP_GUARD_MS,
  waitForTime,
} from '../support/renderKiosk';

const IDLE_TEXT = 'Main site';

let workplace;
let maya;

async function openKiosk(settings) {
  workplace = createWorkplace(settings);
  maya = workplace.addAssociate({badgeId: '1001'});
  workplace.addAssociate({displayName: 'Jon Weber', badgeId: '1002'});
  await renderKiosk(workplace);
}

async function failIdentification(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await swipeBadge(`999${attempt}`);
  }
}

describe('with the default settings', () => {
  beforeEach(() => openKiosk());

  test('opens the Action screen while the server is slow', async () => {
    workplace.switches.delayMs = 5000;

    await swipeBadge('1001');

    expect(screen.getByText('Hi, Maya Santos')).toBeOnTheScreen();
  });

  test('accepts a badge with letters from the keypad', async () => {
    workplace.addAssociate({displayName: 'Pia Conti', badgeId: 'a7'});

    await pressKeys(['ABC', 'A', '123', '7', 'Continue']);

    expect(screen.getByText('Hi, Pia Conti')).toBeOnTheScreen();
  });

  test("ignores the second tap of a double tap on the keypad's Continue", async () => {
    await pressKeys([...'1001', 'Continue']);

    await pressControl('Clock in');

    expect(workplace.listPunches()).toEqual([]);
  });

  test('reads a whole card whose last keystrokes are delivered late', async () => {
    const keystrokes = buildKeystrokes('1001');
    await sendKeystrokes(keystrokes.slice(0, 1));
    await waitForTime(5000);

    await sendKeystrokes(keystrokes.slice(1));

    expect(screen.getByText('Hi, Maya Santos')).toBeOnTheScreen();
  });

  test("refuses a badge of another organization's associate", async () => {
    const {database} = workplace;
    database.createAssociate(database.createOrganization(), {
      displayName: 'Pia Conti',
      badgeId: '7007',
    });

    await swipeBadge('7007');

    expect(screen.getByText(/Badge not recognized/)).toBeOnTheScreen();
  });

  test('shows an error for an unknown badge', async () => {
    await swipeBadge('9999');

    expect(screen.getByText(/Badge not recognized/)).toBeOnTheScreen();
  });

  test('suggests the keyboard layout for unreadable input', async () => {
    await swipeBadge('à&é"');

    expect(screen.getByText(/keyboard layout/)).toBeOnTheScreen();
  });

  test('ends on the second of two cards read without a pause', async () => {
    await swipeBadge('1001', '1002');

    expect(screen.getByText('Hi, Jon Weber')).toBeOnTheScreen();
  });

  test('switches to the next card during Confirmation', async () => {
    await swipeBadge('1001');
    await pressControl('Clock in');

    await swipeBadge('1002');

    expect(screen.getByText('Hi, Jon Weber')).toBeOnTheScreen();
  });

  test('counts the same card once within 2 s', async () => {
    await swipeBadge('1001');
    await pressControl('Clock in');

    await swipeBadge('1001');

    expect(screen.getByText('Clocked in')).toBeOnTheScreen();
  });

  test("leaves the previous associate's screen for an unknown card", async () => {
    await swipeBadge('1001');
    workplace.switches.delayMs = 5000;

    await swipeBadge('9999');

    expect(screen.queryByText('Hi, Maya Santos')).toBeNull();
  });

  test('refuses a cached associate whom the server has deactivated', async () => {
    maya.active = false;

    await swipeBadge('1001');

    expect(screen.getByText(/Badge not recognized/)).toBeOnTheScreen();
  });

  describe('when the server reports another status', () => {
    beforeEach(async () => {
      const instant = new Date().toISOString();
      workplace.database.updateRow(maya, {
        status: 'working',
        lastPunchType: 'in',
        lastPunchTime: instant,
        shiftStartedAt: instant,
      });
      await swipeBadge('1001');
    });

    test('ignores a tap at first', async () => {
      await pressControl('Clock out');

      expect(workplace.listPunches()).toEqual([]);
    });

    test('accepts a tap after 400 ms', async () => {
      await waitForTime(TAP_GUARD_MS);

      await pressControl('Clock out');

      expect(workplace.listPunches()).toMatchObject([{type: 'out'}]);
    });
  });

  describe('after five failures within a minute', () => {
    beforeEach(() => failIdentification(5));

    test('ignores a valid card', async () => {
      await swipeBadge('1001');

      expect(screen.getByText('Too many tries')).toBeOnTheScreen();
    });

    test('stays locked after a restart', async () => {
      await restartApp(workplace);

      expect(screen.getByText('Too many tries')).toBeOnTheScreen();
    });

    test('shows the keypad again after 30 s', async () => {
      await waitForTime(29_500);
      await waitForTime(1500);

      expect(getButton('Continue')).toBeOnTheScreen();
    });
  });

  test('does not lock for failures more than a minute apart', async () => {
    await failIdentification(4);
    await waitForTime(MINUTE_MS);

    await failIdentification(1);

    expect(screen.queryByText('Too many tries')).toBeNull();
  });

  test('counts down before the idle timeout', async () => {
    await swipeBadge('1001');

    await waitForTime(25_000);

    expect(screen.getByText(/Closing in 5 s/)).toBeOnTheScreen();
  });

  test('returns to Idle after 30 s without input', async () => {
    await swipeBadge('1001');

    await waitForTime(30_000);

    expect(screen.getByText(IDLE_TEXT)).toBeOnTheScreen();
  });

  test("returns to the organization's language with Idle", async () => {
    await pressControl('Español');
    await swipeBadge('1001');

    fireEvent.press(getButton('Listo'));

    expect(screen.getByText('Enter your badge ID')).toBeOnTheScreen();
  });

  test('applies a changed setting without a restart', async () => {
    workplace.organization.settings.allowQr = false;

    await waitForTime(5 * MINUTE_MS);

    expect(screen.queryByRole('button', {name: 'Scan QR'})).toBeNull();
  });
});

test('hides the keypad when badge entry is off', async () => {
  await openKiosk({allowBadge: false});

  expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
});

test('hides the card hint when the reader is off', async () => {
  await openKiosk({allowHid: false});

  expect(screen.queryByText('Tap your card on the reader')).toBeNull();
});

test('ignores the reader when it is off', async () => {
  await openKiosk({allowHid: false});

  await swipeBadge('1001');

  expect(screen.getByText(IDLE_TEXT)).toBeOnTheScreen();
});

test('keeps the Android back button inside the kiosk', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openKiosk();
  const [, handleBackPress] = addListener.mock.lastCall;
  let isHandled;

  act(() => {
    isHandled = handleBackPress();
  });

  expect(isHandled).toBe(true);
});

test('keeps the screen awake', async () => {
  workplace = createWorkplace();
  workplace.adapters.KeepAwake = jest.fn(() => null);

  await renderKiosk(workplace);

  expect(workplace.adapters.KeepAwake).toHaveBeenCalled();
});

test('stays on the Action screen when the countdown is tapped', async () => {
  await openKiosk();
  await swipeBadge('1001');
  await waitForTime(25_000);

  fireEvent.press(screen.getByRole('button', {name: /Still there/}));
  await waitForTime(20_000);

  expect(screen.getByText('Hi, Maya Santos')).toBeOnTheScreen();
});
