import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toLocalTime, type LocalTime } from '../../domain/dates/localTime';
import type { TimePicker } from '../../services/TimePicker';
import { ListRow } from '../molecules/ListRow';

interface TimeRowProps {
  label: string;
  value: LocalTime | null;
  error?: string;
  Picker: TimePicker;
  onChange(time: LocalTime): void;
  /** Makes the time optional. */
  onClear?(): void;
}

export function TimeRow({ label, value, error, Picker, onChange, onClear }: TimeRowProps) {
  const { t } = useTranslation();
  // Null while the picker is closed.
  const [initialTime, setInitialTime] = useState<LocalTime | null>(null);

  function handleConfirm(time: LocalTime) {
    setInitialTime(null);
    onChange(time);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        label={label}
        value={value ?? t('common.notSet')}
        error={error}
        onPress={() => setInitialTime(value ?? toLocalTime(Date.now()))}
        onClear={value ? onClear : undefined}
      />
      {initialTime && (
        <Picker
          title={label}
          initialTime={initialTime}
          onConfirm={handleConfirm}
          onCancel={() => setInitialTime(null)}
        />
      )}
    </>
  );
}
