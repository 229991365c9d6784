import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { WidthMeasurer } from '../../../../components/atoms/WidthMeasurer';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { useToday } from '../../../../context/TodayContext';
import { getPassEndDate, type BookProgress } from '../../../../domain/books/bookProgress';
import {
  findNextRange,
  listCoveredRanges,
  listSkippedRanges,
} from '../../../../domain/books/coverage';
import { buildCoverageGrid } from '../../../../domain/books/coverageGrid';
import { countMissingUnits, findQuotaDay } from '../../../../domain/books/quotaDays';
import { getLatestRule } from '../../../../domain/books/quotaRules';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { CoverageGrid } from './CoverageGrid';

/** Which units of the pass are done, how often, and which were skipped. */
export function CoverageCard({ progress }: { progress: BookProgress }) {
  const { t, formatLabel } = useLocale();
  const { formatRanges, formatUnits } = useBookFormatters();
  const today = useToday();
  const { book, pass, coverage, unitsDone, workedUnits } = progress;
  const { color } = useSubjectLookup()(book.subjectId);
  const { cellSize, cells } = buildCoverageGrid(progress);
  const skippedRanges = listSkippedRanges(coverage);
  const nextUnitCount =
    countMissingUnits(findQuotaDay(progress, today, today)) ||
    (getLatestRule(pass).dailyQuota ?? 1);
  const nextRange = getPassEndDate(progress) ? undefined : findNextRange(coverage, nextUnitCount);
  const reviewUnits = pass.initialUnits + workedUnits - unitsDone;
  const label = formatLabel([
    t('books.coverage.covered', {
      ranges: formatRanges(listCoveredRanges(coverage)) || t('common.none'),
    }),
    reviewUnits > 0 && t('books.coverage.reviewCount', { count: reviewUnits }),
  ]);

  return (
    <Card>
      <CardHeader
        title={t('books.coverage.title')}
        detail={nextRange && t('books.coverage.next', { range: formatRanges([nextRange]) })}
      />
      <Stack gap="sm">
        <WidthMeasurer>
          {width => <CoverageGrid label={label} cells={cells} color={color} width={width} />}
        </WidthMeasurer>
        <Row wrap gap="xs" justify="space-between">
          <Caption preset="axis">
            {t('books.coverage.scale', { units: formatUnits(cellSize, book.unitLabel) })}
          </Caption>
          {cells.some(cell => cell.studyCount > 1) && (
            <Caption preset="axis">{t('books.coverage.repeats')}</Caption>
          )}
        </Row>
        {skippedRanges.length > 0 && (
          <Text preset="captionStrong">
            {t('books.coverage.gaps', { ranges: formatRanges(skippedRanges) })}
          </Text>
        )}
      </Stack>
    </Card>
  );
}
