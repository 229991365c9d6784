import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { useStorefrontName } from '../../../../hooks/useStorefrontName';
import { useLocale } from '../../../../i18n/LocaleContext';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

/** The renewal terms and legal links that the stores require on a purchase screen. */
export function PurchaseTerms() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const storefront = useStorefrontName();

  return (
    <Stack gap="sm">
      <Caption>{t('plus.renewalTerms', { storefront })}</Caption>
      <Caption>{t('plus.freeTierNote')}</Caption>
      <Row gap="none" justify="center" wrap>
        {LEGAL_PAGES.map(page => (
          <Button
            key={page}
            variant="link"
            label={t(`plus.legal.${page}.title`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </Row>
    </Stack>
  );
}
