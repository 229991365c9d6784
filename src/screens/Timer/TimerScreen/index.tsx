import VolumeX from 'lucide-react-native/icons/volume-x';
import { Stack } from '../../../components/atoms/Stack';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { settingsSchema } from '../../../domain/settings/settings';
import { useSettingProps } from '../../../hooks/useSettingProps';
import { useLocale } from '../../../i18n/LocaleContext';
import { ThemeContext } from '../../../theme';
import { PomodoroSection } from './components/PomodoroSection';
import { SuggestionsCard } from './components/SuggestionsCard';
import { TargetPicker } from './components/TargetPicker';
import { TimerButtons } from './components/TimerButtons';
import { TimerDial } from './components/TimerDial';

const TIMER_MODES = settingsSchema.shape.timerMode.unwrap().options;

function ModeControl() {
  const { t } = useLocale();
  const hasSession = useAppData(data => data.timerSession !== null);

  return (
    <SegmentedControl
      label={t('timer.mode')}
      options={TIMER_MODES.map(value => ({ value, label: t(`timer.modes.${value}`) }))}
      disabled={hasSession}
      {...useSettingProps('timerMode')}
    />
  );
}

/** Each part reads the session itself and stays mounted, so that Start renders only what changes. */
export function TimerScreen() {
  const { t } = useLocale();
  const silentProps = useSettingProps('silentMode');

  return (
    <ThemeContext value="navy">
      <Screen>
        <ModeControl />
        <Stack align="center" gap="sm">
          <TargetPicker />
          <TimerDial />
        </Stack>
        <TimerButtons />
        <PomodoroSection />
        <SuggestionsCard />
        <RowGroup>
          <SwitchRow
            icon={VolumeX}
            label={t('timer.silent')}
            description={t('timer.silentHint')}
            {...silentProps}
          />
        </RowGroup>
      </Screen>
    </ThemeContext>
  );
}
