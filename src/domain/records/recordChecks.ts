// Checks of a record against the others. They apply to what a student enters, never to stored data.
import { listItemsInRange, listItemsOnDate, type MonthlyLists } from '../collections/monthlyLists';
import { addDays } from '../dates/localDate';
import type { LocalDateTime } from '../dates/localTime';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../dates/timeUnits';
import { sumRecordMinutes, type StudyRecord } from './studyRecord';

/** Returns how many minutes `record` can have before its date exceeds 24 hours. */
export function countAvailableMinutes(
  records: MonthlyLists<StudyRecord>,
  record: Pick<StudyRecord, 'date'> & { id?: string },
): number {
  const otherRecords = listItemsOnDate(records, record.date).filter(({ id }) => id !== record.id);
  return Math.max(0, MINUTES_PER_DAY - sumRecordMinutes(otherRecords));
}

/** Reads the wall-clock `dateTime` as UTC, which suffices to compare two of them. */
function toEpochMinute(dateTime: LocalDateTime): number {
  return Date.parse(`${dateTime}Z`) / MS_PER_MINUTE;
}

/** Returns another record that shares a minute with `record`, also across midnight. */
export function findOverlappingRecord(
  records: MonthlyLists<StudyRecord>,
  {
    id,
    date,
    startAt,
    minutes,
  }: Pick<StudyRecord, 'id' | 'date' | 'minutes'> & { startAt: LocalDateTime },
): StudyRecord | undefined {
  return listItemsInRange(records, {
    startDate: addDays(date, -1),
    endDate: addDays(date, 1),
  }).find(other => {
    if (other.id === id || other.startAt === null) {
      return false;
    }
    const offsetMinutes = toEpochMinute(other.startAt) - toEpochMinute(startAt);
    return offsetMinutes < minutes && offsetMinutes > -other.minutes;
  });
}
