import { POMODORO_MAXIMUMS, type PomodoroConfig } from '../../../domain/timer/pomodoro';
import { useLocale } from '../../../i18n/LocaleContext';
import { Row } from '../../atoms/Row';
import { NumberTile } from './NumberTile';

const FOCUS_PRESETS = [10, 15, 20, 25, 30, 40, 45, 50, 60, 70, 80, 90, 100, 120, 150, 180];
const BREAK_PRESETS = [3, 5, 10, 15, 20, 30, 45, 60];
const CYCLE_PRESETS = [1, 2, 3, 4, 5, 6, 8, 12];

interface PomodoroFieldsProps {
  value: PomodoroConfig;
  /** Shown in each field's sheet. */
  hint?: string;
  onChange(value: PomodoroConfig): void;
}

/** The focus length, the break length and the cycle count, side by side. */
export function PomodoroFields({ value, hint, onChange }: PomodoroFieldsProps) {
  const { t } = useLocale();
  const minutesUnit = t('common.durationField.unit');

  function getFieldProps(field: keyof PomodoroConfig) {
    return {
      label: t(`timer.pomodoro.${field}`),
      hint,
      value: value[field],
      maxValue: POMODORO_MAXIMUMS[field],
      onChange: (fieldValue: number) => onChange({ ...value, [field]: fieldValue }),
    };
  }

  return (
    <Row wrap gap="none" align="stretch">
      <NumberTile unit={minutesUnit} presets={FOCUS_PRESETS} {...getFieldProps('focusMinutes')} />
      <NumberTile unit={minutesUnit} presets={BREAK_PRESETS} {...getFieldProps('breakMinutes')} />
      <NumberTile presets={CYCLE_PRESETS} {...getFieldProps('cycleCount')} />
    </Row>
  );
}
