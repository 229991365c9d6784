import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/atoms/Button';
import { Deferred } from '../../../components/atoms/Deferred';
import { IconButton } from '../../../components/atoms/IconButton';
import { Row } from '../../../components/atoms/Row';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { Screen } from '../../../components/templates/Screen';
import { getMonth } from '../../../domain/dates/localDate';
import { useSettingProps } from '../../../hooks/useSettingProps';
import { useLocale } from '../../../i18n/LocaleContext';
import { MonthCard } from './components/MonthCard';
import { TodayComparisonCard } from './components/TodayComparisonCard';
import { WeekDaysCard } from './components/WeekDaysCard';
import { WeekTotalCard } from './components/WeekTotalCard';
import { useVisiblePeriod } from './hooks/useVisiblePeriod';

const VIEWS = ['month', 'week'] as const;

export function CalendarScreen() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const viewProps = useSettingProps('calendarView');
  const view = viewProps.value;
  const { range, title, includesToday, newPlanDate, stepPeriod, showToday } =
    useVisiblePeriod(view);
  const todayButton = !includesToday && (
    <Button variant="secondary" label={t('plans.calendar.backToToday')} onPress={showToday} />
  );

  return (
    <Screen
      title={title}
      actions={
        <Row gap="none">
          <IconButton
            isRepeatable
            icon={ChevronLeft}
            variant="plain"
            label={t(`plans.calendar.previous.${view}`)}
            onPress={() => stepPeriod(-1)}
          />
          <IconButton
            isRepeatable
            icon={ChevronRight}
            variant="plain"
            label={t(`plans.calendar.next.${view}`)}
            onPress={() => stepPeriod(1)}
          />
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('plans.add')}
            onPress={() => navigation.navigate('PlanEditor', { date: newPlanDate })}
          />
        </Row>
      }
    >
      <SegmentedControl
        label={t('plans.calendar.view')}
        options={VIEWS.map(value => ({ value, label: t(`plans.calendar.views.${value}`) }))}
        {...viewProps}
      />
      {view === 'month' ? (
        <>
          <MonthCard month={getMonth(range.startDate)} onStep={stepPeriod} />
          {todayButton}
          <Deferred>
            <TodayComparisonCard />
          </Deferred>
        </>
      ) : (
        <>
          <WeekTotalCard week={range} />
          <WeekDaysCard week={range} />
          {todayButton}
        </>
      )}
    </Screen>
  );
}
