import { useNavigation } from '@react-navigation/native';
import type { ChartLink } from '../../../../components/charts/ChartDetails';
import type { DateRange } from '../../../../domain/dates/dateRange';
import { useLocale } from '../../../../i18n/LocaleContext';

/** Returns a function that gives the link to the records of `subjectId` (null: all) in a range. */
export function useHistoryLink(subjectId: string | null): (range: DateRange) => ChartLink {
  const { t } = useLocale();
  const navigation = useNavigation();

  return range => ({
    label: t('analysis.seeRecords'),
    onPress: () => navigation.navigate('History', { range, subjectId: subjectId ?? undefined }),
  });
}
