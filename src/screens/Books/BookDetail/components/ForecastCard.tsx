import { Badge } from '../../../../components/atoms/Badge';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { useToday } from '../../../../context/TodayContext';
import {
  isCurrentPass,
  isInProgress,
  type BookProgress,
} from '../../../../domain/books/bookProgress';
import { calculateForecast, calculateQuotaBalance } from '../../../../domain/books/forecast';
import { countDaysBetween, type LocalDate } from '../../../../domain/dates/localDate';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { CatchUpOffer } from './CatchUpOffer';
import { PaceStats } from './PaceStats';
import { ProgressChart } from './ProgressChart';

/** Shows a shortfall against the quota, else one against the finish-by date, else the lead. */
function PaceBadge({ progress, lateDayCount }: { progress: BookProgress; lateDayCount: number }) {
  const { t } = useLocale();
  const { formatUnits } = useBookFormatters();
  const balance = calculateQuotaBalance(progress, useToday());
  const units = formatUnits(Math.abs(balance ?? 0), progress.book.unitLabel);

  if (balance !== null && balance < 0) {
    return <Badge tone="warning" label={t('books.detail.behind', { units })} />;
  }
  if (lateDayCount > 0) {
    const days = t('common.dayCount', { count: lateDayCount });
    return <Badge tone="warning" label={t('books.detail.late', { days })} />;
  }
  return balance === null ? null : (
    <Badge
      tone="success"
      label={balance > 0 ? t('books.detail.ahead', { units }) : t('books.detail.onTrack')}
    />
  );
}

function FinishByNote({
  finishByDate,
  lateDayCount,
}: {
  finishByDate: LocalDate;
  lateDayCount: number;
}) {
  const { t } = useLocale();
  const { formatShortDate } = useBookFormatters();
  const date = formatShortDate(finishByDate, useToday());
  const days = t('common.dayCount', { count: lateDayCount });

  return lateDayCount > 0 ? (
    <Caption>{t('books.detail.missesFinishBy', { date, days })}</Caption>
  ) : (
    <Caption color="success">{t('books.detail.meetsFinishBy', { date })}</Caption>
  );
}

export function ForecastCard({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const { formatShortDate } = useBookFormatters();
  const today = useToday();
  const { pass, days, finishedAt } = progress;
  const forecast = calculateForecast(progress, today);
  const { finishByDate } = pass;
  const lateDayCount =
    forecast && finishByDate ? countDaysBetween(finishByDate, forecast.finishDate) : 0;

  function formatTitle(): string {
    if (finishedAt) {
      return t('books.detail.finishedOn', {
        date: formatShortDate(finishedAt, today),
      });
    }
    if (forecast) {
      return t('books.detail.finishingAround', {
        date: formatShortDate(forecast.finishDate, today),
      });
    }
    if (isInProgress(progress)) {
      return t('books.detail.noForecast');
    }
    return t(isCurrentPass(progress) ? 'books.statuses.paused' : 'books.detail.unfinished');
  }

  return (
    <Card isRaised>
      {/* Unlike `CardHeader`, this moves a long badge to its own line before it wraps the title. */}
      <Row wrap gap="xs" justify="space-between">
        <Text role="heading" preset="heading">
          {formatTitle()}
        </Text>
        <PaceBadge progress={progress} lateDayCount={lateDayCount} />
      </Row>
      {days.length > 0 ? (
        <ProgressChart progress={progress} />
      ) : (
        <EmptyChart
          reason={t(
            isInProgress(progress) ? 'books.detail.forecastHint' : 'books.detail.noRecords',
          )}
        />
      )}
      {days.length > 0 && isInProgress(progress) && !forecast && (
        <Caption>{t('books.detail.forecastHint')}</Caption>
      )}
      {forecast && finishByDate !== null && (
        <FinishByNote finishByDate={finishByDate} lateDayCount={lateDayCount} />
      )}
      <CatchUpOffer progress={progress} />
      {days.length > 0 && (
        <>
          <Divider />
          <PaceStats progress={progress} forecast={forecast} />
        </>
      )}
    </Card>
  );
}
