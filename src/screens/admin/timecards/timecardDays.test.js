import {createTranslator} from '../../../translations/createTranslator';
import {
  formatShiftOnDate,
  getClockOutDate,
  listTimecardDays,
} from './timecardDays';

const {t} = createTranslator('en');
const DATES = ['2026-06-08', '2026-06-09', '2026-06-10'];
const [MONDAY, TUESDAY, WEDNESDAY] = DATES;
const CLOCK_IN = {punchId: 'in', date: MONDAY, punchTime: '22:00'};
const CLOCK_OUT = {punchId: 'out', date: TUESDAY, punchTime: '6:00'};
const NIGHT_SHIFT = {status: 'completed', punches: [CLOCK_IN, CLOCK_OUT]};

function buildTimecard(fields) {
  return {
    dailyTotals: DATES.map(date => ({date})),
    shifts: [],
    scheduledShifts: [],
    ...fields,
  };
}

test('lists a night shift on both of its days', () => {
  const days = listTimecardDays(
    buildTimecard({shifts: [NIGHT_SHIFT]}),
    WEDNESDAY,
  );

  expect(days.map(day => day.shifts.length)).toEqual([1, 1, 0]);
});

test('lists a future day only if it is scheduled', () => {
  const timecard = buildTimecard({scheduledShifts: [{date: WEDNESDAY}]});

  expect(listTimecardDays(timecard, MONDAY).map(day => day.date)).toEqual([
    MONDAY,
    WEDNESDAY,
  ]);
});

test.each([
  [NIGHT_SHIFT, MONDAY, '22:00 – midnight'],
  [NIGHT_SHIFT, TUESDAY, 'midnight – 6:00'],
  [{status: 'in_progress', punches: [CLOCK_IN]}, TUESDAY, 'midnight – now'],
  [
    {status: 'missing_clock_out', punches: [CLOCK_IN]},
    MONDAY,
    '22:00 – no clock-out',
  ],
])('formats the part of a shift on one date (%#)', (shift, date, expected) => {
  expect(formatShiftOnDate(t, String, shift, date, TUESDAY)).toBe(expected);
});

test('suggests the next day for the clock-out of a scheduled night shift', () => {
  const timecard = buildTimecard({
    shifts: [{punches: [CLOCK_IN]}],
    scheduledShifts: [{date: MONDAY, start: '22:00', end: '06:00'}],
  });

  expect(getClockOutDate(timecard, CLOCK_IN)).toBe(TUESDAY);
});
