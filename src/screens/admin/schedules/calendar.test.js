import {countSeriesShifts, listWeekDates, sumShiftHours} from './calendar';

test.each([
  [0, '2026-03-01'],
  [1, '2026-02-23'],
  [6, '2026-02-28'],
])(
  'with first weekday %i, the week of a Sunday starts on %s',
  (firstWeekday, expected) => {
    expect(listWeekDates('2026-03-01', firstWeekday)[0]).toBe(expected);
  },
);

test.each([
  ['2026-03-02', 8],
  ['2026-03-07', 7],
  ['2026-10-31', 9],
])('22:00 to 06:00 from %s lasts %i hours', (date, expected) => {
  const shift = {date, start: '22:00', end: '06:00'};

  expect(sumShiftHours([shift], 'America/New_York')).toBe(expected);
});

test('hours are rounded after they are summed', () => {
  const shift = {date: '2026-03-02', start: '09:00', end: '09:20'};

  expect(sumShiftHours([shift, shift, shift], 'UTC')).toBe(1);
});

test.each([
  ['2026-03-09', 3],
  ['2026-02-01', 0],
])('a series until %s has %i shifts', (untilDate, expected) => {
  const series = {date: '2026-03-02', untilDate, weekdays: [1, 3]};

  expect(countSeriesShifts(series)).toBe(expected);
});
