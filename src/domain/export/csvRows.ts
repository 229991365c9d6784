import type { AppData } from '../appData';
import type { UnitLabel } from '../books/book';
import { getPercentDone, listPassProgress } from '../books/bookProgress';
import { sumAmounts } from '../books/progressEntry';
import { countIncompleteDays } from '../books/quotaDays';
import { getLatestRule } from '../books/quotaRules';
import { groupBy, sumBy } from '../collections/aggregate';
import { compareStrings } from '../collections/compare';
import { indexById } from '../collections/entity';
import { listAllItems } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import { getPlanTitle } from '../plans/plan';
import { sortRecordsByStart, type StudyRecord } from '../records/studyRecord';
import type { TestType } from '../scores/score';
import type { SubjectLookup } from '../subjects/subject';

/** Localized labels for ids and enum values. */
export interface CsvLabels {
  getSubject: SubjectLookup;
  units: Record<UnitLabel, { name: string }>;
  sources: Record<StudyRecord['source'], string>;
  testTypes: Record<TestType, string>;
}

function listRecordsInOrder({ records }: AppData): StudyRecord[] {
  const recordsByDate = groupBy(listAllItems(records), record => record.date);
  return [...recordsByDate]
    .sort(([firstDate], [secondDate]) => compareStrings(firstDate, secondDate))
    .flatMap(([, dayRecords]) => sortRecordsByStart(dayRecords));
}

/** Returns one row for each record, oldest first. */
export function listRecordRows(data: AppData, labels: CsvLabels) {
  const booksById = indexById(data.books);
  const plansById = indexById(listAllItems(data.plans));

  return listRecordsInOrder(data).map(record => {
    const book = booksById.get(record.bookId);
    const plan = plansById.get(record.planId);
    const subject = labels.getSubject(record.subjectId).name;
    const passIndex = book?.passes.findIndex(pass => pass.id === record.bookPassId) ?? -1;
    return {
      date: { date: record.date },
      startAt: { date: record.startAt },
      subject,
      minutes: record.minutes,
      book: book?.title ?? null,
      pass: passIndex === -1 ? null : passIndex + 1,
      amount: sumAmounts(record.progressEntries) || null,
      unit: book ? labels.units[book.unitLabel].name : null,
      plan: plan ? getPlanTitle(plan, data.books, subject) : null,
      source: labels.sources[record.source],
      note: record.note,
    };
  });
}

/** Returns one row for each pass of each book. */
export function listBookRows(data: AppData, labels: CsvLabels, today: LocalDate) {
  return listPassProgress(data.books, data.records).map(progress => {
    const { book, pass } = progress;
    return {
      book: book.title,
      subject: labels.getSubject(book.subjectId).name,
      pass: progress.passNumber,
      unit: labels.units[book.unitLabel].name,
      unitsDone: progress.unitsDone,
      totalUnits: pass.totalUnits,
      percentage: getPercentDone(progress),
      minutes: sumBy(progress.months, month => month.minutes),
      dailyQuota: getLatestRule(pass).dailyQuota,
      incompleteDayCount: countIncompleteDays(progress, today),
      startDate: { date: pass.quotaStart },
      finishByDate: { date: pass.finishByDate },
      finishedAt: { date: progress.finishedAt },
    };
  });
}
