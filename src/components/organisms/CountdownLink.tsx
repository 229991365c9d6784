import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import type { Countdown } from '../../domain/goals/countdowns';
import { useLocale } from '../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

interface CountdownLinkProps {
  countdown: Countdown;
  showsDate?: boolean;
}

/** Marks a countdown's date in a calendar, and opens its goal or test. */
export function CountdownLink({
  countdown: { kind, id, label, date },
  showsDate,
}: CountdownLinkProps) {
  const { formatDate, formatLabel } = useLocale();
  const navigation = useNavigation();
  const styles = useStyles();
  const dateText = formatDate(date, 'weekdayMonthDay');

  return (
    <Touchable
      aria-label={formatLabel([label, dateText])}
      onPress={() =>
        kind === 'goal'
          ? navigation.navigate('GoalEditor', { goalId: id })
          : navigation.navigate('TestEditor', { testId: id })
      }
      style={styles.link}
    >
      <Row>
        <Icon source={Flag} color="accentText" size={16} />
        <Text preset="bodyStrong" color="accentText" fill>
          {label}
        </Text>
        {showsDate && (
          <Text preset="caption" color="accentText">
            {dateText}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  link: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.heatLow,
  },
}));
