import {screen} from '@testing-library/react-native';
import {parseTimeDigits} from '@kiosk/missedPunch';
import {createWorkplace, HOUR_MS, skipTime} from '../support/createWorkplace';
import {
  completePunch,
  getButton,
  pressControl,
  pressKeys,
  renderKiosk,
  swipeBadge,
} from '../support/renderKiosk';

const BADGE_ID = '004217';

let workplace;

async function reportTime(digits, meridiem) {
  await pressKeys([...digits, meridiem]);
  await pressControl('Record this punch');
}

async function openKiosk() {
  workplace = createWorkplace();
  workplace.addAssociate();
  await renderKiosk(workplace);
}

test.each([
  ['8', 'am', true, '08:00'],
  ['430', 'pm', true, '16:30'],
  ['1200', 'am', true, '00:00'],
  ['1215', 'pm', true, '12:15'],
  ['1630', null, true, '16:30'],
  ['430', null, true, null],
  ['430', null, false, '04:30'],
  ['875', 'am', true, null],
  ['2400', null, false, null],
  ['', 'am', true, null],
])(
  'parses %j %s (12-hour clock: %s) as %s',
  (digits, meridiem, isTwelveHour, expected) => {
    expect(parseTimeDigits(digits, meridiem, isTwelveHour)).toBe(expected);
  },
);

describe('a missed clock-in', () => {
  beforeEach(async () => {
    await openKiosk();
    skipTime(8 * HOUR_MS);
    await swipeBadge(BADGE_ID);
    await pressControl('Missed a punch?');
  });

  test("is recorded at the stated time in the organization's zone", async () => {
    await reportTime('805', 'AM');

    expect(workplace.listPunches()).toMatchObject([
      {type: 'in', reportedTime: '2026-06-01T12:05:00.000Z'},
    ]);
  });

  test('enables Clock out', async () => {
    await reportTime('805', 'AM');

    expect(getButton('Clock out')).toBeEnabled();
  });

  test('cannot be in the future', async () => {
    await reportTime('805', 'PM');

    expect(screen.getByText('That time is in the future.')).toBeOnTheScreen();
  });
});

describe('a shift left open since the previous day', () => {
  beforeEach(async () => {
    await openKiosk();
    await completePunch(BADGE_ID, 'Clock in');
    skipTime(24 * HOUR_MS);
    await swipeBadge(BADGE_ID);
  });

  test('takes the clock-out and then the new clock-in', async () => {
    await reportTime('5', 'PM');
    await pressControl('Clock in');

    expect(workplace.listPunches().slice(1)).toMatchObject([
      {type: 'out', punchTime: '2026-06-01T21:00:00.000Z', rejectReason: null},
      {type: 'in', rejectReason: null},
    ]);
  });

  test('refuses a time before the last punch', async () => {
    await reportTime('7', 'AM');

    expect(
      screen.getByText(/Enter a time after your last punch/),
    ).toBeOnTheScreen();
  });

  test('allows a clock-in without inventing a clock-out', async () => {
    await pressControl("I don't remember");
    await pressControl('Clock in');

    expect(workplace.listPunches()).toMatchObject([
      {type: 'in', rejectReason: null},
      {type: 'in', rejectReason: null},
    ]);
  });

  test('can be continued', async () => {
    await pressControl('I am still on that shift');

    expect(getButton('Clock out')).toBeEnabled();
  });
});
