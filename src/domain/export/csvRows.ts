import type { AppData } from '../appData';
import type { UnitLabel } from '../books/book';
import {
  findReplayedRecord,
  getPercentDone,
  listPassProgress,
  type BookProgress,
} from '../books/bookProgress';
import { countIncompleteDays } from '../books/quotaDays';
import { getLatestRule } from '../books/quotaRules';
import type { UnitRange } from '../books/unitRange';
import { groupBy } from '../collections/aggregate';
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

/** A spreadsheet would read `3-5` as a date, so the separator is an en dash. */
function formatRange({ startUnit, endUnit }: UnitRange): string {
  return `${startUnit}–${endUnit}`;
}

/** Returns one row for each record, oldest first. */
export function listRecordRows(data: AppData, labels: CsvLabels) {
  const booksById = indexById(data.books);
  const plansById = indexById(listAllItems(data.plans));
  const progressByPassId = new Map<string | null, BookProgress>(
    listPassProgress(data.books, data.records).map(progress => [progress.pass.id, progress]),
  );

  return listRecordsInOrder(data).map(record => {
    const book = booksById.get(record.bookId);
    const plan = plansById.get(record.planId);
    const subject = labels.getSubject(record.subjectId).name;
    const progress = progressByPassId.get(record.bookPassId);
    const change = progress && findReplayedRecord(progress, record)?.change;
    return {
      date: { date: record.date },
      startAt: { date: record.startAt },
      subject,
      minutes: record.minutes,
      book: book?.title ?? null,
      pass: progress?.passNumber ?? null,
      amount: change?.statedUnits || null,
      unit: book ? labels.units[book.unitLabel].name : null,
      plan: plan ? getPlanTitle(plan, data.books, subject) : null,
      source: labels.sources[record.source],
      note: record.note,
      ranges: change?.ranges.map(formatRange).join(', ') ?? null,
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
      minutes: progress.minutes,
      dailyQuota: getLatestRule(pass).dailyQuota,
      incompleteDayCount: countIncompleteDays(progress, today),
      startDate: { date: pass.quotaStart },
      finishByDate: { date: pass.finishByDate },
      finishedAt: { date: progress.finishedAt },
    };
  });
}
