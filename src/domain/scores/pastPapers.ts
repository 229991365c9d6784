import { groupBy } from '../collections/aggregate';
import { getYear, type LocalDate } from '../dates/localDate';
import { hasScore, type Test } from './score';
import { roundPoints, sumPoints } from './scoreMath';
import { getAttemptKey, groupTestsByName, type TestSheet } from './testHistory';

export interface PaperAttempt {
  test: TestSheet;
  /** Includes the subjects that have no score yet. */
  maxScore: number;
  /** True if a subject has no score yet. */
  isIncomplete: boolean;
  passMark: number | null;
  /** The total minus `passMark`, in points; null while the outcome is unknown. */
  passMargin: number | null;
}

interface PaperRow {
  examYear: number | null;
  /** Oldest first. */
  attempts: PaperAttempt[];
}

/** The past papers of one name. */
export interface PaperTable {
  name: string;
  /** Newest exam year first, then the papers with no year. */
  rows: PaperRow[];
}

export function hasPassed({ passMargin }: PaperAttempt): boolean {
  return passMargin !== null && passMargin >= 0;
}

function sumMaxScores(test: TestSheet): number {
  return sumPoints(test.results.map(result => result.maxScore));
}

/** An incomplete total below `passMark` can still reach it, so it has no margin. */
function createAttempt(test: TestSheet, passMark: number | null): PaperAttempt {
  const isIncomplete = !test.results.every(hasScore);
  const margin = test.total && passMark !== null ? roundPoints(test.total.score - passMark) : null;
  const passMargin = margin !== null && margin < 0 && isIncomplete ? null : margin;
  return { test, maxScore: sumMaxScores(test), isIncomplete, passMark, passMargin };
}

/** An attempt with no pass mark takes the latest one among `yearTests` of the same max score. */
function listAttempts(yearTests: readonly TestSheet[]): PaperAttempt[] {
  const passMarksByMaxScore = new Map(
    yearTests
      .filter(test => test.passMark !== null && test.examYear !== null)
      .map(test => [sumMaxScores(test), test.passMark]),
  );
  return yearTests.map(test =>
    createAttempt(test, test.passMark ?? passMarksByMaxScore.get(sumMaxScores(test)) ?? null),
  );
}

/** Adds an empty row for each year, up to `currentYear`, that is adjacent to an attempted one. */
function listRows(papers: readonly TestSheet[], currentYear: number): PaperRow[] {
  const papersByYear = groupBy(papers, paper => paper.examYear);
  const attemptedYears = [...papersByYear.keys()].filter(year => year !== null);
  const adjacentYears = attemptedYears
    .flatMap(year => [year - 1, year + 1])
    .filter(year => year <= currentYear);
  const years = [...new Set([...attemptedYears, ...adjacentYears])].sort(
    (first, second) => second - first,
  );
  return (papersByYear.has(null) ? [...years, null] : years).map(examYear => ({
    examYear,
    attempts: listAttempts(papersByYear.get(examYear) ?? []),
  }));
}

/** Takes `papers` oldest first, and returns the table with the latest attempt first. */
export function listPaperTables(papers: readonly TestSheet[], today: LocalDate): PaperTable[] {
  return groupTestsByName([...papers].reverse()).map(({ name, tests }) => ({
    name,
    rows: listRows(tests.reverse(), Number(getYear(today))),
  }));
}

export function summarizePaperTable({ rows }: PaperTable) {
  const attempts = rows.flatMap(row => row.attempts);
  const maxScores = [...new Set(attempts.map(attempt => attempt.maxScore))];
  return {
    attemptCount: attempts.length,
    /** The attempts whose outcome is known. */
    gradedCount: attempts.filter(attempt => attempt.passMargin !== null).length,
    passedCount: attempts.filter(hasPassed).length,
    /** The distinct values. */
    passMarks: [...new Set(attempts.flatMap(attempt => attempt.passMark ?? []))],
    /** Undefined if the attempts differ. */
    maxScore: maxScores.length === 1 ? maxScores[0] : undefined,
  };
}

/**
 * A new attempt copies the pass mark of its paper. If `edited` changes that of `stored`, this
 * changes the copies among `tests` too.
 */
export function propagatePassMark(
  tests: readonly Test[],
  stored: Test,
  edited: Test,
): readonly Test[] {
  const attemptKey = getAttemptKey(stored);
  const isSamePaper = stored.examYear !== null && getAttemptKey(edited) === attemptKey;
  if (!isSamePaper || stored.passMark === null || edited.passMark === stored.passMark) {
    return tests;
  }
  return tests.map(test =>
    test.passMark === stored.passMark && getAttemptKey(test) === attemptKey
      ? { ...test, passMark: edited.passMark }
      : test,
  );
}
