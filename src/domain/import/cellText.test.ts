import { getDateForm, parseDate } from './dateText';
import { parseDuration } from './durationText';

describe('parseDate', () => {
  it.each([
    '2025-03-04',
    '2025/3/4',
    '2025.03.04',
    '20250304',
    '2025年3月4日(火)',
    '2025/03/04 火曜日',
    '3/4/25',
    'Tuesday, March 4th, 2025',
    '4 Mar 2025',
    '04-MAR-25',
  ])('reads %s', text => {
    expect(parseDate(text, 'mdy')).toBe('2025-03-04');
  });

  it.each([
    ['mdy', '2012-10-11'],
    ['dmy', '2012-11-10'],
    ['ymd', '2010-11-12'],
  ])('applies the order %s', (order, expected) => {
    expect(parseDate('10/11/12', order)).toBe(expected);
  });

  it.each(['2025-02-30', '1899-12-30', '3/4', 'yesterday', ''])('rejects "%s"', text => {
    expect(parseDate(text, 'mdy')).toBeNull();
  });
});

describe('getDateForm', () => {
  it.each(['3/4', '03月 4日', 'Mar 4', '4-Mar'])('finds no year in %s', text => {
    expect(getDateForm(text)).toBe('yearless');
  });

  it('does not take a decimal number for a date', () => {
    expect(getDateForm('1.5')).toBeNull();
  });
});

describe('parseDuration', () => {
  it.each([
    '1:30',
    '01:30:00',
    '1h 30m',
    '1h30',
    '1.5 hours',
    '90 min',
    '1時間30分',
    '１時間半',
    '5400s',
  ])('reads %s regardless of numberUnit', text => {
    expect(parseDuration(text, 'seconds')).toBe(90);
  });

  it('reads a comma in hours as a decimal comma', () => {
    expect(parseDuration('1,250', 'hours')).toBe(75);
  });

  it('reads a comma before three digits of minutes as a thousands separator', () => {
    expect(parseDuration('1,250', 'minutes')).toBe(1250);
  });

  it.each(['', ' ', '-', '×'])('returns null for "%s"', text => {
    expect(parseDuration(text, 'minutes')).toBeNull();
  });

  it.each(['-30', '1:75', 'about 30', '1 30', '#REF!'])('returns NaN for %s', text => {
    expect(parseDuration(text, 'minutes')).toBeNaN();
  });
});
