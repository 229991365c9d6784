import type { TestType } from './score';

/** In display order. */
export const RESULT_FIELDS = [
  'score',
  'maxScore',
  'targetScore',
  'classAverage',
  'deviation',
  'targetDeviation',
  'rank',
] as const;

export type ResultField = (typeof RESULT_FIELDS)[number];

/** The fields that are known before a test is taken. A new test copies them from earlier ones. */
export const TEMPLATE_FIELDS: readonly ResultField[] = [
  'maxScore',
  'targetScore',
  'targetDeviation',
];

const FIELDS_BY_TYPE: Record<TestType, readonly ResultField[]> = {
  regular: ['score', 'maxScore', 'targetScore', 'classAverage', 'deviation', 'rank'],
  mock: RESULT_FIELDS,
  pastPaper: ['score', 'maxScore', 'targetScore'],
};

/**
 * Returns the fields that apply to a test of `type`, and any other that has text in `values`. A
 * future test with no result has only the template fields.
 */
export function listVisibleFields(
  type: TestType,
  isFutureTest: boolean,
  values: Partial<Record<ResultField, string>>,
): ResultField[] {
  const filledFields = RESULT_FIELDS.filter(field => values[field]);
  const isTemplateField = (field: ResultField) => TEMPLATE_FIELDS.includes(field);
  const applicableFields =
    isFutureTest && filledFields.every(isTemplateField)
      ? FIELDS_BY_TYPE[type].filter(isTemplateField)
      : FIELDS_BY_TYPE[type];
  return RESULT_FIELDS.filter(field => [...applicableFields, ...filledFields].includes(field));
}
