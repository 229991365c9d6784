import type { SubjectMinutes } from '../../../domain/records/studyTotals';

export interface StudyBar {
  /** Unique in its chart. */
  key: string;
  /** The full name of the bar's period, such as `Fri, Jan 8`. */
  title: string;
  /** The text under the bar. Omit it on some bars of a dense chart. */
  axisLabel?: string;
  /** Emphasises the axis label of the period that contains today. */
  isCurrent: boolean;
  totalMinutes: number;
  /** From bottom to top. */
  segments: readonly SubjectMinutes[];
}
