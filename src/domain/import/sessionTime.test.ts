import { createSessionTimeReader } from './sessionTime';

function readTime({ date = '', start = '', end = '', duration = null, dayStartHour = 0 }) {
  return createSessionTimeReader('mdy', dayStartHour)(date, start, end, duration);
}

describe('the start', () => {
  it.each([
    '2025-03-04 21:05',
    '2025-03-04T21:05:59.900+0900',
    '3/4/2025 9:05 PM',
    '03/04/2025 09:05:00 PM',
    '2025/3/4 午後9:05',
    '2025年3月4日 21時05分',
    'Tue Mar 04 21:05:00 JST 2025',
    '45720.878472',
  ])('keeps the wall-clock time of %s', start => {
    expect(readTime({ start, duration: 30 }).startAt).toBe('2025-03-04T21:05');
  });

  it.each([
    ['2025-01-15T03:00:00Z', '2025-01-14T22:00'],
    ['2025-07-15T03:00:00Z', '2025-07-14T23:00'],
  ])("converts %s to the device's zone", (start, expected) => {
    expect(readTime({ start, duration: 30 }).startAt).toBe(expected);
  });

  it('puts 25:30 on the next calendar day', () => {
    expect(readTime({ date: '2025-03-04', start: '25:30', end: '26:00' })).toEqual({
      date: '2025-03-04',
      startAt: '2025-03-05T01:30',
      minutes: 30,
    });
  });

  it('ignores a timestamp that is days away from the date column', () => {
    const time = readTime({ date: '2025-03-04', start: '2025-03-09 18:00', duration: 30 });

    expect(time).toEqual({ date: '2025-03-04', startAt: null, minutes: 30 });
  });

  it.each(['9:75', '31:00', '9.05'])('rejects %s', start => {
    expect(readTime({ date: '2025-03-04', start, duration: 30 })).toBeNull();
  });
});

describe('the date, with dayStartHour 4', () => {
  const readDate = cells => readTime({ ...cells, duration: 30, dayStartHour: 4 }).date;

  it('is the previous date for a timestamp before that hour', () => {
    expect(readDate({ start: '2025-03-04 03:59' })).toBe('2025-03-03');
  });

  it('is the calendar date for a timestamp at that hour', () => {
    expect(readDate({ start: '2025-03-04 04:00' })).toBe('2025-03-04');
  });

  it('is the date column, whatever the timestamp', () => {
    expect(readDate({ date: '2025-03-04', start: '2025-03-04 01:00' })).toBe('2025-03-04');
  });

  it('treats a time in the date column as a timestamp', () => {
    expect(readDate({ date: '2025-03-04 01:00' })).toBe('2025-03-03');
  });

  it('treats midnight in the date column as a plain date', () => {
    expect(readDate({ date: '2025-03-04 00:00:00' })).toBe('2025-03-04');
  });
});

describe('the minutes', () => {
  it.each([
    ['09:25:29', 25],
    ['09:25:30', 26],
  ])('round a session from 09:00 to %s to the nearest minute', (end, expected) => {
    expect(readTime({ date: '2025-03-04', start: '09:00', end }).minutes).toBe(expected);
  });

  it('follow the offsets across a change to summer time', () => {
    const time = readTime({ start: '2025-03-09T01:45-05:00', end: '2025-03-09T03:15-04:00' });

    expect(time.minutes).toBe(30);
  });

  it('continue past midnight from 23:30 to 0:30', () => {
    expect(readTime({ date: '2025-03-04', start: '23:30', end: '0:30' }).minutes).toBe(60);
  });

  it('are unreadable from 11:30 to 1:00, which can be a 12-hour clock', () => {
    expect(readTime({ date: '2025-03-04', start: '11:30', end: '1:00' })).toBeNull();
  });

  it('are unreadable if the end precedes the start', () => {
    expect(readTime({ start: '2025-03-04 10:00', end: '2025-03-04 09:00' })).toBeNull();
  });
});
