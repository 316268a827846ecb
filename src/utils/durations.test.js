import {formatHoursMinutes, splitDuration} from './durations';

test.each([
  [0, '0:00'],
  [29, '0:00'],
  [30, '0:01'],
  [153000, '42:30'],
  [360300, '100:05'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatHoursMinutes(seconds)).toBe(expected);
});

test('carries a rounded minute into the hours', () => {
  expect(splitDuration(8 * 3600 - 1)).toEqual({hours: 8, minutes: 0});
});
