import { Badge } from '../../../../components/atoms/Badge';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Divider } from '../../../../components/atoms/Divider';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { EmptyChart } from '../../../../components/molecules/EmptyChart';
import { useToday } from '../../../../context/TodayContext';
import type { UnitLabel } from '../../../../domain/books/book';
import {
  getBookStatus,
  isCurrentPass,
  type BookProgress,
} from '../../../../domain/books/bookProgress';
import { calculateForecast, calculateQuotaBalance } from '../../../../domain/books/forecast';
import { countDaysBetween, type LocalDate } from '../../../../domain/dates/localDate';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useBookFormatters } from '../../../../i18n/bookFormatters';
import { PaceStats } from './PaceStats';
import { ProgressChart } from './ProgressChart';

function BalanceBadge({ balance, unitLabel }: { balance: number; unitLabel: UnitLabel }) {
  const { t } = useLocale();
  const { formatUnits } = useBookFormatters();
  const count = Math.abs(balance);
  const amount = { count, units: formatUnits(count, unitLabel) };
  return balance < 0 ? (
    <Badge tone="warning" label={t('books.detail.behind', amount)} />
  ) : (
    <Badge
      tone="success"
      label={balance > 0 ? t('books.detail.ahead', amount) : t('books.detail.onTrack')}
    />
  );
}

function FinishByNote({
  finishByDate,
  finishDate,
}: Record<'finishByDate' | 'finishDate', LocalDate>) {
  const { t } = useLocale();
  const { formatShortDate } = useBookFormatters();
  const date = formatShortDate(finishByDate, useToday());
  const lateDayCount = countDaysBetween(finishByDate, finishDate);

  return lateDayCount > 0 ? (
    <Caption color="warning">
      {t('books.detail.missesFinishBy', {
        date,
        days: t('common.dayCount', { count: lateDayCount }),
      })}
    </Caption>
  ) : (
    <Caption color="success">{t('books.detail.meetsFinishBy', { date })}</Caption>
  );
}

export function ForecastCard({ progress }: { progress: BookProgress }) {
  const { t } = useLocale();
  const { formatShortDate } = useBookFormatters();
  const today = useToday();
  const { pass, months, finishedAt } = progress;
  const forecast = calculateForecast(progress, today);
  const balance = calculateQuotaBalance(progress, today);
  const isInProgress = isCurrentPass(progress) && getBookStatus(progress) === 'inProgress';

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
    if (isInProgress) {
      return t('books.detail.noForecast');
    }
    return t(isCurrentPass(progress) ? 'books.statuses.paused' : 'books.detail.unfinished');
  }

  return (
    <Card isRaised>
      <CardHeader title={formatTitle()}>
        {balance !== null && <BalanceBadge balance={balance} unitLabel={progress.book.unitLabel} />}
      </CardHeader>
      {months.length > 0 ? <ProgressChart progress={progress} /> : <EmptyChart />}
      {isInProgress && !forecast && <Caption>{t('books.detail.forecastHint')}</Caption>}
      {forecast && pass.finishByDate !== null && (
        <FinishByNote finishByDate={pass.finishByDate} finishDate={forecast.finishDate} />
      )}
      {months.length > 0 && (
        <>
          <Divider />
          <PaceStats progress={progress} forecast={forecast} />
        </>
      )}
    </Card>
  );
}
