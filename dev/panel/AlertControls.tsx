import { useStore } from 'zustand';
import { alertLog } from '../services/alertLog';
import { PanelSection, PanelToggle, type PanelProps } from './controls';

export function AlertControls({ services: { notifier, haptics } }: PanelProps) {
  const { entries } = useStore(alertLog);

  return (
    <PanelSection title="Notifications and vibration">
      <PanelToggle
        label="Deny notifications"
        initialValue={false}
        onChange={isDenied =>
          notifier.updateStatus({ permission: isDenied ? 'denied' : 'granted' })
        }
      />
      <PanelToggle
        label="Deny exact alarms"
        initialValue={false}
        onChange={isDenied => notifier.updateStatus({ canScheduleExactly: !isDenied })}
      />
      <PanelToggle
        label="Mute the ringer"
        initialValue={false}
        onChange={isMuted => {
          haptics.isMuted = isMuted;
        }}
      />
      {entries.length === 0 && <small>Notifications and vibrations appear here.</small>}
      {entries.map(({ id, text, onPress }) => (
        <small key={id}>
          {text} {onPress && <button onClick={onPress}>Open</button>}
        </small>
      ))}
    </PanelSection>
  );
}
