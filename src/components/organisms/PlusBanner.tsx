import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Trans } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n/LocaleContext';
import { AD_BANNER_HEIGHT, type AdBannerProps } from '../../services/AdSlot';
import { createThemedStyles, LIMITED_FONT_SCALE, radii, spacing } from '../../theme';
import { Icon } from '../atoms/Icon';
import { Row } from '../atoms/Row';
import { Text } from '../atoms/Text';
import { Touchable } from '../atoms/Touchable';

/** The app's own ad for Plus. */
export function PlusBanner({ onOpenPurchase }: AdBannerProps) {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <Touchable aria-label={t('plus.banner.label')} onPress={onOpenPurchase} style={styles.banner}>
      <Row>
        <View style={styles.adBadge}>
          <Text preset="badge" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {t('plus.banner.ad')}
          </Text>
        </View>
        <Text preset="caption" numberOfLines={2} maxFontSizeMultiplier={LIMITED_FONT_SCALE} fill>
          <Trans
            t={t}
            i18nKey="plus.banner.message"
            components={{ strong: <Text preset="captionStrong" /> }}
          />
        </Text>
        <Icon source={ChevronRight} size={18} />
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    height: AD_BANNER_HEIGHT,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.muted,
  },
  adBadge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
