import type { AppData } from '../../src/domain/appData';
import { findById } from '../../src/domain/collections/entity';
import { groupByMonth } from '../../src/domain/collections/monthlyLists';
import { countDaysBetween } from '../../src/domain/dates/localDate';
import type { StudyRecord } from '../../src/domain/records/studyRecord';
import { createSubject, type Subject } from '../../src/domain/subjects/subject';
import type { GeneratorContext } from './dataSets';
import { generateSessions, type Session } from './sessions';

const SUBJECT_PROFILES = [
  {
    id: 'math',
    name: 'Math',
    weight: 5,
    notes: ['Substitution, problems 12–20', 'Reviewed mistakes', 'Vectors in space'],
  },
  {
    id: 'english',
    name: 'English',
    weight: 4,
    notes: ['Long passage, timed', 'Listening practice', 'Relative clauses'],
  },
  {
    id: 'physics',
    name: 'Physics',
    weight: 3,
    notes: ['Circular motion', 'Conservation of momentum'],
  },
  {
    id: 'history',
    name: 'History',
    weight: 2,
    notes: ['Industrial Revolution', 'Timeline review'],
  },
  {
    id: 'chemistry',
    name: 'Chemistry',
    weight: 1,
    notes: ['Redox equations', 'Molar calculations'],
  },
];
const WEIGHTED_PROFILES = SUBJECT_PROFILES.flatMap(profile =>
  Array.from({ length: profile.weight }, () => profile),
);
/** The last profile has no record in this many final days, so that Analysis names it. */
const IDLE_DAY_COUNT = 9;
const RECENT_PROFILES = WEIGHTED_PROFILES.filter(profile => profile !== SUBJECT_PROFILES.at(-1));

function generateRecord(
  { date, startTime, minutes, subjectId }: Session,
  { today, random }: GeneratorContext,
): StudyRecord {
  const isRecent = countDaysBetween(date, today) < IDLE_DAY_COUNT;
  const profile =
    findById(SUBJECT_PROFILES, subjectId) ??
    random.pickItem(isRecent ? RECENT_PROFILES : WEIGHTED_PROFILES);
  return {
    id: random.nextId(),
    subjectId: profile.id,
    date,
    startAt: date === today || random.nextBoolean(0.92) ? `${date}T${startTime}` : null,
    minutes,
    bookId: null,
    bookPassId: null,
    progressEntries: [],
    note: random.nextBoolean(0.4) ? random.pickItem(profile.notes) : '',
    planId: null,
    source: random.nextBoolean(0.5) ? 'timer' : 'manual',
  };
}

export function addSubjects(data: AppData): AppData {
  const subjects: Subject[] = [];
  for (const { id, name } of SUBJECT_PROFILES) {
    subjects.push({ ...createSubject(subjects, name), id });
  }
  return { ...data, subjects };
}

export function addRecords(data: AppData, context: GeneratorContext): AppData {
  const records = generateSessions(context).map(session => generateRecord(session, context));
  return { ...data, records: groupByMonth(records) };
}
