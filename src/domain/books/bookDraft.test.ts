import { TODAY } from '../../../test/builders';
import { buildBookProgress, buildQuotaRule } from '../../../test/builders/books';
import { createBookDraft, createNextPassDraft } from './bookDraft';

const getTimestampMs = dateTime => new Date(dateTime).getTime();

it.each([
  ['2027-01-08T19:59', 0, '2027-01-08'],
  ['2027-01-08T20:00', 0, '2027-01-09'],
  ['2027-01-09T01:00', 0, '2027-01-09'],
  ['2027-01-09T01:00', 4, '2027-01-09'],
])('starts the quota of a book added at %s (day start %i) on %s', (now, dayStartHour, expected) => {
  expect(createBookDraft('math', getTimestampMs(now), dayStartHour).pass.quotaStart).toBe(expected);
});

describe('the next pass', () => {
  const createNextPass = (pass, unitsByDate) =>
    createNextPassDraft(buildBookProgress(pass, unitsByDate), getTimestampMs(`${TODAY}T12:00`), 0)
      .pass;

  it('inherits the range, with nothing done', () => {
    expect(createNextPass({ firstUnit: 88, totalUnits: 22, initialUnits: 5 })).toMatchObject({
      firstUnit: 88,
      totalUnits: 22,
      initialUnits: 0,
    });
  });

  it('inherits the quota, without its pause', () => {
    expect(createNextPass({ quotaRules: [buildQuotaRule({ paused: true })] }).quotaRules).toEqual([
      buildQuotaRule({ effectiveDate: TODAY }),
    ]);
  });

  it('starts on a finish day, with its quota from the day after', () => {
    expect(createNextPass({}, { [TODAY]: 300 })).toMatchObject({
      startDate: TODAY,
      quotaStart: '2027-01-09',
    });
  });
});
