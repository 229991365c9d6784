import { Notice } from '../../../../components/molecules/Notice';
import { useAppData } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { listImplausibleDates } from '../../../../domain/records/recordSelection';
import { useLocale } from '../../../../i18n/LocaleContext';
import { useHistoryLink } from '../hooks/useHistoryLink';

/** Leads to the records that no period counts, so that the student can correct their dates. */
export function ImplausibleDatesNotice() {
  const { t } = useLocale();
  const today = useToday();
  const records = useAppData(data => data.records);
  const getHistoryLink = useHistoryLink(null);
  const dates = listImplausibleDates(records, today);
  const [startDate, endDate] = [dates[0], dates.at(-1)];

  if (!startDate || !endDate) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      message={t(startDate > today ? 'analysis.futureRecords' : 'analysis.misdatedRecords', {
        count: dates.length,
      })}
      action={getHistoryLink({ startDate, endDate })}
    />
  );
}
