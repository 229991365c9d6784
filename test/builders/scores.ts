import { createId } from '../../src/domain/collections/entity';
import { MATH, TODAY } from '.';

export function buildTest(overrides = {}) {
  return {
    id: 'test',
    name: 'January mock',
    type: 'mock',
    date: TODAY,
    examYear: null,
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
    deviation: null,
    rank: null,
    ...overrides,
  };
}
