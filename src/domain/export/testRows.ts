import type { AppData } from '../appData';
import { hasScore } from '../scores/score';
import { calculatePercentage, roundPercentage } from '../scores/scoreMath';
import { listTestSheets } from '../scores/testHistory';
import type { CsvLabels } from './csvRows';

/** Returns one row for each result of each test, oldest first. */
export function listTestResultRows(data: AppData, labels: CsvLabels) {
  return listTestSheets(data).flatMap(test =>
    test.results.map(result => ({
      date: { date: test.date },
      test: test.name,
      type: labels.testTypes[test.type],
      examYear: test.examYear,
      subject: labels.getSubject(result.subjectId).name,
      score: result.score,
      maxScore: result.maxScore,
      percentage: hasScore(result) ? roundPercentage(calculatePercentage(result)) : null,
      targetScore: result.targetScore,
      deviation: result.deviation,
      rank: result.rank,
      classAverage: result.classAverage,
      targetDeviation: result.targetDeviation,
      overallDeviation: test.deviation,
      overallRank: test.rank,
      passMark: test.passMark,
      note: test.note,
    })),
  );
}
