import BellRing from 'lucide-react-native/icons/bell-ring';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, radii, spacing } from '../../../../theme';

const BENEFITS = [
  { name: 'repeat', icon: Repeat },
  { name: 'reminders', icon: BellRing },
  { name: 'report', icon: ChartColumn },
  { name: 'noAds', icon: MegaphoneOff },
] as const;

export function BenefitsCard() {
  const { t } = useLocale();
  const styles = useStyles();

  return (
    <Card isRaised>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md" accessible>
          <View style={styles.iconBackground}>
            <Icon source={icon} color="onAccent" />
          </View>
          <Stack fill>
            <Text preset="bodyStrong">{t(`plus.benefits.${name}.title`)}</Text>
            <Caption>{t(`plus.benefits.${name}.description`)}</Caption>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  iconBackground: {
    padding: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: colors.accentSoft,
  },
}));
