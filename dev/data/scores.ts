import type { AppData } from '../../src/domain/appData';
import { sumBy } from '../../src/domain/collections/aggregate';
import { addDays, countDaysBetween } from '../../src/domain/dates/localDate';
import type { Test, TestResult } from '../../src/domain/scores/score';
import { calculatePercentage } from '../../src/domain/scores/scoreMath';
import { DATA_SETS, type GeneratorContext } from './dataSets';

interface TestProfile extends Pick<Test, 'name' | 'type'> {
  /** Negative for an upcoming test. */
  daysAgo: number;
  examYear?: number;
  passMark?: number;
  note?: string;
}

const SAMPLE_TESTS: TestProfile[] = [
  { name: 'Term 1 finals', type: 'regular', daysAgo: 178 },
  { name: 'National mock 1', type: 'mock', daysAgo: 166 },
  { name: 'Summer mock', type: 'mock', daysAgo: 131 },
  { name: 'National mock 2', type: 'mock', daysAgo: 96 },
  { name: 'Term 2 midterms', type: 'regular', daysAgo: 84 },
  { name: 'Common Test', type: 'pastPaper', daysAgo: 62, examYear: 2024 },
  { name: 'University open mock', type: 'mock', daysAgo: 54 },
  { name: 'Term 2 finals', type: 'regular', daysAgo: 35, note: 'Review the vector proofs.' },
  { name: 'Common Test', type: 'pastPaper', daysAgo: 27, examYear: 2025 },
  {
    name: 'National mock 3',
    type: 'mock',
    daysAgo: 19,
    note: 'North Tech: grade C. Ran out of time in Physics.',
  },
  { name: 'Common Test', type: 'pastPaper', daysAgo: 5, examYear: 2024 },
];
const UPCOMING_TEST: TestProfile = { name: 'Year-end exams', type: 'regular', daysAgo: -14 };
const SCHOOL_PAPERS: TestProfile[] = [
  { examYear: 2023, passMark: 480, daysAgo: 90 },
  { examYear: 2024, passMark: 495, daysAgo: 76 },
  { examYear: 2023, passMark: 480, daysAgo: 41 },
  { examYear: 2025, passMark: 520, daysAgo: 33 },
  { examYear: 2024, passMark: 495, daysAgo: 12 },
  { examYear: 2023, passMark: 480, daysAgo: 2 },
].map(paper => ({ name: 'North Tech, Engineering', type: 'pastPaper', ...paper }));
const BENCHMARK_TEST_COUNTS = { small: 30, large: 300 };
const BENCHMARK_EXAM_YEAR_COUNT = 10;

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
const CANDIDATE_COUNT = 38_000;

const toDeviation = (percentage: number) => Math.round(280 + percentage * 4) / 10;

function formatRank(percentage: number, studentCount: number): string {
  return `${Math.ceil(studentCount * (1 - percentage / 100))}/${studentCount}`;
}

function listTestProfiles({ name, random }: GeneratorContext): TestProfile[] {
  if (name === 'sample') {
    return [...SAMPLE_TESTS, ...SCHOOL_PAPERS, UPCOMING_TEST];
  }
  const testCount = BENCHMARK_TEST_COUNTS[name];
  return Array.from({ length: testCount }, (_, index) => {
    const profile = random.pickItem(SAMPLE_TESTS);
    return {
      ...profile,
      examYear: profile.examYear && profile.examYear - (index % BENCHMARK_EXAM_YEAR_COUNT),
      daysAgo: Math.floor(((testCount - 1 - index) * DATA_SETS[name].dayCount) / testCount),
    };
  });
}

function generateResults(
  test: Test,
  { name, today, range, random }: GeneratorContext,
): TestResult[] {
  const elapsedRatio = countDaysBetween(range.startDate, test.date) / DATA_SETS[name].dayCount;
  const isRegular = test.type === 'regular';
  const isMock = test.type === 'mock';
  const isTaken = test.date <= today;

  return SUBJECT_PROFILES.map(({ subjectId, examMaxScore, start, gain, target }) => {
    const maxScore = isRegular ? REGULAR_MAX_SCORE : examMaxScore;
    const percentage = start + gain * elapsedRatio + random.nextInt(-5, 5);
    return {
      id: random.nextId(),
      testId: test.id,
      subjectId,
      score: isTaken ? Math.round((percentage * maxScore) / 100) : null,
      maxScore,
      targetScore: (target * maxScore) / 100,
      classAverage: isRegular && isTaken ? random.nextInt(550, 680) / 10 : null,
      targetDeviation: isMock ? toDeviation(target) : null,
      deviation: isMock ? toDeviation(percentage) : null,
      rank: isRegular && isTaken ? formatRank(percentage, STUDENT_COUNT) : null,
    };
  });
}

function addOverallValues(test: Test, results: readonly TestResult[]): Test {
  const percentage = calculatePercentage({
    score: sumBy(results, result => result.score ?? 0),
    maxScore: sumBy(results, result => result.maxScore),
  });
  return {
    ...test,
    deviation: toDeviation(percentage),
    rank: formatRank(percentage, CANDIDATE_COUNT),
  };
}

export function addScores(data: AppData, context: GeneratorContext): AppData {
  const sheets = listTestProfiles(context).map(({ daysAgo, examYear = null, ...profile }) => {
    const test = {
      id: context.random.nextId(),
      date: addDays(context.today, -daysAgo),
      examYear,
      passMark: null,
      deviation: null,
      rank: null,
      note: '',
      ...profile,
    };
    const results = generateResults(test, context);
    return { test: test.type === 'mock' ? addOverallValues(test, results) : test, results };
  });
  return {
    ...data,
    tests: sheets.map(sheet => sheet.test),
    testResults: sheets.flatMap(sheet => sheet.results),
  };
}
