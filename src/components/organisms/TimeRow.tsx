import Clock from 'lucide-react-native/icons/clock';
import { memo, useState } from 'react';
import { useModalRegistration } from '../../context/ModalCountContext';
import { useServices } from '../../context/ServicesContext';
import { toLocalTime, type LocalTime } from '../../domain/dates/localTime';
import { useLocale } from '../../i18n/LocaleContext';
import { ListRow } from '../molecules/ListRow';

interface TimeRowProps {
  label: string;
  value: LocalTime | null;
  error?: string;
  description?: string;
  onChange(time: LocalTime): void;
  /** Makes the time optional. */
  onClear?(): void;
}

/** Memoised, because a form re-renders each of its fields during a submit. */
export const TimeRow = memo(function TimeRowContent({
  label,
  value,
  error,
  description,
  onChange,
  onClear,
}: TimeRowProps) {
  const { t, formatTime } = useLocale();
  const { TimePicker } = useServices();
  // Null while the picker is closed.
  const [initialTime, setInitialTime] = useState<LocalTime | null>(null);

  // Android's picker is a system dialog, which does not register itself.
  useModalRegistration(initialTime !== null);

  function handleConfirm(time: LocalTime) {
    setInitialTime(null);
    onChange(time);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        label={label}
        description={description}
        value={value ? formatTime(value) : t('common.notSet')}
        error={error}
        onPress={() => setInitialTime(value ?? toLocalTime(Date.now()))}
        onClear={value ? onClear : undefined}
      />
      {initialTime && (
        <TimePicker
          title={label}
          initialTime={initialTime}
          onConfirm={handleConfirm}
          onCancel={() => setInitialTime(null)}
        />
      )}
    </>
  );
});
