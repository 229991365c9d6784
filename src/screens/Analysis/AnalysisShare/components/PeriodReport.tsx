import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { DurationFigure } from '../../../../components/atoms/DurationFigure';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { BarPlot } from '../../../../components/charts/BarPlot';
import { listSubjectShares, summarizePeriod } from '../../../../domain/analysis/periodTotals';
import type { AnalysisScope } from '../../../../domain/analysis/scope';
import { useBookTotals } from '../../../../hooks/useBookTotals';
import { usePeriodFormatters } from '../../../../hooks/usePeriodFormatters';
import { useStudyBars } from '../../../../hooks/useStudyBars';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { formatDetails } from '../../../../i18n/formatters';
import { ThemeContext } from '../../../../theme';
import { ReportList } from './ReportList';

/** The content of the shared image. It has the same colours in both appearances, and no notes. */
export function PeriodReport({ scope }: { scope: AnalysisScope }) {
  const { t, formatDuration } = useLocale();
  const { formatUnits } = useBookFormatters();
  const { formatTitle, formatChange } = usePeriodFormatters(scope);
  const getSubject = useSubjectLookup();
  const bars = useStudyBars(scope).map(bar => ({ ...bar, goalMinutes: 0 }));
  const { totalMinutes, changeMinutes, studyDayCount, dayCount } = summarizePeriod(scope);
  const subjectRows = listSubjectShares(scope.records, scope.countedRange).map(
    ({ subjectId, minutes }) => {
      const { name, color } = getSubject(subjectId);
      return { key: subjectId, label: name, color, minutes, value: formatDuration(minutes) };
    },
  );
  const bookRows = useBookTotals(scope).map(({ book, minutes, units }) => ({
    key: book.id,
    label: book.title,
    minutes,
    value: units > 0 ? formatUnits(units, book.unitLabel) : formatDuration(minutes),
  }));

  return (
    <Stack gap="md">
      <ThemeContext value="navy">
        <Stack>
          <Row align="flex-start">
            <Caption fill>
              {formatDetails([
                formatTitle({ includesYear: true }),
                scope.subjectId && getSubject(scope.subjectId).name,
              ])}
            </Caption>
            <Text preset="captionStrong" color="accent">
              {t('analysis.share.appName')}
            </Text>
          </Row>
          <DurationFigure minutes={totalMinutes} />
          <Caption>
            {formatDetails([
              t('analysis.share.studyDays', { studyDayCount, count: dayCount }),
              changeMinutes !== null && t('analysis.share.change', formatChange(changeMinutes)),
            ])}
          </Caption>
        </Stack>
      </ThemeContext>
      <ThemeContext value="light">
        <Card>
          <BarPlot bars={bars} height={100} />
          <ReportList
            rows={subjectRows}
            formatRest={count => t('analysis.share.otherSubjects', { restCount: count })}
          />
          <ReportList
            rows={bookRows}
            formatRest={count => t('analysis.share.otherBooks', { restCount: count })}
          />
        </Card>
      </ThemeContext>
    </Stack>
  );
}
