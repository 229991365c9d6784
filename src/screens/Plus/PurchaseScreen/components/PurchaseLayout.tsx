import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Caption } from '../../../../components/atoms/Caption';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { ActionBar } from '../../../../components/molecules/ActionBar';
import { Screen } from '../../../../components/templates/Screen';
import { useLocale } from '../../../../i18n/LocaleContext';
import { BenefitsCard } from './BenefitsCard';
import { WeekIllustration } from './WeekIllustration';

interface PurchaseLayoutProps {
  headline: string;
  tagline: string;
  footer: ReactNode;
  children?: ReactNode;
}

export function PurchaseLayout({ headline, tagline, footer, children }: PurchaseLayoutProps) {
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
            {headline}
          </Text>
          <Caption align="center">{tagline}</Caption>
        </Stack>
      }
      footer={<ActionBar>{footer}</ActionBar>}
    >
      <BenefitsCard />
      {children}
    </Screen>
  );
}
