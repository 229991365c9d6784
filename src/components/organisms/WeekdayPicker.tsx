import { StyleSheet } from 'react-native';
import { listWeekdays, type Weekday } from '../../domain/dates/localDate';
import { useWeekStart } from '../../hooks/useWeekStart';
import { useLocale } from '../../i18n/LocaleContext';
import { Caption } from '../atoms/Caption';
import { Chip } from '../atoms/Chip';
import { FieldError } from '../atoms/FieldError';
import { Stack } from '../atoms/Stack';
import { ChipGroup } from '../molecules/ChipGroup';

interface WeekdayPickerProps {
  label: string;
  value: readonly Weekday[];
  error?: string;
  /** `weekdays` is in ascending order. */
  onChange(weekdays: Weekday[]): void;
}

export function WeekdayPicker({ label, value, error, onChange }: WeekdayPickerProps) {
  const { formatWeekday } = useLocale();
  const weekStartsOn = useWeekStart();

  function toggleWeekday(weekday: Weekday) {
    onChange(
      value.includes(weekday)
        ? value.filter(selected => selected !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Stack gap="xs">
      <Caption>{label}</Caption>
      <ChipGroup>
        {listWeekdays(weekStartsOn).map(weekday => (
          <Chip
            key={weekday}
            role="checkbox"
            label={formatWeekday(weekday)}
            aria-label={formatWeekday(weekday, 'weekdayLong')}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
      <FieldError message={error} />
    </Stack>
  );
}

// Seven 44-point targets do not fit across a card, so they form rows of four.
const styles = StyleSheet.create({ chip: { minWidth: '22%' } });
