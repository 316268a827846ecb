import {fireEvent, screen} from '@testing-library/react-native';
import {createWorkplace, MINUTE_MS, skipTime} from '../support/createWorkplace';
import {
  completePunch,
  getButton,
  pressControl,
  pressKeys,
  renderKiosk,
  swipeBadge,
  waitForTime,
} from '../support/renderKiosk';

const BADGE_ID = '004217';
const PUNCH_LABELS = [
  'Clock in',
  'Clock out',
  'Start break',
  'End break',
  'Transfer',
];

let workplace;
let associate;

beforeEach(() => {
  workplace = createWorkplace({minBreakMinutes: 30});
  associate = workplace.addAssociate();
});

const getLastPunch = () => workplace.listPunches().at(-1);

/** Renders the kiosk, makes the given punches, and identifies the associate again. */
async function openActionScreen(...previousLabels) {
  await renderKiosk(workplace);
  for (const label of previousLabels) {
    await completePunch(BADGE_ID, label);
  }
  await swipeBadge(BADGE_ID);
}

test.each([
  [[], ['Clock in']],
  [['Clock in'], ['Clock out', 'Start break', 'Transfer']],
  [
    ['Clock in', 'Start break'],
    ['Clock out', 'End break'],
  ],
])('after %j enables only %j', async (previousLabels, expectedLabels) => {
  await openActionScreen(...previousLabels);

  const enabledLabels = PUNCH_LABELS.filter(
    name => !screen.queryByRole('button', {name, disabled: true}),
  );
  expect(enabledLabels).toEqual(expectedLabels);
});

test('records one punch for a double tap', async () => {
  await openActionScreen();
  const button = getButton('Clock in');

  fireEvent.press(button);
  fireEvent.press(button);
  await waitForTime();

  expect(workplace.listPunches()).toHaveLength(1);
});

test('confirms without waiting for the server', async () => {
  await openActionScreen();
  workplace.switches.delayMs = 5000;

  await pressControl('Clock in');

  expect(screen.getByText('Clocked in')).toBeOnTheScreen();
});

test('shows an error instead of a confirmation when the write fails', async () => {
  await openActionScreen();
  jest
    .spyOn(workplace.adapters.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));

  await pressControl('Clock in');

  expect(screen.getByText(/Your punch was not saved/)).toBeOnTheScreen();
  expect(getButton('Clock in')).toBeEnabled();
});

test('returns to Idle 4 s after the confirmation', async () => {
  await renderKiosk(workplace);

  await completePunch(BADGE_ID, 'Clock in');

  expect(screen.getByText('Enter your badge ID')).toBeOnTheScreen();
});

describe('the job on a clock-in confirmation', () => {
  function addShift(start, end) {
    const job = workplace.addRow('jobs', {
      code: 'RCV',
      name: 'Receiving',
      type: 'job',
    });
    workplace.addRow('shifts', {
      associateId: associate.id,
      jobId: job.id,
      date: '2026-06-01',
      start,
      end,
    });
  }

  test("is the scheduled shift's", async () => {
    addShift('08:00', '16:30');
    await openActionScreen();

    await pressControl('Clock in');

    expect(screen.getByText('Receiving')).toBeOnTheScreen();
  });

  test('is absent after the shift has ended', async () => {
    addShift('01:00', '07:00');
    await openActionScreen();

    await pressControl('Clock in');

    expect(screen.getByText('Clocked in')).toBeOnTheScreen();
    expect(screen.queryByText('Receiving')).toBeNull();
  });
});

test('records nothing when the associate stays on a short break', async () => {
  await openActionScreen('Clock in', 'Start break');
  await pressControl('End break');

  await pressControl('Stay on break');

  expect(getLastPunch().type).toBe('breakStart');
});

test('records breakEnd and out at the same time for a clock-out on break', async () => {
  await openActionScreen('Clock in', 'Start break');
  skipTime(30 * MINUTE_MS);

  await pressControl('Clock out');

  const {punchTime} = getLastPunch();
  expect(workplace.listPunches().slice(2)).toMatchObject([
    {type: 'breakEnd', punchTime, rejectReason: null},
    {type: 'out', punchTime, rejectReason: null},
  ]);
});

describe('transfer', () => {
  test('is hidden when transfers are off', async () => {
    workplace.organization.settings.transfersEnabled = false;

    await openActionScreen('Clock in');

    expect(screen.queryByRole('button', {name: 'Transfer'})).toBeNull();
  });

  test('finds a job among 500 by search', async () => {
    for (let index = 0; index < 500; index++) {
      workplace.addRow('jobs', {
        code: `J${index}`,
        name: `Line ${index}`,
        type: 'job',
      });
    }
    await openActionScreen('Clock in');
    await pressControl('Transfer');
    fireEvent.press(screen.getByLabelText('Search'));

    await pressKeys(['123', '4', '9', '9']);

    expect(screen.getAllByRole('radio')).toHaveLength(1);
  });
});

describe('a punch that waits for its photo', () => {
  beforeEach(async () => {
    workplace.organization.settings.punchPhoto = true;
    workplace.addAssociate({displayName: 'Jon Weber', badgeId: '1002'});
    await openActionScreen();
    await pressControl('Clock in');
  });

  test('is recorded without it when the camera never starts', async () => {
    await waitForTime(8000);

    expect(workplace.listPunches()).toMatchObject([{photoMissing: true}]);
  });

  test('is recorded for its own associate when the next card arrives', async () => {
    await swipeBadge('1002');

    expect(workplace.listPunches()).toMatchObject([
      {associateId: associate.id, photoMissing: true},
    ]);
  });
});
