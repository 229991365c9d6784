import { toStudyDate, toTimestampMs } from './studyDate';

it.each([
  ['2026-09-09T00:20', 0, '2026-09-09'],
  ['2026-09-09T03:59', 4, '2026-09-08'],
  ['2026-09-09T04:00', 4, '2026-09-09'],
  ['2027-01-01T01:00', 4, '2026-12-31'],
  ['2027-03-14T04:00', 4, '2027-03-14'],
  ['2026-11-01T03:30', 4, '2026-10-31'],
])('maps %s with dayStartHour %i to the study date %s', (localTime, dayStartHour, expected) => {
  expect(toStudyDate(Date.parse(localTime), dayStartHour)).toBe(expected);
});

it.each([
  ['2026-09-08', '23:00', '2026-09-09T03:00Z'],
  ['2026-09-08', '00:20', '2026-09-09T04:20Z'],
  ['2026-10-31', '03:00', '2026-11-01T08:00Z'],
  ['2026-10-31', '01:30', '2026-11-01T05:30Z'],
  ['2026-03-07', '02:30', '2026-03-08T07:30Z'],
])('maps %s at %s with dayStartHour 4 to the instant %s', (date, time, expected) => {
  expect(toTimestampMs(date, time, 4)).toBe(Date.parse(expected));
});
