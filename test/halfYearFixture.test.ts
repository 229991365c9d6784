// The expected figures are those that release 1.0.0 computes from the fixture on TODAY.
import { listPassProgress } from '../src/domain/books/bookProgress';
import { countIncompleteDays } from '../src/domain/books/quotaDays';
import { countPlans, listPlanStatuses } from '../src/domain/plans/planStatus';
import { calculateStreaks } from '../src/domain/records/streak';
import { sumRecordMinutes } from '../src/domain/records/studyRecord';
import { calculateRangeTotal } from '../src/domain/records/studyTotals';
import { openRepository } from '../src/repositories/appDataRepository';
import { TODAY } from './builders';
import { createFixtureStorage } from './fixtures/createFixtureStorage';
import halfYearV1 from './fixtures/half-year-v1.json';

const RANGE = { startDate: '2026-07-01', endDate: '2027-03-31' };

describe('half a year that version 1 stored', () => {
  let data;
  beforeAll(async () => {
    data = (await openRepository(createFixtureStorage(halfYearV1))).initialData;
  });

  it('keeps the record count and the minutes of each month', () => {
    const months = Object.entries(data.records).map(([month, records]) => [
      month,
      records.length,
      sumRecordMinutes(records),
    ]);

    expect(months).toEqual([
      ['2026-07', 62, 2940],
      ['2026-08', 91, 4580],
      ['2026-09', 88, 4350],
      ['2026-10', 108, 5335],
      ['2026-11', 106, 5500],
      ['2026-12', 108, 5585],
      ['2027-01', 37, 1860],
    ]);
  });

  it('keeps the minutes of each subject', () => {
    const { minutesBySubjectId } = calculateRangeTotal(data.records, RANGE);

    expect(Object.fromEntries(minutesBySubjectId)).toEqual({
      english: 7640,
      math: 10_520,
      history: 3810,
      chemistry: 2345,
      physics: 5835,
    });
  });

  it('keeps the streaks', () => {
    expect(calculateStreaks(data.records, TODAY)).toEqual({
      currentDayCount: 12,
      longestDayCount: 18,
    });
  });

  it('keeps the plans and their done state', () => {
    expect(countPlans(listPlanStatuses(data, RANGE, 4))).toEqual({
      planCount: 396,
      doneCount: 244,
    });
  });

  it('keeps the progress, the finish date and the incomplete days of each pass', () => {
    const passes = listPassProgress(data.books, data.records).map(progress => [
      progress.book.title,
      progress.passNumber,
      progress.unitsDone,
      progress.finishedAt,
      countIncompleteDays(progress, TODAY),
    ]);

    expect(passes).toEqual([
      ['Calculus Drills', 1, 300, '2026-11-17', 12],
      ['Calculus Drills', 2, 129, null, 2],
      ['Core Vocabulary', 1, 1315, null, 2],
      ['Mechanics Workbook', 1, 45, null, 3],
      ['World History Q&A', 1, 14, null, 4],
      ['Reading Practice', 1, 5, null, 1],
      ['Vectors', 1, 136, null, 0],
      ['Organic Chemistry', 1, 68, null, 3],
      ['Grammar Basics', 1, 24, '2026-10-17', 5],
      ['Algebra Review', 1, 400, '2026-08-25', 10],
    ]);
  });
});
