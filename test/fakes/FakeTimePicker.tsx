import { TextInput } from 'react-native';

/** Confirms the `HH:mm` text that is entered in the "Time picker" field. */
export function FakeTimePicker({ initialTime, onConfirm }) {
  return <TextInput aria-label="Time picker" value={initialTime} onChangeText={onConfirm} />;
}
