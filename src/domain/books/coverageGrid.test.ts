import { TODAY, YESTERDAY } from '../../../test/builders';
import { buildBookProgress, buildRangeEntry } from '../../../test/builders/books';
import { buildCoverageGrid } from './coverageGrid';

it('gives each unit of a short pass its number of repeats', () => {
  const progress = buildBookProgress(
    { firstUnit: 88, totalUnits: 5, initialUnits: 1 },
    {
      '2027-01-06': buildRangeEntry(88, 89),
      [YESTERDAY]: buildRangeEntry(88, 88),
      [TODAY]: buildRangeEntry(91, 91),
    },
  );

  expect(buildCoverageGrid(progress).cells.map(cell => cell.studyCount)).toEqual([3, 1, 0, 1, 0]);
});

it('fills a cell as far as it is covered', () => {
  const { cells } = buildCoverageGrid(buildBookProgress({ totalUnits: 1900 }, { [TODAY]: 60 }));

  expect(cells.slice(0, 3).map(cell => cell.coveredRatio)).toEqual([1, 0.2, 0]);
});

it('divides 99,999 units into 50 cells', () => {
  expect(buildCoverageGrid(buildBookProgress({ totalUnits: 99_999 })).cells).toHaveLength(50);
});
