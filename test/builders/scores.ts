import { createId } from '../../src/domain/collections/entity';
import { addDays } from '../../src/domain/dates/localDate';
import { listTestSheets } from '../../src/domain/scores/testHistory';
import { ENGLISH, MATH, TODAY } from '.';

export function buildTest(overrides = {}) {
  return {
    id: 'test',
    name: 'January mock',
    type: 'mock',
    date: TODAY,
    examYear: null,
    passMark: null,
    deviation: null,
    rank: null,
    note: '',
    ...overrides,
  };
}

export function buildTestResult(overrides = {}) {
  return {
    id: createId(),
    testId: 'test',
    subjectId: MATH.id,
    score: 130,
    maxScore: 200,
    targetScore: null,
    classAverage: null,
    deviation: null,
    targetDeviation: null,
    rank: null,
    ...overrides,
  };
}

/**
 * Returns `tests` and `testResults` with one Math result per element of `resultOverridesList`. The
 * tests are named `Mock 1`, `Mock 2`, …, and have consecutive dates that end on `TODAY`.
 */
export function buildTestSeries(resultOverridesList) {
  const tests = resultOverridesList.map((_, index) =>
    buildTest({
      id: `mock-${index + 1}`,
      name: `Mock ${index + 1}`,
      date: addDays(TODAY, index + 1 - resultOverridesList.length),
    }),
  );
  const testResults = resultOverridesList.map((overrides, index) =>
    buildTestResult({ testId: tests[index].id, ...overrides }),
  );
  return { tests, testResults };
}

/**
 * Returns `subjects`, `tests` and `testResults`. Each element of `overridesList` holds the fields of
 * the test whose id is its index, and `results`, which defaults to one Math result.
 */
export function buildScoreData(overridesList) {
  const sheets = overridesList.map(({ results = [{}], ...fields }, index) => {
    const test = buildTest({ id: String(index), ...fields });
    return {
      test,
      results: results.map(result => buildTestResult({ testId: test.id, ...result })),
    };
  });
  return {
    subjects: [MATH, ENGLISH],
    tests: sheets.map(sheet => sheet.test),
    testResults: sheets.flatMap(sheet => sheet.results),
  };
}

export function buildTestSheets(overridesList) {
  return listTestSheets(buildScoreData(overridesList));
}

/** Returns an element for `buildScoreData`: a past paper with one Math `score` out of 800. */
export function buildPastPaper({ score = 480, ...overrides } = {}) {
  const results = [{ score, maxScore: 800 }];
  return { name: 'North Tech', type: 'pastPaper', examYear: 2024, results, ...overrides };
}
