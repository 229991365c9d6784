import { createLocale } from '.';

const getFormatters = (language, options = {}) =>
  createLocale({ language, isDayFirst: false, uses24HourClock: true, ...options });

it.each([
  ['en', 0, '0m'],
  ['en', 45, '45m'],
  ['en', 135, '2h 15m'],
  ['en', 180, '3h'],
  ['en', 59.6, '1h'],
  ['ja', 135, '2時間15分'],
])('formats a duration in %s: %d minutes as %s', (language, minutes, expected) => {
  expect(getFormatters(language).formatDuration(minutes)).toBe(expected);
});

it.each([
  ['en', '2027-01-07', 'Yesterday'],
  ['en', '2027-01-09', 'Tomorrow'],
  ['en', '2027-01-06', 'Wed, Jan 6'],
  ['en', '2026-12-31', 'Thu, Dec 31, 2026'],
  ['ja', '2027-01-06', '1月6日(水)'],
])('formats a relative date in %s: %s as %s', (language, date, expected) => {
  expect(getFormatters(language).formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

it.each([
  ['en', true, '00:20', '00:20'],
  ['en', false, '00:20', '12:20\u00A0AM'],
  ['en', false, '12:05', '12:05\u00A0PM'],
  ['ja', false, '16:10', '午後4:10'],
  ['ja', false, '12:30', '午後0:30'],
])(
  'formats a time in %s with uses24HourClock %s: %s as %s',
  (language, uses24HourClock, time, expected) => {
    expect(getFormatters(language, { uses24HourClock }).formatTime(time)).toBe(expected);
  },
);

it.each([
  ['en', '5 Jan'],
  ['ja', '1月5日'],
])('formats a date in %s in a day-first region as %s', (language, expected) => {
  expect(getFormatters(language, { isDayFirst: true }).formatDate('2027-01-05', 'monthDay')).toBe(
    expected,
  );
});
