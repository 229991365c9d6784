import { getHour, getMinute, getTime, type LocalTime } from '../dates/localTime';
import { MINUTES_PER_HOUR, MINUTES_PER_DAY } from '../dates/timeUnits';
import type { StudyRecord } from '../records/studyRecord';
import type { Plan } from './plan';

/** A span within one study date. */
export interface TimelineBlock {
  subjectId: string;
  offsetMinutes: number;
  minutes: number;
  /** True if the item continues past the end of the study date, where `minutes` stops. */
  isTruncated: boolean;
}

/** Returns the minutes from the start of the study date to `time`. */
export function getDayOffsetMinutes(time: LocalTime, dayStartHour: number): number {
  const minutes = (getHour(time) - dayStartHour) * MINUTES_PER_HOUR + getMinute(time);
  return (minutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns a block for each of `items` that has a start time, truncated at the end of the study date. */
export function listTimelineBlocks(
  items: readonly (Plan | StudyRecord)[],
  dayStartHour: number,
): TimelineBlock[] {
  return items.flatMap(item => {
    const [startTime, totalMinutes] =
      'plannedMinutes' in item
        ? [item.startTime, item.plannedMinutes]
        : [item.startAt && getTime(item.startAt), item.minutes];
    if (startTime === null) {
      return [];
    }
    const offsetMinutes = getDayOffsetMinutes(startTime, dayStartHour);
    const minutes = Math.min(totalMinutes, MINUTES_PER_DAY - offsetMinutes);
    return {
      subjectId: item.subjectId,
      offsetMinutes,
      minutes,
      isTruncated: minutes < totalMinutes,
    };
  });
}
