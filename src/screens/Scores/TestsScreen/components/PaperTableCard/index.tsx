import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../../../components/atoms/Card';
import { Touchable } from '../../../../../components/atoms/Touchable';
import { WidthMeasurer } from '../../../../../components/atoms/WidthMeasurer';
import { summarizePaperTable, type PaperTable } from '../../../../../domain/scores/pastPapers';
import type { Test } from '../../../../../domain/scores/score';
import { useLocale } from '../../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../../i18n/formatters';
import { TestCardHeader } from '../TestCardHeader';
import { PaperGrid } from './PaperGrid';

function useTableSummary(table: PaperTable): string {
  const { t } = useLocale();
  const { attemptCount, gradedCount, passedCount, passMarks, maxScore } =
    summarizePaperTable(table);

  if (passMarks.length === 0) {
    return formatDetails([
      maxScore !== undefined && t('scores.papers.maxScore', { maxScore }),
      t('scores.papers.count', { count: attemptCount }),
    ]);
  }
  const [lowest, highest] = [Math.min(...passMarks), Math.max(...passMarks)];
  const passMark = lowest === highest ? lowest : `${lowest}–${highest}`;
  return formatDetails([
    maxScore === undefined
      ? t('scores.papers.passMark', { passMark })
      : t('scores.papers.passMarkOfMax', { passMark, maxScore }),
    gradedCount > 0 && t('scores.papers.passedCount', { passedCount, gradedCount }),
  ]);
}

interface PaperTableCardProps {
  table: PaperTable;
  savedTest?: Test;
}

/** The past papers of one name. The header opens the trend of their totals. */
export function PaperTableCard({ table, savedTest }: PaperTableCardProps) {
  const { t, formatLabel } = useLocale();
  const navigation = useNavigation();
  const summary = useTableSummary(table);

  return (
    <Card gap="sm">
      <Touchable
        aria-label={formatLabel([t('scores.papers.trend', { name: table.name }), summary])}
        onPress={() =>
          navigation.navigate('SubjectTrend', {
            subjectId: null,
            testType: 'pastPaper',
            testName: table.name,
          })
        }
      >
        <TestCardHeader title={table.name} detail={summary} />
      </Touchable>
      <WidthMeasurer>
        {width => <PaperGrid table={table} savedTest={savedTest} width={width} />}
      </WidthMeasurer>
    </Card>
  );
}
