import type { AppData } from '../../src/domain/appData';
import type { Book, BookPass } from '../../src/domain/books/book';
import type { ProgressEntry } from '../../src/domain/books/progressEntry';
import { getRangeSize, type UnitRange } from '../../src/domain/books/unitRange';
import { groupBy } from '../../src/domain/collections/aggregate';
import { groupByMonth, listAllItems } from '../../src/domain/collections/monthlyLists';
import {
  addDays,
  getWeekday,
  listWeekdays,
  type LocalDate,
} from '../../src/domain/dates/localDate';
import type { StudyRecord } from '../../src/domain/records/studyRecord';
import { listBookProfiles, type PassProfile } from './bookProfiles';
import type { GeneratorContext } from './dataSets';

const UNITS_WITHOUT_QUOTA = 8;
const SKIPPING_RECORD_NUMBER = 3;
/** The size of a review as a multiple of the record's new units. */
const REVIEW_RATIO = 3;
/** A day's units as a multiple of its quota. */
const QUOTA_RATIOS = [0.5, 1, 1, 1, 1, 1, 1, 1, 1, 1.1, 1.2, 1.4];

function generatePass(profile: PassProfile, { today, random }: GeneratorContext): BookPass {
  const {
    totalUnits,
    dailyQuota,
    weekdays = listWeekdays(0),
    finishByOffset,
    pauseOffset,
  } = profile;
  const quotaStart = addDays(today, profile.startOffset);
  const rule = { effectiveDate: quotaStart, dailyQuota, weekdays, paused: false };
  return {
    id: random.nextId(),
    startDate: quotaStart,
    firstUnit: 1,
    totalUnits,
    initialUnits: profile.initialUnits ?? 0,
    quotaStart,
    finishByDate: finishByOffset ? addDays(today, finishByOffset) : null,
    earlyFinishDate: null,
    quotaRules: pauseOffset
      ? [rule, { ...rule, effectiveDate: addDays(today, pauseOffset), paused: true }]
      : [rule],
  };
}

/** Returns the units to log on each date on which the pass is studied, ignoring its total. */
function generateDailyUnits(
  profile: PassProfile,
  { today, random }: GeneratorContext,
): Map<LocalDate, number> {
  const unitsByDate = new Map<LocalDate, number>();
  for (let offset = profile.startOffset; offset < (profile.pauseOffset ?? 0); offset++) {
    const date = addDays(today, offset);
    if (profile.weekdays?.includes(getWeekday(date)) ?? true) {
      const quota = profile.dailyQuota ?? UNITS_WITHOUT_QUOTA;
      unitsByDate.set(date, Math.round(quota * random.pickItem(QUOTA_RATIOS)));
    }
  }
  return profile.todayUnits ? unitsByDate.set(today, profile.todayUnits) : unitsByDate;
}

/** States the new units `range` in the way of `profile`. `recordNumber` starts at 1. */
function buildEntries(
  { entryKind, reviewInterval }: PassProfile,
  range: UnitRange,
  recordNumber: number,
): ProgressEntry[] {
  if (entryKind === 'upTo') {
    return [{ kind: 'upTo', endUnit: range.endUnit }];
  }
  if (entryKind !== 'range') {
    return [{ kind: 'amount', unitCount: getRangeSize(range) }];
  }
  const review = {
    startUnit: Math.max(1, range.startUnit - REVIEW_RATIO * getRangeSize(range)),
    endUnit: range.startUnit - 1,
  };
  const ranges = reviewInterval && recordNumber % reviewInterval === 0 ? [review, range] : [range];
  return ranges.map(units => ({ kind: 'range', ...units }));
}

/** Prefers a record of `subjectId`. */
function findUnlinkedRecord(dayRecords: StudyRecord[], subjectId: string): StudyRecord | undefined {
  const unlinkedRecords = dayRecords.filter(record => record.bookId === null);
  return unlinkedRecords.find(record => record.subjectId === subjectId) ?? unlinkedRecords[0];
}

/** Adds books and links existing records to them, so that the number of records stays the same. */
export function addBooks(data: AppData, context: GeneratorContext): AppData {
  const records = listAllItems(data.records).map(record => ({ ...record }));
  const recordsByDate = groupBy(records, record => record.date);

  function addPass(bookId: string, subjectId: string, profile: PassProfile): BookPass {
    const pass = generatePass(profile, context);
    let startUnit = pass.initialUnits + 1;
    let recordNumber = 0;
    for (const [date, units] of generateDailyUnits(profile, context)) {
      const record = findUnlinkedRecord(recordsByDate.get(date) ?? [], subjectId);
      if (record && startUnit <= pass.totalUnits) {
        recordNumber++;
        startUnit += recordNumber === SKIPPING_RECORD_NUMBER ? (profile.skippedUnits ?? 0) : 0;
        const endUnit = Math.min(startUnit + units - 1, pass.totalUnits);
        Object.assign(record, {
          subjectId,
          note: record.subjectId === subjectId ? record.note : '',
          bookId,
          bookPassId: pass.id,
          progressEntries: buildEntries(profile, { startUnit, endUnit }, recordNumber),
        });
        startUnit = endUnit + 1;
      }
    }
    return pass;
  }

  const books = listBookProfiles(context.name).map(
    ({ passes: [first, ...later], ...fields }): Book => {
      const id = context.random.nextId();
      const addBookPass = (profile: PassProfile) => addPass(id, fields.subjectId, profile);
      return {
        ...fields,
        id,
        coverFileName: null,
        passes: [addBookPass(first), ...later.map(addBookPass)],
      };
    },
  );
  return { ...data, books, records: groupByMonth(records) };
}
