// What an entry covers depends on the entries before it, so a pass's records are replayed in order.
import { groupBy } from '../collections/aggregate';
import { compareStrings } from '../collections/compare';
import { memoizeByIdentity } from '../collections/memoize';
import { getMonthLists, type MonthlyLists } from '../collections/monthlyLists';
import type { LocalDate } from '../dates/localDate';
import type { StudyRecord } from '../records/studyRecord';
import type { BookPass } from './book';
import {
  applyEntries,
  getInitialCoverage,
  type CoverageChange,
  type PassCoverage,
} from './coverage';
import { getRequiredUnits } from './quotaRules';
import { sumRangeSizes } from './unitRange';

/** The running totals of a pass at one point of its replay. */
export interface PassState {
  pass: BookPass;
  coverage: PassCoverage;
  /** The distinct units covered, `pass.initialUnits` included. */
  unitsDone: number;
  /** The units of all records, review included. */
  workedUnits: number;
  minutes: number;
  /** The number of dates whose quota was met. */
  doneDayCount: number;
  fullCoverageDate: LocalDate | null;
}

export interface ReplayedRecord {
  record: StudyRecord;
  change: CoverageChange;
}

/** The records of one pass on one date. */
export interface PassDay {
  date: LocalDate;
  records: readonly ReplayedRecord[];
  workedUnits: number;
  newUnits: number;
  /** At the end of `date`. */
  state: PassState;
}

export const getInitialState = memoizeByIdentity((pass: BookPass): PassState => ({
  pass,
  coverage: getInitialCoverage(pass),
  unitsDone: Math.min(pass.initialUnits, pass.totalUnits),
  workedUnits: 0,
  minutes: 0,
  doneDayCount: 0,
  fullCoverageDate: pass.initialUnits >= pass.totalUnits ? pass.quotaStart : null,
}));

/** Sorts by `startAt`. A record without one follows every record that was entered before it. */
function sortForReplay(dayRecords: readonly StudyRecord[]): readonly StudyRecord[] {
  if (dayRecords.length === 1) {
    return dayRecords;
  }
  let latestStartAt = '';
  return dayRecords
    .map(record => {
      const sortKey = record.startAt ?? latestStartAt;
      latestStartAt = sortKey > latestStartAt ? sortKey : latestStartAt;
      return { record, sortKey };
    })
    .sort((first, second) => compareStrings(first.sortKey, second.sortKey))
    .map(({ record }) => record);
}

function replayDay(
  previous: PassState,
  date: LocalDate,
  dayRecords: readonly StudyRecord[],
): PassDay {
  const { pass } = previous;
  const records: ReplayedRecord[] = [];
  let { coverage, minutes } = previous;
  let workedUnits = 0;
  let newUnits = 0;
  for (const record of sortForReplay(dayRecords)) {
    const change = applyEntries(coverage, record.progressEntries);
    records.push({ record, change });
    coverage = change.coverage;
    minutes += record.minutes;
    workedUnits += sumRangeSizes(change.ranges);
    newUnits += change.newUnits;
  }
  const requiredUnits = getRequiredUnits(pass, date, pass.totalUnits - previous.unitsDone);
  const state = {
    pass,
    coverage,
    unitsDone: previous.unitsDone + newUnits,
    workedUnits: previous.workedUnits + workedUnits,
    minutes,
    doneDayCount: previous.doneDayCount + Number(requiredUnits > 0 && workedUnits >= requiredUnits),
    fullCoverageDate: previous.fullCoverageDate ?? (coverage.gaps.length === 0 ? date : null),
  };
  return { date, records, workedUnits, newUnits, state };
}

/** Cached by the state before the month and by its records, so an edit replays only from its own month. */
const getMonthReplayer = memoizeByIdentity((previous: PassState) =>
  memoizeByIdentity((passRecords: readonly StudyRecord[]) => {
    const recordsByDate = groupBy(passRecords, record => record.date);
    const days: PassDay[] = [];
    for (const date of [...recordsByDate.keys()].sort()) {
      days.push(replayDay(days.at(-1)?.state ?? previous, date, recordsByDate.get(date) ?? []));
    }
    return days;
  }),
);

const splitMonthByPass = memoizeByIdentity((monthRecords: readonly StudyRecord[]) => {
  const bookRecords = monthRecords.filter(record => record.bookPassId !== null);
  return [...groupBy(bookRecords, record => record.bookPassId).values()];
});

/** Cached, because one edit asks for every pass several times. */
const getPassReplayer = memoizeByIdentity((records: MonthlyLists<StudyRecord>) => {
  const monthsByPassId = groupBy(
    getMonthLists(records).flatMap(splitMonthByPass),
    passRecords => passRecords[0]?.bookPassId,
  );
  return memoizeByIdentity((pass: BookPass) => {
    const days: PassDay[] = [];
    for (const passRecords of monthsByPassId.get(pass.id) ?? []) {
      const replayMonth = getMonthReplayer(days.at(-1)?.state ?? getInitialState(pass));
      days.push(...replayMonth(passRecords));
    }
    return days;
  });
});

/** Returns the dates on which `pass` has a record, oldest first. */
export function listPassDays(
  pass: BookPass,
  records: MonthlyLists<StudyRecord>,
): readonly PassDay[] {
  return getPassReplayer(records)(pass);
}
