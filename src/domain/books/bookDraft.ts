import { createId } from '../collections/entity';
import { addDays, type LocalDate } from '../dates/localDate';
import { toStudyDate, toTimestampMs } from '../dates/studyDate';
import { upsertPass, type Book, type BookPass } from './book';
import type { BookProgress } from './bookProgress';
import { applyQuotaChange, getLatestRule } from './quotaRules';

/** From this time on, too little of the day is left for a first quota. */
const LATE_START_TIME = '20:00';

/** Book Editor's starting point. `pass` is the element of `book.passes` that it edits. */
export interface BookDraft {
  book: Book;
  pass: BookPass;
}

function createPass(
  nowMs: number,
  dayStartHour: number,
  previousFinishDate: LocalDate | null,
): BookPass {
  const today = toStudyDate(nowMs, dayStartHour);
  const startsTomorrow =
    previousFinishDate === today || nowMs >= toTimestampMs(today, LATE_START_TIME, dayStartHour);
  return {
    id: createId(),
    startDate: today,
    firstUnit: 1,
    totalUnits: 0,
    initialUnits: 0,
    quotaStart: startsTomorrow ? addDays(today, 1) : today,
    finishByDate: null,
    earlyFinishDate: null,
    quotaRules: [],
  };
}

/** The title and the total of the new book are not yet valid. */
export function createBookDraft(subjectId: string, nowMs: number, dayStartHour: number): BookDraft {
  const pass = createPass(nowMs, dayStartHour, null);
  return {
    book: {
      id: createId(),
      title: '',
      subjectId,
      unitLabel: 'pages',
      coverFileName: null,
      passes: [pass],
    },
    pass,
  };
}

/** Appends a pass with the range and the quota of `previous`. */
export function createNextPassDraft(
  previous: BookProgress,
  nowMs: number,
  dayStartHour: number,
): BookDraft {
  const { firstUnit, totalUnits } = previous.pass;
  const emptyPass = {
    ...createPass(nowMs, dayStartHour, previous.finishedAt),
    firstUnit,
    totalUnits,
  };
  const rule = { ...getLatestRule(previous.pass), paused: false };
  const pass = applyQuotaChange(emptyPass, rule, emptyPass.quotaStart);
  return { book: upsertPass(previous.book, pass), pass };
}
