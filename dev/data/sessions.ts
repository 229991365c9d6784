// Generates the dates, start times and lengths of a data set's records.
import { sumBy } from '../../src/domain/collections/aggregate';
import { listDates } from '../../src/domain/dates/dateRange';
import { countDaysBetween, getWeekday, type LocalDate } from '../../src/domain/dates/localDate';
import type { LocalTime } from '../../src/domain/dates/localTime';
import { DATA_SETS, type GeneratorContext } from './dataSets';
import type { Random } from './random';

export interface Session {
  date: LocalDate;
  startTime: LocalTime;
  minutes: number;
  /** If omitted, the subject is random. */
  subjectId?: string;
}

// Most likely first. Start times are at least 80 minutes apart, so sessions never overlap.
const SCHOOL_DAY_START_TIMES =
  '19:40 21:00 16:40 06:40 22:20 18:00 12:30 15:20 05:20 14:00 08:00 11:00'.split(' ');
const WEEKEND_START_TIMES =
  '10:20 14:00 15:30 20:00 09:00 17:00 21:30 12:30 07:30 18:30 22:50 06:00'.split(' ');
const SESSION_MINUTES = [20, 25, 30, 40, 45, 50, 50, 60, 60, 70, 75, 80];

/** From Sunday to Saturday. */
const WEEKDAY_WEIGHTS = [1.3, 0.9, 1, 0.65, 1, 0.75, 1.55];
const EXAM_INTERVAL_DAY_COUNT = 56;
const REVISION_DAY_COUNT = 10;
const STREAK_DAY_COUNT = 12;
const TODAY_SESSIONS = [
  { startTime: '07:00', minutes: 30, subjectId: 'english' },
  { startTime: '12:40', minutes: 25, subjectId: 'physics' },
  { startTime: '16:10', minutes: 80, subjectId: 'math' },
];

/** Returns the relative amount of study on `date`. It rises over the months and before exams. */
function getSampleWeight(date: LocalDate, { today, random }: GeneratorContext): number {
  const ageDayCount = countDaysBetween(date, today);
  if (
    ageDayCount === STREAK_DAY_COUNT ||
    (ageDayCount > STREAK_DAY_COUNT && random.nextBoolean(0.1))
  ) {
    return 0;
  }
  // Today is halfway through a revision period.
  const isRevising =
    (ageDayCount + REVISION_DAY_COUNT / 2) % EXAM_INTERVAL_DAY_COUNT < REVISION_DAY_COUNT;
  const trend = 1.2 - (0.4 * ageDayCount) / DATA_SETS.sample.dayCount;
  const noise = random.nextInt(60, 140) / 100;
  return (WEEKDAY_WEIGHTS[getWeekday(date)] ?? 1) * (isRevising ? 1.4 : 1) * trend * noise;
}

function generateDaySessions(date: LocalDate, sessionCount: number, random: Random): Session[] {
  const isWeekend = [0, 6].includes(getWeekday(date));
  return (isWeekend ? WEEKEND_START_TIMES : SCHOOL_DAY_START_TIMES)
    .map((startTime, index) => ({ startTime, rank: index + random.nextInt(0, 5) }))
    .sort((first, second) => first.rank - second.rank)
    .slice(0, sessionCount)
    .map(({ startTime }) => startTime)
    .sort()
    .map(startTime => ({ date, startTime, minutes: random.pickItem(SESSION_MINUTES) }));
}

/** Distributes `sessionCount` sessions over `dates` in proportion to `getWeight`. */
function distributeSessions(
  dates: LocalDate[],
  sessionCount: number,
  getWeight: (date: LocalDate) => number,
  random: Random,
): Session[] {
  const days = dates.map(date => ({ date, weight: getWeight(date) }));
  const totalWeight = sumBy(days, day => day.weight);
  const sessions: Session[] = [];
  let cumulativeWeight = 0;
  for (const { date, weight } of days) {
    cumulativeWeight += weight;
    const cumulativeCount = Math.round((sessionCount * cumulativeWeight) / totalWeight);
    sessions.push(...generateDaySessions(date, cumulativeCount - sessions.length, random));
  }
  return sessions;
}

export function generateSessions(context: GeneratorContext): Session[] {
  const { name, range, today, random } = context;
  const { recordCount } = DATA_SETS[name];
  const dates = listDates(range);
  if (name !== 'sample') {
    return distributeSessions(dates, recordCount, () => 1, random);
  }
  return [
    ...distributeSessions(
      dates.slice(0, -1),
      recordCount - TODAY_SESSIONS.length,
      date => getSampleWeight(date, context),
      random,
    ),
    ...TODAY_SESSIONS.map(session => ({ ...session, date: today })),
  ];
}
