import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MINUTES_PER_HOUR, MINUTES_PER_DAY } from '../../domain/dates/timeUnits';
import { clampNumber, parseNumberInput } from '../../domain/input/numberInput';
import { useLocale } from '../../i18n/LocaleContext';
import { textPresets, useTheme } from '../../theme';
import { Caption } from '../atoms/Caption';
import { Chip } from '../atoms/Chip';
import { FieldError } from '../atoms/FieldError';
import { IconButton } from '../atoms/IconButton';
import { Row } from '../atoms/Row';
import { Stack } from '../atoms/Stack';
import { TextInput, type TextInputProps } from '../atoms/TextInput';
import { ChipGroup } from '../molecules/ChipGroup';

const DEFAULT_STEP_MINUTES = 5;
const DEFAULT_PRESETS = [15, 25, 30, 45, 60, 90];
const DIGIT_WIDTH = 30;
/** The window width at which six 44-point presets fit across a card. */
const SINGLE_ROW_MIN_WIDTH = 375;

interface DurationFieldProps extends Pick<TextInputProps, 'ref'> {
  label?: string;
  /** The minutes as typed. */
  value: string;
  error?: string;
  presets?: readonly number[];
  /** Labels the presets, which then form rows of three. */
  formatPreset?(minutes: number): string;
  stepMinutes?: number;
  maxMinutes?: number;
  onChange(text: string): void;
}

export function DurationField({
  label,
  value,
  error,
  presets = DEFAULT_PRESETS,
  formatPreset,
  stepMinutes = DEFAULT_STEP_MINUTES,
  maxMinutes = MINUTES_PER_DAY,
  onChange,
  ref,
}: DurationFieldProps) {
  const { t, formatDuration } = useLocale();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const minutes = parseNumberInput(value) || 0;
  const hasWidePresets = formatPreset !== undefined || width / fontScale < SINGLE_ROW_MIN_WIDTH;

  /** Moves to the adjacent multiple of `stepMinutes`. */
  function stepDuration(direction: -1 | 1) {
    const roundSteps = direction === 1 ? Math.floor : Math.ceil;
    const nextMinutes = (roundSteps(minutes / stepMinutes) + direction) * stepMinutes;
    onChange(String(clampNumber(nextMinutes, 1, maxMinutes)));
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <Caption>{label ?? t('common.durationField.label')}</Caption>
        {minutes >= MINUTES_PER_HOUR && minutes <= maxMinutes && (
          <Caption>{formatDuration(minutes)}</Caption>
        )}
      </Row>
      <Row>
        <IconButton
          isRepeatable
          icon={Minus}
          label={t('common.durationField.decrease', { minutes: stepMinutes })}
          disabled={minutes <= 1}
          onPress={() => stepDuration(-1)}
        />
        <Row fill gap="xs" justify="center">
          <TextInput
            ref={ref}
            aria-label={t('common.durationField.inputLabel')}
            value={value}
            onChangeText={onChange}
            inputMode="numeric"
            selectTextOnFocus
            allowFontScaling={false}
            placeholder="0"
            placeholderTextColor={colors.outline}
            style={[styles.input, { width: clampNumber(value.length, 2, 4) * DIGIT_WIDTH }]}
          />
          <Caption style={styles.unit}>{t('common.durationField.unit')}</Caption>
        </Row>
        <IconButton
          isRepeatable
          icon={Plus}
          label={t('common.durationField.increase', { minutes: stepMinutes })}
          disabled={minutes >= maxMinutes}
          onPress={() => stepDuration(1)}
        />
      </Row>
      <FieldError message={error} />
      <ChipGroup>
        {presets.map(preset => (
          <Chip
            key={preset}
            label={formatPreset?.(preset) ?? String(preset)}
            aria-label={
              formatPreset?.(preset) ?? t('common.durationField.preset', { minutes: preset })
            }
            isSelected={preset === minutes}
            onPress={() => onChange(String(preset))}
            style={[styles.preset, hasWidePresets && styles.widePreset]}
          />
        ))}
      </ChipGroup>
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 56,
    padding: 0,
    fontFamily: textPresets.figure.fontFamily,
    fontSize: textPresets.figure.fontSize,
    textAlign: 'center',
  },
  unit: { marginTop: 18 },
  preset: { flexGrow: 1 },
  widePreset: { flexBasis: '30%' },
});
