import { Button } from '../../../components/atoms/Button';
import { Caption } from '../../../components/atoms/Caption';
import { Card } from '../../../components/atoms/Card';
import { Stack } from '../../../components/atoms/Stack';
import { Text } from '../../../components/atoms/Text';
import { Screen } from '../../../components/templates/Screen';
import { OFFLINE_GRACE_DAYS } from '../../../domain/entitlement/entitlement';
import { useStorefrontName } from '../../../hooks/useStorefrontName';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';

export function LegalScreen({ navigation, route }: StackScreenProps<'Legal'>) {
  const { t } = useLocale();
  const storefront = useStorefrontName();
  const { page } = route.params;
  const otherPage = page === 'terms' ? 'privacy' : 'terms';
  const { title, summary, lastUpdated, sections } = t(`plus.legal.${page}`, {
    returnObjects: true,
    storefront,
    graceDays: OFFLINE_GRACE_DAYS,
  });

  return (
    <Screen
      title={title}
      onBack={navigation.goBack}
      hero={
        <>
          <Text preset="title">{summary}</Text>
          <Caption>{lastUpdated}</Caption>
        </>
      }
    >
      <Card gap="xl" isRaised>
        {Object.values(sections).map(({ heading, body }) => (
          <Stack key={heading} gap="xs">
            <Text role="heading" preset="heading">
              {heading}
            </Text>
            <Text color="textSecondary">{body}</Text>
          </Stack>
        ))}
      </Card>
      <Button
        variant="link"
        label={t(`plus.legal.${otherPage}.title`)}
        onPress={() => navigation.replace('Legal', { page: otherPage })}
      />
    </Screen>
  );
}
