import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/atoms/Button';
import { Sheet } from '../../src/components/organisms/Sheet';
import type { TimePickerProps } from '../../src/services/TimePicker';

export function PreviewTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useTranslation();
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
