import CalendarIcon from 'lucide-react-native/icons/calendar';
import { memo, useState } from 'react';
import { useToday } from '../../context/TodayContext';
import type { LocalDate } from '../../domain/dates/localDate';
import { useLocale } from '../../i18n/LocaleContext';
import { ListRow } from '../molecules/ListRow';
import { DatePicker, type DatePickerProps } from './DatePicker';
import { Sheet } from './Sheet';

interface DateRowProps extends DatePickerProps {
  label: string;
  error?: string;
  /** Makes the date optional. */
  onClear?(): void;
}

/** Memoised, because a form re-renders each of its fields during a submit. */
export const DateRow = memo(function DateRowContent({
  label,
  error,
  onChange,
  onClear,
  ...pickerProps
}: DateRowProps) {
  const { t, formatRelativeDate } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const today = useToday();
  const { value } = pickerProps;

  function handleChange(date: LocalDate) {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <ListRow
        icon={CalendarIcon}
        label={label}
        value={value ? formatRelativeDate(value, today) : t('common.notSet')}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={value ? onClear : undefined}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <DatePicker {...pickerProps} onChange={handleChange} />
        </Sheet>
      )}
    </>
  );
});
