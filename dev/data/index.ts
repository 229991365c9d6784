import { EMPTY_APP_DATA, type AppData } from '../../src/domain/appData';
import { getTrailingRange } from '../../src/domain/dates/dateRange';
import type { LocalDate } from '../../src/domain/dates/localDate';
import { addBooks } from './books';
import { DATA_SETS, type DataSetName } from './dataSets';
import { addGoals } from './goals';
import { addPlans } from './plans';
import { createRandom } from './random';
import { addRecords, addSubjects } from './records';
import { addScores } from './scores';

const GENERATORS = [addSubjects, addRecords, addGoals, addBooks, addPlans, addScores];

/** Generates a data set that ends on `today`. The same arguments give the same data. */
export function generateDataSet(name: DataSetName, today: LocalDate, seed = 1): AppData {
  const range = getTrailingRange(today, DATA_SETS[name].dayCount);
  const context = { name, today, range, random: createRandom(seed) };
  return GENERATORS.reduce((data, addEntities) => addEntities(data, context), EMPTY_APP_DATA);
}
