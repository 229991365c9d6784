import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';
import { Caption } from '../../../../components/atoms/Caption';
import { Icon } from '../../../../components/atoms/Icon';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Touchable } from '../../../../components/atoms/Touchable';
import { SUBJECT_COLORS } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { MIN_TOUCH_SIZE, radii } from '../../../../theme';

export function ColorPicker({ value, onChange }: { value: string; onChange(color: string): void }) {
  const { t } = useLocale();

  return (
    <Stack gap="sm">
      <Caption>{t('subjects.color')}</Caption>
      <Row wrap role="radiogroup" aria-label={t('subjects.color')}>
        {SUBJECT_COLORS.map(({ name, hex }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`subjects.colors.${name}`)}
            aria-checked={hex === value}
            onPress={() => onChange(hex)}
            style={[styles.swatch, { backgroundColor: hex }]}
          >
            {hex === value && <Icon source={Check} color="card" size={24} />}
          </Touchable>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: MIN_TOUCH_SIZE, alignItems: 'center', borderRadius: radii.pill },
});
