import {listInstants, resolveInstant, splitInstant} from './punchTimes';

const TIME_ZONE = 'America/New_York';

test.each([
  ['2026-06-01', '08:00', ['2026-06-01T12:00:00.000Z']],
  ['2026-11-01', '06:00', ['2026-11-01T11:00:00.000Z']],
  [
    '2026-11-01',
    '01:30',
    ['2026-11-01T05:30:00.000Z', '2026-11-01T06:30:00.000Z'],
  ],
  ['2026-03-08', '02:30', []],
])('lists the instants of %s %s', (date, time, expected) => {
  expect(listInstants({date, time}, TIME_ZONE)).toEqual(expected);
});

test.each([
  '2026-06-01T12:00:41.123456Z',
  '2026-11-01T05:30:15Z',
  '2026-11-01T06:30:15Z',
])('keeps the unchanged time %s', instant => {
  const values = splitInstant(instant, TIME_ZONE);

  expect(resolveInstant(values, TIME_ZONE, instant)).toBe(instant);
});

test('a changed time stays in the second repeated hour', () => {
  const instant = '2026-11-01T06:30:15Z';
  const values = {...splitInstant(instant, TIME_ZONE), time: '01:45'};

  expect(resolveInstant(values, TIME_ZONE, instant)).toBe(
    '2026-11-01T06:45:00.000Z',
  );
});

test('a time outside the repeated hour ignores the occurrence', () => {
  const values = {date: '2026-11-01', time: '06:00', occurrenceIndex: 1};

  expect(resolveInstant(values, TIME_ZONE)).toBe('2026-11-01T11:00:00.000Z');
});
