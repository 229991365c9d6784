import { listAllItems } from '../../src/domain/collections/monthlyLists';
import { TODAY } from '../../test/builders';
import { generateDataSet } from '.';

it.each([
  ['small', 2000],
  ['large', 20_000],
])('generates the %s data set with %i records', (name, expectedCount) => {
  expect(listAllItems(generateDataSet(name, TODAY).records)).toHaveLength(expectedCount);
});
