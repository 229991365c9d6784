import type { AppData } from '../appData';
import { compareByDate } from '../collections/compare';
import type { LocalDate } from '../dates/localDate';
import { normalizeText } from '../input/textInput';
import { hasScore } from '../scores/score';

/** A date that the student works toward. `id` is that of the dated goal or of the test. */
export interface Countdown {
  kind: 'goal' | 'test';
  id: string;
  label: string;
  date: LocalDate;
}

/** Returns the active dated goals and the tests that have no score yet, earliest first. */
export function listCountdowns({
  goals,
  tests,
  testResults,
}: Pick<AppData, 'goals' | 'tests' | 'testResults'>): Countdown[] {
  const scoredTestIds = new Set(testResults.filter(hasScore).map(({ testId }) => testId));
  const goalCountdowns = goals
    .filter(goal => goal.kind === 'dated')
    .filter(goal => goal.active)
    .map(({ id, label, targetDate }): Countdown => ({ kind: 'goal', id, label, date: targetDate }));
  const testCountdowns = tests
    .filter(test => !scoredTestIds.has(test.id))
    .map(({ id, name, date }): Countdown => ({ kind: 'test', id, label: name, date }));
  return [...goalCountdowns, ...testCountdowns].sort(compareByDate);
}

/**
 * Returns the `countdowns` of the first date from `today` on. A goal and a test with the same
 * label are one exam, and are listed once.
 */
export function listNearestCountdowns(
  countdowns: readonly Countdown[],
  today: LocalDate,
): Countdown[] {
  const nearestDate = countdowns.find(({ date }) => date >= today)?.date;
  const countdownsByLabel = new Map(
    countdowns
      .filter(({ date }) => date === nearestDate)
      .map(countdown => [normalizeText(countdown.label), countdown]),
  );
  return [...countdownsByLabel.values()];
}
