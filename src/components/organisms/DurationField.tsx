import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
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
const LONG_PRESETS = [120, 150, 180, 240, 300];
/** The width of a digit per point of font size. */
const DIGIT_WIDTH_RATIO = 0.68;
/** Fits between the steppers on a 320-point screen. Five digits shrink to it. */
const MAX_INPUT_WIDTH = 120;
/** The window width at which six 44-point presets fit across a card. */
const SINGLE_ROW_MIN_WIDTH = 375;

interface DurationFieldProps extends Pick<TextInputProps, 'ref'> {
  label?: string;
  /** The minutes as typed. */
  value: string;
  error?: string;
  /** Replaces the default presets, and their row of hours. */
  presets?: readonly number[];
  /** Labels the presets, which then form rows of three. */
  formatPreset?(minutes: number): string;
  stepMinutes?: number;
  maxMinutes?: number;
  onChange(text: string): void;
}

export const DurationField = memo(function DurationFieldContent({
  label,
  value,
  error,
  presets,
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

  const widthRatio = clampNumber(value.length, 2, 5) * DIGIT_WIDTH_RATIO;
  const fontSize = Math.min(textPresets.figure.fontSize, MAX_INPUT_WIDTH / widthRatio);

  const renderPreset = (preset: number, presetLabel: string, style: ViewProps['style']) => (
    <Chip
      key={preset}
      label={presetLabel}
      aria-label={formatPreset?.(preset) ?? t('common.durationField.preset', { minutes: preset })}
      isSelected={preset === minutes}
      onPress={() => onChange(String(preset))}
      style={style}
    />
  );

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
            style={[styles.input, { fontSize, width: fontSize * widthRatio }]}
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
      <View>
        <ChipGroup>
          {(presets ?? DEFAULT_PRESETS).map(preset =>
            renderPreset(preset, formatPreset?.(preset) ?? String(preset), [
              styles.preset,
              hasWidePresets && styles.widePreset,
            ]),
          )}
        </ChipGroup>
        {!presets && (
          <ChipGroup isScrollable>
            {LONG_PRESETS.map(preset =>
              renderPreset(preset, formatDuration(preset), styles.preset),
            )}
          </ChipGroup>
        )}
      </View>
    </Stack>
  );
});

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
