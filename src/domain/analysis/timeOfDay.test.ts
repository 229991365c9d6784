import { buildRecordLists, TODAY, YESTERDAY } from '../../../test/builders';
import { calculateTimeOfDay, listDayHours } from './timeOfDay';

const calculateForToday = overridesList =>
  calculateTimeOfDay(buildRecordLists(overridesList), { startDate: TODAY, endDate: TODAY });

it.each([
  [90, '22:30', { 22: 30, 23: 60 }],
  [90, '23:45', { 23: 15, 0: 60, 1: 15 }],
  [5, '09:10', { 9: 5 }],
])('distributes %i minutes from %s as %j', (minutes, startTime, expected) => {
  const { minutesByHour } = calculateForToday([{ minutes, startAt: `${TODAY}T${startTime}` }]);

  expect(Object.fromEntries(minutesByHour)).toEqual(expected);
});

it('gives every hour 60 minutes of a 24-hour record', () => {
  const { minutesByHour } = calculateForToday([{ minutes: 1440, startAt: `${TODAY}T10:20` }]);

  expect([...minutesByHour.values()]).toEqual(Array(24).fill(60));
});

it('counts a record without startAt separately', () => {
  expect(calculateForToday([{ startAt: null }])).toEqual({
    minutesByHour: new Map(),
    untimedRecordCount: 1,
  });
});

it('excludes a record that starts before the range and ends in it', () => {
  const record = { date: YESTERDAY, startAt: `${YESTERDAY}T23:50`, minutes: 30 };

  expect(calculateForToday([record]).minutesByHour.size).toBe(0);
});

it('lists the hours before dayStartHour last', () => {
  expect(listDayHours(4).slice(-5)).toEqual([23, 0, 1, 2, 3]);
});
