import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Divider } from '../../../../components/atoms/Divider';
import { Icon } from '../../../../components/atoms/Icon';
import { Touchable } from '../../../../components/atoms/Touchable';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import type { TrendPoint } from '../../../../domain/scores/trend';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { ResultValues } from './ResultValues';

interface ResultListItemProps {
  point: TrendPoint;
  isFirst: boolean;
  isLast: boolean;
  onPress(): void;
}

/** The items of a virtualised list have no common parent, so each draws its part of the card. */
export function ResultListItem({ point, isFirst, isLast, onPress }: ResultListItemProps) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {isFirst && (
        <View style={styles.header}>
          <CardHeader title={t('scores.trend.results')} />
        </View>
      )}
      <Divider />
      <Touchable onPress={onPress} style={styles.target}>
        <ResultValues point={point}>
          <Icon source={ChevronRight} color="textSecondary" size={18} />
        </ResultValues>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  firstItem: {
    marginTop: spacing.md,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  header: { paddingTop: spacing.lg, paddingBottom: spacing.md },
  target: { paddingVertical: spacing.md },
}));
