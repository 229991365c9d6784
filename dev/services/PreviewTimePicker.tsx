import { useState } from 'react';
import { Button } from '../../src/components/atoms/Button';
import { Sheet } from '../../src/components/organisms/Sheet';
import { useLocale } from '../../src/i18n/LocaleContext';
import type { TimePickerProps } from '../../src/services/TimePicker';

export function PreviewTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useLocale();
  const [time, setTime] = useState(initialTime);

  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type="time"
        className="time-input"
        aria-label={title}
        value={time}
        onChange={event => setTime(event.target.value)}
      />
      <Button label={t('common.done')} disabled={time === ''} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}
