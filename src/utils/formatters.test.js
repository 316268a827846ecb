import {addDays, createFormatters} from './formatters';

const NEW_YORK = 'America/New_York';
const english = createFormatters('en', NEW_YORK);
const spanish = createFormatters('es', NEW_YORK);

beforeEach(() => jest.useFakeTimers({now: Date.parse('2026-09-18T16:00:00Z')}));
afterEach(() => jest.useRealTimers());

test.each([
  ['formatTime', '2026-09-18T21:05:00Z', '5:05\u00A0PM', '17:05'],
  ['formatLocalTime', '00:30', '12:30\u00A0AM', '0:30'],
  ['formatDate', '2026-09-18', 'Fri, Sep 18', 'Vie. 18 sep.'],
  ['formatDate', '2025-03-03', 'Mon, Mar 3, 2025', 'Lun. 3 mar. 2025'],
  ['formatLongDate', '2026-03-02', 'Monday, March 2', 'Lunes, 2 de marzo'],
  [
    'formatRelativeTime',
    '2026-09-18T15:13:00Z',
    '47 minutes ago',
    'hace 47 minutos',
  ],
  [
    'formatShiftTimes',
    {start: '22:00', end: '06:00'},
    '10:00\u00A0PM – 6:00\u00A0AM',
    '22:00 – 6:00',
  ],
])('%s formats %j in both languages', (name, value, ...expectedTexts) => {
  expect([english[name](value), spanish[name](value)]).toEqual(expectedTexts);
});

test.each([
  [NEW_YORK, '2026-09-17'],
  ['Australia/Brisbane', '2026-09-18'],
])('finds the local date of an instant in %s', (timeZone, expectedDate) => {
  const {getLocalDate} = createFormatters('en', timeZone);

  expect(getLocalDate('2026-09-17T21:30:00Z')).toBe(expectedDate);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'keeps a local date on its day in %s',
  timeZone => {
    const {formatMonthDay} = createFormatters('en', timeZone);

    expect(formatMonthDay('2026-09-18')).toBe('Sep 18');
  },
);

test("decides the current year in the organization's time zone", () => {
  jest.setSystemTime(Date.parse('2027-01-01T03:00:00Z'));

  expect(english.formatDate('2026-12-31')).toBe('Thu, Dec 31');
});

test.each([
  ['2026-03-07', '2026-03-07T14:00:00.000Z'],
  ['2026-03-08', '2026-03-08T13:00:00.000Z'],
])(
  'converts 09:00 on %s with the offset of that day',
  (date, expectedInstant) => {
    expect(english.getInstant(date, '09:00')).toBe(expectedInstant);
  },
);

test('moves a time that daylight saving skips forward by an hour', () => {
  expect(english.getLocalTime(english.getInstant('2026-03-08', '02:30'))).toBe(
    '03:30',
  );
});

test.each([
  ['2026-03-07', 2, '2026-03-09'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2026-01-01', -1, '2025-12-31'],
])('addDays(%s, %d) is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});
