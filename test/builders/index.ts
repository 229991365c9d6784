import { EMPTY_APP_DATA } from '../../src/domain/appData';
import { createId } from '../../src/domain/collections/entity';
import { groupByMonth } from '../../src/domain/collections/monthlyLists';
import { createSubjectInputSchema } from '../../src/domain/subjects/subjectForm';
import { en } from '../../src/i18n/en';

/** A Friday. `renderApp` starts its clock at noon on this date. */
export const TODAY = '2027-01-08';
export const YESTERDAY = '2027-01-07';

export function buildSubject(overrides = {}) {
  return { id: 'math', name: 'Math', color: '#3B7BF0', order: 0, archived: false, ...overrides };
}

export const MATH = buildSubject();
export const ENGLISH = buildSubject({ id: 'english', name: 'English', color: '#E5484D', order: 1 });

export function buildStudyRecord(overrides = {}) {
  return {
    id: createId(),
    subjectId: MATH.id,
    date: TODAY,
    startAt: null,
    minutes: 30,
    bookId: null,
    bookPassId: null,
    progressEntries: [],
    note: '',
    planId: null,
    source: 'manual',
    ...overrides,
  };
}

/** Returns monthly lists with one record for each element of `overridesList`. */
export function buildRecordLists(overridesList) {
  return groupByMonth(overridesList.map(overrides => buildStudyRecord(overrides)));
}

/** Takes `records` and `plans` as flat arrays, and `settings` as overrides of the defaults. */
export function buildAppData({ records = [], plans = [], settings = {}, ...otherFields } = {}) {
  return {
    ...EMPTY_APP_DATA,
    ...otherFields,
    records: groupByMonth(records),
    plans: groupByMonth(plans),
    settings: { ...EMPTY_APP_DATA.settings, ...settings },
  };
}

export const SUBJECT_INPUT_SCHEMA = createSubjectInputSchema([MATH, ENGLISH], en.subjects.errors);
