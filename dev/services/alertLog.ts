import { createStore } from 'zustand/vanilla';
import { createId } from '../../src/domain/collections/entity';

const MAX_ENTRY_COUNT = 6;

interface AlertLogEntry {
  id: string;
  text: string;
  onPress?(): void;
}

/** What a phone would have shown or played, newest first. The control panel lists it. */
export const alertLog = createStore<{ entries: AlertLogEntry[] }>(() => ({ entries: [] }));

export function logAlert(message: string, onPress?: () => void): void {
  const entry = {
    id: createId(),
    text: `${new Date().toLocaleTimeString('en-GB')} ${message}`,
    onPress,
  };
  alertLog.setState(({ entries }) => ({ entries: [entry, ...entries].slice(0, MAX_ENTRY_COUNT) }));
}
