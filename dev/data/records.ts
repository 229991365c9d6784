import type { AppData } from '../../src/domain/appData';
import { groupByMonth } from '../../src/domain/collections/monthlyLists';
import { listDates } from '../../src/domain/dates/dateRange';
import { countDaysBetween, type LocalDate } from '../../src/domain/dates/localDate';
import type { StudyRecord } from '../../src/domain/records/studyRecord';
import { createSubject, type Subject } from '../../src/domain/subjects/subject';
import { DATA_SETS, type GeneratorContext } from './dataSets';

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
const START_HOURS = [6, 7, 9, 10, 13, 15, 16, 17, 19, 20, 21, 22];
const SAMPLE_STREAK_DAY_COUNT = 12;

/** The sample has occasional days off before its current streak; the benchmark sets have none. */
function listStudyDates({ name, range, today, random }: GeneratorContext): LocalDate[] {
  return listDates(range).filter(
    date =>
      name !== 'sample' ||
      countDaysBetween(date, today) < SAMPLE_STREAK_DAY_COUNT ||
      random.nextBoolean(0.88),
  );
}

function generateDayRecords(
  date: LocalDate,
  recordCount: number,
  { random }: GeneratorContext,
): StudyRecord[] {
  const hours = new Set<number>();
  while (hours.size < recordCount) {
    // The larger of two indexes favours the evening.
    const hourIndex = Math.max(
      random.nextInt(0, START_HOURS.length - 1),
      random.nextInt(0, START_HOURS.length - 2),
    );
    hours.add(START_HOURS[hourIndex] as number);
  }
  return START_HOURS.filter(hour => hours.has(hour)).map(hour => {
    const profile = random.pickItem(WEIGHTED_PROFILES);
    return {
      id: random.nextId(),
      subjectId: profile.id,
      date,
      startAt: random.nextBoolean(0.9) ? `${date}T${String(hour).padStart(2, '0')}:00` : null,
      minutes: random.pickItem([20, 25, 30, 40, 45, 50, 50, 55, 60, 60]),
      bookId: null,
      bookPassId: null,
      unitsDone: null,
      note: random.nextBoolean(0.4) ? random.pickItem(profile.notes) : '',
      planId: null,
      source: random.nextBoolean(0.5) ? 'timer' : 'manual',
    };
  });
}

export function addSubjects(data: AppData): AppData {
  const subjects: Subject[] = [];
  for (const { id, name } of SUBJECT_PROFILES) {
    subjects.push({ ...createSubject(subjects, name), id });
  }
  return { ...data, subjects };
}

export function addRecords(data: AppData, context: GeneratorContext): AppData {
  const dates = listStudyDates(context);
  const countRecordsBefore = (dateIndex: number) =>
    Math.round((dateIndex * DATA_SETS[context.name].recordCount) / dates.length);
  const records = dates.flatMap((date, index) =>
    generateDayRecords(date, countRecordsBefore(index + 1) - countRecordsBefore(index), context),
  );
  return { ...data, records: groupByMonth(records) };
}
