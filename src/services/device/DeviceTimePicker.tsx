import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/atoms/Button';
import { Stack } from '../../components/atoms/Stack';
import { Sheet } from '../../components/organisms/Sheet';
import { getHour, getMinute, toLocalTime, type LocalTime } from '../../domain/dates/localTime';
import { useLocale } from '../../i18n/LocaleContext';
import { useTheme } from '../../theme';
import type { TimePickerProps } from '../TimePicker';
import { logWarning } from '../logger';

/** Uses a date with no DST transition, on which every `time` exists. */
function toPickerDate(time: LocalTime): Date {
  return new Date(2026, 0, 15, getHour(time), getMinute(time));
}

function AndroidTimeDialog({ initialTime, onConfirm, onCancel }: TimePickerProps) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: toPickerDate(initialTime),
      onValueChange: (_event, date) => handleConfirm(toLocalTime(date.getTime())),
      onDismiss: () => handleCancel(),
      // Without `onError` the library discards the error, and this component would stay mounted.
      onError: error => {
        logWarning('DateTimePickerAndroid.open failed', error);
        handleCancel();
      },
    });
  }, [initialTime]);

  return null;
}

function IosTimeSheet({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const { t } = useLocale();
  const { isDark } = useTheme();
  const [time, setTime] = useState(initialTime);

  return (
    <Sheet title={title} onClose={onCancel}>
      <Stack align="center">
        <DateTimePicker
          mode="time"
          display="spinner"
          themeVariant={isDark ? 'dark' : 'light'}
          value={toPickerDate(time)}
          onValueChange={(_event, date) => setTime(toLocalTime(date.getTime()))}
        />
      </Stack>
      <Button label={t('common.done')} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}

/** Without `is24Hour` and `locale`, both pickers follow the phone's 12- or 24-hour setting. */
export function DeviceTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeSheet {...props} />;
}
