import type { AppData } from '../appData';
import { calculatePercentage, roundPercentage } from '../scores/scoreMath';
import { listScoredTests } from '../scores/testHistory';
import type { CsvLabels } from './csvRows';

/** Returns one row for each result of each test, oldest first. */
export function listTestResultRows(data: AppData, labels: CsvLabels) {
  return listScoredTests(data).flatMap(test =>
    test.results.map(result => ({
      date: { date: test.date },
      test: test.name,
      type: labels.testTypes[test.type],
      examYear: test.examYear,
      subject: labels.getSubject(result.subjectId).name,
      score: result.score,
      maxScore: result.maxScore,
      percentage: roundPercentage(calculatePercentage(result)),
      targetScore: result.targetScore,
      deviation: result.deviation,
      rank: result.rank,
    })),
  );
}
