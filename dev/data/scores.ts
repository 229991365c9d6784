import type { AppData } from '../../src/domain/appData';
import { addDays, countDaysBetween } from '../../src/domain/dates/localDate';
import type { Test, TestResult } from '../../src/domain/scores/score';
import { DATA_SETS, type GeneratorContext } from './dataSets';

interface TestProfile extends Pick<Test, 'name' | 'type'> {
  daysAgo: number;
  examYear?: number;
}

const SAMPLE_TESTS: TestProfile[] = [
  { name: 'Term 1 finals', type: 'regular', daysAgo: 178 },
  { name: 'National mock 1', type: 'mock', daysAgo: 166 },
  { name: 'Summer mock', type: 'mock', daysAgo: 131 },
  { name: 'National mock 2', type: 'mock', daysAgo: 96 },
  { name: 'Term 2 midterms', type: 'regular', daysAgo: 84 },
  { name: 'Common Test', type: 'pastPaper', daysAgo: 62, examYear: 2024 },
  { name: 'University open mock', type: 'mock', daysAgo: 54 },
  { name: 'Term 2 finals', type: 'regular', daysAgo: 35 },
  { name: 'Common Test', type: 'pastPaper', daysAgo: 27, examYear: 2025 },
  { name: 'National mock 3', type: 'mock', daysAgo: 19 },
  { name: 'Common Test', type: 'pastPaper', daysAgo: 5, examYear: 2024 },
];
const BENCHMARK_TEST_COUNTS = { small: 30, large: 300 };

/** A subject's percentage starts near `start` and changes by `gain` over the data set's range. */
const SUBJECT_PROFILES = [
  { subjectId: 'math', examMaxScore: 200, start: 52, gain: 24, target: 70 },
  { subjectId: 'english', examMaxScore: 200, start: 68, gain: 12, target: 80 },
  { subjectId: 'physics', examMaxScore: 100, start: 46, gain: 18, target: 65 },
  { subjectId: 'history', examMaxScore: 100, start: 74, gain: 8, target: 75 },
  { subjectId: 'chemistry', examMaxScore: 100, start: 62, gain: -4, target: 60 },
];
const REGULAR_MAX_SCORE = 100;
const STUDENT_COUNT = 240;

function listTestProfiles({ name, random }: GeneratorContext): TestProfile[] {
  if (name === 'sample') {
    return SAMPLE_TESTS;
  }
  const testCount = BENCHMARK_TEST_COUNTS[name];
  return Array.from({ length: testCount }, (_, index) => ({
    ...random.pickItem(SAMPLE_TESTS),
    daysAgo: Math.floor(((testCount - 1 - index) * DATA_SETS[name].dayCount) / testCount),
  }));
}

function generateResults(test: Test, { name, range, random }: GeneratorContext): TestResult[] {
  const elapsedRatio = countDaysBetween(range.startDate, test.date) / DATA_SETS[name].dayCount;
  const isRegular = test.type === 'regular';

  return SUBJECT_PROFILES.map(({ subjectId, examMaxScore, start, gain, target }) => {
    const maxScore = isRegular ? REGULAR_MAX_SCORE : examMaxScore;
    const percentage = start + gain * elapsedRatio + random.nextInt(-5, 5);
    const rank = Math.ceil(STUDENT_COUNT * (1 - percentage / 100));
    return {
      id: random.nextId(),
      testId: test.id,
      subjectId,
      score: Math.round((percentage * maxScore) / 100),
      maxScore,
      targetScore: (target * maxScore) / 100,
      classAverage: null,
      targetDeviation: null,
      deviation: test.type === 'mock' ? Math.round(280 + percentage * 4) / 10 : null,
      rank: isRegular ? `${rank}/${STUDENT_COUNT}` : null,
    };
  });
}

export function addScores(data: AppData, context: GeneratorContext): AppData {
  const tests = listTestProfiles(context).map(({ name, type, daysAgo, examYear = null }) => ({
    id: context.random.nextId(),
    name,
    type,
    date: addDays(context.today, -daysAgo),
    examYear,
    passMark: null,
    deviation: null,
    rank: null,
    note: '',
  }));
  return { ...data, tests, testResults: tests.flatMap(test => generateResults(test, context)) };
}
