import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { Caption } from '../../../../components/atoms/Caption';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { useToday } from '../../../../context/TodayContext';
import { countDaysBetween } from '../../../../domain/dates/localDate';
import { listNearestCountdowns } from '../../../../domain/goals/countdowns';
import { useCountdowns } from '../../../../hooks/useCountdowns';
import { useLocale } from '../../../../i18n/LocaleContext';
import { styles } from '../styles';

/** Reads `Term finals in 12 days`. The goals card names the other exams of that date. */
export const NearestCountdown = memo(function NearestCountdownRow() {
  const { t } = useLocale();
  const today = useToday();
  const [countdown, ...otherCountdowns] = listNearestCountdowns(useCountdowns(), today);
  if (!countdown) {
    return null;
  }
  const dayCount = countDaysBetween(today, countdown.date);
  const label =
    otherCountdowns.length > 0
      ? t('goals.nearest.several', { label: countdown.label, otherCount: otherCountdowns.length })
      : countdown.label;

  return (
    <Row gap="xs" style={styles.headerStatus}>
      <Icon source={Flag} color="accent" size={16} />
      <Caption>
        {t(dayCount > 0 ? 'goals.nearest.beforeDays' : 'goals.nearest.beforeToday', { label })}
        <Text preset="captionStrong">
          {dayCount > 0 ? t('goals.nearest.days', { count: dayCount }) : t('goals.nearest.today')}
        </Text>
      </Caption>
    </Row>
  );
});
