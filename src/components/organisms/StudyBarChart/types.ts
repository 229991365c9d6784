import type { SubjectMinutes } from '../../../domain/records/studyTotals';

export interface StudyBar {
  /** Unique in its chart. */
  key: string;
  /** The full name of the bar's period, such as `Fri, Jan 8`. */
  title: string;
  /** The text under the bar. A dense chart shows it for some bars only. */
  axisLabel: string;
  /** Emphasises the axis label of the period that contains today. */
  isCurrent?: boolean;
  totalMinutes: number;
  /** From bottom to top. Without them, the bar has a single colour. */
  segments?: readonly SubjectMinutes[];
}
