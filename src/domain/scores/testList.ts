// The items of the Tests tab's list.
import type { LocalDate } from '../dates/localDate';
import { listPaperTables, type PaperTable } from './pastPapers';
import { TEST_TYPES, type ScoredResult, type Test, type TestType } from './score';
import { findLastTakenTest } from './studyTime';
import type { TestSheet } from './testHistory';

export type TestListItem = { key: string } & (
  | { kind: 'upcomingTest'; test: TestSheet; previousTest?: Test }
  | { kind: 'trends'; tests: readonly TestSheet[] }
  | { kind: 'heading'; type: TestType; testCount: number }
  | { kind: 'scoredTest'; test: TestSheet; total: ScoredResult }
  | { kind: 'paperTable'; table: PaperTable }
);

function listGroupItems(
  allTests: readonly TestSheet[],
  type: TestType,
  today: LocalDate,
): TestListItem[] {
  const tests = allTests.filter(test => test.type === type);
  const scoredTests = tests.flatMap(test => (test.total ? { test, total: test.total } : []));
  if (scoredTests.length === 0) {
    return [];
  }
  const cards: TestListItem[] =
    type === 'pastPaper'
      ? listPaperTables(tests, today).map(table => ({
          kind: 'paperTable',
          key: `table/${table.name}`,
          table,
        }))
      : scoredTests
          .reverse()
          .map(({ test, total }) => ({ kind: 'scoredTest', key: test.id, test, total }));
  return [
    { kind: 'heading', key: `heading/${type}`, type, testCount: scoredTests.length },
    ...cards,
  ];
}

/**
 * Takes `tests` oldest first. Returns those with no score, earliest first, then the trends, and then
 * the group of each type, newest first.
 */
export function listTestItems(tests: readonly TestSheet[], today: LocalDate): TestListItem[] {
  const upcomingItems = tests
    .filter(test => !test.total)
    .map((test): TestListItem => ({
      kind: 'upcomingTest',
      key: test.id,
      test,
      previousTest: findLastTakenTest(tests, test, today),
    }));
  const groupItems = TEST_TYPES.flatMap(type => listGroupItems(tests, type, today));
  return groupItems.length > 0
    ? [...upcomingItems, { kind: 'trends', key: 'trends', tests }, ...groupItems]
    : upcomingItems;
}

interface TestPosition {
  itemIndex: number;
  /** In a table, the number of rows from its centre down to the test; otherwise 0. */
  rowOffset: number;
}

/** Returns the first position among `items` that shows the test `testId`. */
export function findTestPosition(
  items: readonly TestListItem[],
  testId: string,
): TestPosition | undefined {
  const positions = items.flatMap((item, itemIndex) => {
    if (item.kind !== 'paperTable') {
      return item.key === testId ? { itemIndex, rowOffset: 0 } : [];
    }
    const { rows } = item.table;
    const rowIndex = rows.findIndex(row => row.attempts.some(({ test }) => test.id === testId));
    return rowIndex === -1 ? [] : { itemIndex, rowOffset: rowIndex - (rows.length - 1) / 2 };
  });
  return positions[0];
}
