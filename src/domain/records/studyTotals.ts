import { addToTotal, groupBy, sumBy } from '../collections/aggregate';
import { compareByDate } from '../collections/compare';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import { isInRange, listDates, type DateRange } from '../dates/dateRange';
import { getMonth, type LocalDate } from '../dates/localDate';
import type { Subject, SubjectLookup } from '../subjects/subject';
import { sumRecordMinutes, type StudyRecord } from './studyRecord';

export interface StudyTotal {
  totalMinutes: number;
  minutesBySubjectId: ReadonlyMap<string, number>;
}

export interface DayTotal extends StudyTotal {
  date: LocalDate;
}

export interface SubjectMinutes {
  subject: Subject;
  minutes: number;
}

function calculateStudyTotal(records: readonly StudyRecord[]): StudyTotal {
  const minutesBySubjectId = new Map<string, number>();
  records.forEach(record => addToTotal(minutesBySubjectId, record.subjectId, record.minutes));
  return { totalMinutes: sumRecordMinutes(records), minutesBySubjectId };
}

/** Returns the total of each date that has a record in one month's list. */
export const getMonthDayTotals = memoizeByIdentity(
  (monthRecords: readonly StudyRecord[]): ReadonlyMap<LocalDate, DayTotal> =>
    new Map(
      Array.from(
        groupBy(monthRecords, record => record.date),
        ([date, dayRecords]) => [date, { date, ...calculateStudyTotal(dayRecords) }],
      ),
    ),
);

const summarizeMonth = memoizeByIdentity((monthRecords: readonly StudyRecord[]) => {
  const days = [...getMonthDayTotals(monthRecords).values()].sort(compareByDate);
  return { days, total: sumStudyTotals(days) };
});

/** Returns `days` itself if all of them are in `range`. They must be in ascending order. */
function selectDays(days: readonly DayTotal[], range: DateRange): readonly DayTotal[] {
  const isSelected = (day?: DayTotal) => day !== undefined && isInRange(day.date, range);
  return isSelected(days[0]) && isSelected(days.at(-1)) ? days : days.filter(isSelected);
}

export function getDayTotal(records: MonthlyLists<StudyRecord>, date: LocalDate): DayTotal {
  const monthRecords = records[getMonth(date)];
  return (
    (monthRecords && getMonthDayTotals(monthRecords).get(date)) ?? {
      date,
      ...calculateStudyTotal([]),
    }
  );
}

/** Returns one total for each date of `range`, including dates with no record. */
export function listDayTotals(records: MonthlyLists<StudyRecord>, range: DateRange): DayTotal[] {
  return listDates(range).map(date => getDayTotal(records, date));
}

/** Returns the totals of the dates in `range` that have a record, oldest first. */
export function listStudyDays(records: MonthlyLists<StudyRecord>, range: DateRange): DayTotal[] {
  return getMonthLists(records, range).flatMap(monthRecords =>
    selectDays(summarizeMonth(monthRecords).days, range),
  );
}

function sumStudyTotals(totals: readonly StudyTotal[]): StudyTotal {
  const minutesBySubjectId = new Map<string, number>();
  for (const total of totals) {
    total.minutesBySubjectId.forEach((minutes, subjectId) =>
      addToTotal(minutesBySubjectId, subjectId, minutes),
    );
  }
  return { totalMinutes: sumBy(totals, total => total.totalMinutes), minutesBySubjectId };
}

export function calculateRangeTotal(
  records: MonthlyLists<StudyRecord>,
  range: DateRange,
): StudyTotal {
  return sumStudyTotals(
    getMonthLists(records, range).flatMap(monthRecords => {
      const month = summarizeMonth(monthRecords);
      const days = selectDays(month.days, range);
      return days === month.days ? month.total : days;
    }),
  );
}

/** Returns the last date up to `today` with a record of `subjectId` (default: any subject). */
export function findLastStudyDate(
  records: MonthlyLists<StudyRecord>,
  today: LocalDate,
  subjectId?: string,
): LocalDate | undefined {
  const hasSubject = (total: StudyTotal) =>
    subjectId === undefined || total.minutesBySubjectId.has(subjectId);

  for (const monthRecords of getMonthLists(records).reverse()) {
    const { days, total } = summarizeMonth(monthRecords);
    const lastDay =
      hasSubject(total) && days.filter(day => day.date <= today && hasSubject(day)).at(-1);
    if (lastDay) {
      return lastDay.date;
    }
  }
  return undefined;
}

/** Returns the subjects of `total` in subject order. */
export function listSubjectMinutes(total: StudyTotal, getSubject: SubjectLookup): SubjectMinutes[] {
  return Array.from(total.minutesBySubjectId, ([subjectId, minutes]) => ({
    subject: getSubject(subjectId),
    minutes,
  })).sort((first, second) => first.subject.order - second.subject.order);
}
