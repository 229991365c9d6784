import { createFormatters } from './formatters';
import { i18n } from '.';

const getFormatters = language => createFormatters(i18n.getFixedT(language), language);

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
