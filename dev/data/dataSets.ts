import type { DateRange } from '../../src/domain/dates/dateRange';
import type { LocalDate } from '../../src/domain/dates/localDate';
import type { Random } from './random';

/** `sample` is realistic. `small` and `large` are for benchmarks, and have equal daily density. */
export const DATA_SETS = {
  sample: { dayCount: 182, recordCount: 600 },
  small: { dayCount: 182, recordCount: 2000 },
  large: { dayCount: 1820, recordCount: 20_000 },
} as const;

export type DataSetName = keyof typeof DATA_SETS;

export interface GeneratorContext {
  name: DataSetName;
  today: LocalDate;
  /** The dates that the data set covers, ending on `today`. */
  range: DateRange;
  random: Random;
}

export function isDataSetName(name: string | null): name is DataSetName {
  return name !== null && Object.hasOwn(DATA_SETS, name);
}
