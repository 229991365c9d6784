import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flame from 'lucide-react-native/icons/flame';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { Caption } from '../../../../components/atoms/Caption';
import { DurationFigure } from '../../../../components/atoms/DurationFigure';
import { Icon } from '../../../../components/atoms/Icon';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { calculateStreaks } from '../../../../domain/records/streak';
import { getDayTotal } from '../../../../domain/records/studyTotals';
import { useGoalContext } from '../../../../hooks/useGoalContext';
import { useGoalTarget } from '../../../../hooks/useGoalTarget';
import { useLocale } from '../../../../i18n/LocaleContext';
import { formatDetails } from '../../../../i18n/formatters';
import { styles } from '../styles';
import { NearestCountdown } from './NearestCountdown';

export function TodaySummary() {
  const { t, formatDate, formatDuration } = useLocale();
  const navigation = useNavigation();
  const goalContext = useGoalContext();
  const targetMinutes = useGoalTarget('dailyMinutes', null)(goalContext.today);
  const { records, today } = goalContext;
  const { totalMinutes } = getDayTotal(records, today);
  const { currentDayCount } = calculateStreaks(records, today);

  const statuses: string[] = [
    currentDayCount > 0 ? t('home.streak', { dayCount: currentDayCount }) : t('home.noStreak'),
  ];
  if (targetMinutes > 0) {
    const remainingMinutes = targetMinutes - totalMinutes;
    statuses.push(
      remainingMinutes > 0
        ? t('home.goalRemaining', { duration: formatDuration(remainingMinutes) })
        : t('home.goalReached'),
    );
  }

  return (
    <Stack style={styles.header}>
      <Row>
        <Stack fill>
          <Caption>{formatDate(today, 'long')}</Caption>
          <DurationFigure
            role="heading"
            aria-label={t('home.todayTotal', { duration: formatDuration(totalMinutes) })}
            minutes={totalMinutes}
          />
        </Stack>
        <IconButton
          icon={ChartColumn}
          label={t('analysis.title')}
          onPress={() => navigation.navigate('Analysis')}
        />
        <IconButton
          icon={SettingsIcon}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Row wrap style={styles.headerStatuses}>
        <Row gap="xs" style={styles.headerStatus}>
          <Icon source={Flame} color="accent" size={16} />
          <Caption>{formatDetails(statuses)}</Caption>
        </Row>
        <NearestCountdown />
      </Row>
    </Stack>
  );
}
