import { View } from 'react-native';
import { PeriodStepper } from '../../../../components/molecules/PeriodStepper';
import { useToday } from '../../../../context/TodayContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, radii } from '../../../../theme';

export function DayStepper({ date, onStep }: { date: LocalDate; onStep(offset: -1 | 1): void }) {
  const { t, formatRelativeDate } = useLocale();
  const styles = useStyles();
  const today = useToday();

  return (
    <View style={styles.pill}>
      <PeriodStepper
        title={formatRelativeDate(date, today)}
        previousLabel={t('plans.review.previousDay')}
        nextLabel={t('plans.review.nextDay')}
        onStep={onStep}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  pill: { borderRadius: radii.pill, backgroundColor: colors.muted },
}));
