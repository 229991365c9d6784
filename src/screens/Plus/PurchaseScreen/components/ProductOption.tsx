import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Caption } from '../../../../components/atoms/Caption';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { Product } from '../../../../services/Billing';
import { createThemedStyles, LIMITED_FONT_SCALE, radii, shadows, spacing } from '../../../../theme';

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function ProductOption({ product, isSelected, onSelect }: ProductOptionProps) {
  const { t, formatLabel } = useLocale();
  const styles = useStyles();
  const name = t(`plus.entitlements.${product.id}`);
  const period = t(`plus.products.${product.id}.period`);

  return (
    <Touchable
      role="radio"
      aria-label={formatLabel([name, product.displayPrice, period])}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selectedOption]}
    >
      <Row style={styles.header}>
        <Text preset="bodyStrong" maxFontSizeMultiplier={LIMITED_FONT_SCALE} fill>
          {name}
        </Text>
        <Icon
          source={isSelected ? CircleCheck : Circle}
          color={isSelected ? 'accentText' : 'outline'}
        />
      </Row>
      <Text preset="title" numberOfLines={1} adjustsFontSizeToFit>
        {product.displayPrice}
      </Text>
      <Caption>{period}</Caption>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flex: 1,
    justifyContent: 'flex-start',
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selectedOption: { borderColor: colors.accent, boxShadow: shadows.accentGlow },
  header: { marginBottom: spacing.xs },
}));
