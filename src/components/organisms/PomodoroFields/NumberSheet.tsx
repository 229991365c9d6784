import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../../i18n/LocaleContext';
import { Button } from '../../atoms/Button';
import { Caption } from '../../atoms/Caption';
import { Chip } from '../../atoms/Chip';
import { IconButton } from '../../atoms/IconButton';
import { Row } from '../../atoms/Row';
import { Text } from '../../atoms/Text';
import { ChipGroup } from '../../molecules/ChipGroup';
import { Sheet } from '../Sheet';

export interface NumberFieldProps {
  label: string;
  hint?: string;
  unit?: string;
  /** An integer from 1 to `maxValue`. */
  value: number;
  maxValue: number;
  presets: readonly number[];
  onChange(value: number): void;
}

/** Presets and steps of one reach every value without a keyboard, and no invalid one. */
export function NumberSheet({
  label,
  hint,
  unit,
  value,
  maxValue,
  presets,
  onChange,
  onClose,
}: NumberFieldProps & { onClose(): void }) {
  const { t } = useLocale();
  const [draftValue, setDraftValue] = useState(value);

  function handleDone() {
    onClose();
    onChange(draftValue);
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {hint ? <Caption>{hint}</Caption> : null}
      <Row>
        <IconButton
          isRepeatable
          icon={Minus}
          label={t('timer.pomodoro.decrease')}
          disabled={draftValue <= 1}
          onPress={() => setDraftValue(draftValue - 1)}
        />
        <Row fill gap="xs" align="baseline" justify="center">
          <Text preset="figure" aria-live="polite">
            {draftValue}
          </Text>
          {unit ? <Caption>{unit}</Caption> : null}
        </Row>
        <IconButton
          isRepeatable
          icon={Plus}
          label={t('timer.pomodoro.increase')}
          disabled={draftValue >= maxValue}
          onPress={() => setDraftValue(draftValue + 1)}
        />
      </Row>
      <ChipGroup>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={String(preset)}
            isSelected={preset === draftValue}
            onPress={() => setDraftValue(preset)}
            style={styles.preset}
          />
        ))}
      </ChipGroup>
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
}

// Four presets per row.
const styles = StyleSheet.create({ preset: { flexGrow: 1, flexBasis: '21%' } });
