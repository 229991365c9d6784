import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PeriodStepper } from '../../../../components/molecules/PeriodStepper';
import { useToday } from '../../../../context/TodayContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useFormatters } from '../../../../i18n/formatters';
import { createThemedStyles, radii } from '../../../../theme';

export function DayStepper({ date, onStep }: { date: LocalDate; onStep(offset: -1 | 1): void }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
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
