import { sumBy } from '../collections/aggregate';
import { listItemsInRange } from '../collections/monthlyLists';
import { listDates, type DateRange } from '../dates/dateRange';
import type { LocalDate } from '../dates/localDate';
import { sumRecordMinutes } from '../records/studyRecord';
import { sortSubjects, type Subject, type SubjectLookup } from '../subjects/subject';
import { listPlans, type PlanData } from './planStatus';

interface Comparison {
  plannedMinutes: number;
  /** The minutes of all records, linked to a plan or not. */
  actualMinutes: number;
}

export interface SubjectComparison extends Comparison {
  subject: Subject;
}

export interface DayComparison extends Comparison {
  date: LocalDate;
}

interface SubjectReport extends SubjectComparison {
  days: DayComparison[];
}

/** Returns the subjects that have a plan or a record in `range`, in subject order. */
export function listSubjectComparisons(
  data: PlanData,
  range: DateRange,
  getSubject: SubjectLookup,
): SubjectComparison[] {
  const plans = listPlans(data, range);
  const records = listItemsInRange(data.records, range);
  const subjectIds = new Set([...plans, ...records].map(item => item.subjectId));

  return sortSubjects(Array.from(subjectIds, getSubject)).map(subject => ({
    subject,
    plannedMinutes: sumBy(
      plans.filter(plan => plan.subjectId === subject.id),
      plan => plan.plannedMinutes,
    ),
    actualMinutes: sumRecordMinutes(records.filter(record => record.subjectId === subject.id)),
  }));
}

export function sumComparisons(comparisons: readonly Comparison[]): Comparison {
  return {
    plannedMinutes: sumBy(comparisons, comparison => comparison.plannedMinutes),
    actualMinutes: sumBy(comparisons, comparison => comparison.actualMinutes),
  };
}

/** As `listSubjectComparisons`, with each subject's comparison on every date of `range`. */
export function listSubjectReports(
  data: PlanData,
  range: DateRange,
  getSubject: SubjectLookup,
): SubjectReport[] {
  const days = listDates(range).map(date => ({
    date,
    comparisons: listSubjectComparisons(data, { startDate: date, endDate: date }, getSubject),
  }));
  return listSubjectComparisons(data, range, getSubject).map(total => ({
    ...total,
    days: days.map(({ date, comparisons }) => ({
      date,
      ...sumComparisons(comparisons.filter(({ subject }) => subject.id === total.subject.id)),
    })),
  }));
}
