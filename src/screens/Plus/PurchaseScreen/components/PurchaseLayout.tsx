import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Caption } from '../../../../components/atoms/Caption';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ActionBar } from '../../../../components/molecules/ActionBar';
import { Screen } from '../../../../components/templates/Screen';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { useLocale } from '../../../../i18n/LocaleContext';
import { BenefitsCard } from './BenefitsCard';
import { WeekIllustration } from './WeekIllustration';

interface PurchaseLayoutProps {
  /** The product that the headline confirms, or null for the free tier. */
  ownedId: ProductId | null;
  footer: ReactNode;
  children?: ReactNode;
}

export function PurchaseLayout({ ownedId, footer, children }: PurchaseLayoutProps) {
  const { t } = useLocale();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('plus.title')}
      onClose={navigation.goBack}
      hero={
        <Stack gap="xs">
          <WeekIllustration />
          <Text role="heading" preset="title" align="center">
            {t(ownedId ? `plus.products.${ownedId}.owned` : 'plus.headline')}
          </Text>
          <Caption align="center">{t(ownedId ? 'plus.thanks' : 'plus.tagline')}</Caption>
        </Stack>
      }
      footer={<ActionBar>{footer}</ActionBar>}
    >
      <BenefitsCard />
      {children}
    </Screen>
  );
}
