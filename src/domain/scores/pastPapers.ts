import { groupBy } from '../collections/aggregate';
import { getYear, type LocalDate } from '../dates/localDate';
import { roundPoints, sumPoints } from './scoreMath';
import { groupTestsByName, type TestSheet } from './testHistory';

export interface PaperAttempt {
  test: TestSheet;
  /** Includes the subjects that have no score yet. */
  maxScore: number;
  passMark: number | null;
  /** The total minus `passMark`, in points; null if either is missing. */
  passMargin: number | null;
}

export interface PaperRow {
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

/** An attempt with no pass mark takes the latest one among `yearTests` of the same max score. */
function listAttempts(yearTests: readonly TestSheet[]): PaperAttempt[] {
  const passMarksByMaxScore = new Map(
    yearTests
      .filter(test => test.passMark !== null && test.examYear !== null)
      .map(test => [sumMaxScores(test), test.passMark]),
  );
  return yearTests.map(test => {
    const maxScore = sumMaxScores(test);
    const passMark = test.passMark ?? passMarksByMaxScore.get(maxScore) ?? null;
    const passMargin =
      test.total && passMark !== null ? roundPoints(test.total.score - passMark) : null;
    return { test, maxScore, passMark, passMargin };
  });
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
    /** The attempts that have both a total and a pass mark. */
    gradedCount: attempts.filter(attempt => attempt.passMargin !== null).length,
    passedCount: attempts.filter(hasPassed).length,
    /** The distinct values. */
    passMarks: [...new Set(attempts.flatMap(attempt => attempt.passMark ?? []))],
    /** Undefined if the attempts differ. */
    maxScore: maxScores.length === 1 ? maxScores[0] : undefined,
  };
}
