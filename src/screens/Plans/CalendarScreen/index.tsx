import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { Screen } from '../../../components/templates/Screen';
import { useToday } from '../../../context/TodayContext';
import { getMonthRange } from '../../../domain/dates/dateRange';
import { addMonths, getMonth } from '../../../domain/dates/localDate';
import { useLocale } from '../../../i18n/LocaleContext';
import { MonthCard } from './components/MonthCard';
import { TodayComparisonCard } from './components/TodayComparisonCard';

/** The window width at which the longest month name fits beside the title bar's buttons. */
const FULL_TITLE_MIN_WIDTH = 375;

export function CalendarScreen() {
  const { t, formatDate } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const navigation = useNavigation();
  const today = useToday();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = getMonth(addMonths(today, monthOffset));
  const date = monthOffset === 0 ? today : getMonthRange(month).startDate;

  const title =
    width / fontScale >= FULL_TITLE_MIN_WIDTH
      ? formatDate(date, 'monthYear')
      : t('plans.calendar.shortTitle', {
          month: formatDate(date, 'month'),
          year: formatDate(date, 'year'),
        });
  const stepMonth = (offset: -1 | 1) => setMonthOffset(current => current + offset);

  return (
    <Screen
      title={title}
      actions={
        <Row gap="none">
          <IconButton
            isRepeatable
            icon={ChevronLeft}
            variant="plain"
            label={t('common.previousMonth')}
            onPress={() => stepMonth(-1)}
          />
          <IconButton
            isRepeatable
            icon={ChevronRight}
            variant="plain"
            label={t('common.nextMonth')}
            onPress={() => stepMonth(1)}
          />
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('plans.add')}
            onPress={() => navigation.navigate('PlanEditor', { date })}
          />
        </Row>
      }
    >
      <MonthCard month={month} onStep={stepMonth} onReturnToToday={() => setMonthOffset(0)} />
      <TodayComparisonCard />
    </Screen>
  );
}
