import type { ComponentType } from 'react';
import type { LocalTime } from '../domain/dates/localTime';

export interface TimePickerProps {
  title: string;
  initialTime: LocalTime;
  onConfirm(time: LocalTime): void;
  onCancel(): void;
}

/** The platform's time picker. It is open while it is mounted. */
export type TimePicker = ComponentType<TimePickerProps>;
