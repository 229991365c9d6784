import VolumeX from 'lucide-react-native/icons/volume-x';
import { Deferred } from '../../../components/atoms/Deferred';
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
import { useScrollToNewSession } from './hooks/useScrollToNewSession';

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

function SilentSwitch() {
  const { t } = useLocale();

  return (
    <RowGroup>
      <SwitchRow
        icon={VolumeX}
        label={t('timer.silent')}
        description={t('timer.silentHint')}
        {...useSettingProps('silentMode')}
      />
    </RowGroup>
  );
}

/** Reads the session outside `Deferred`, so that the list also follows a start in the background. */
function DeferredSections() {
  const session = useAppData(data => data.timerSession);

  return (
    <Deferred>
      <SuggestionsCard sessionTarget={session} />
      <SilentSwitch />
    </Deferred>
  );
}

/** Each part reads the session itself and stays mounted, so that Start renders only what changes. */
export function TimerScreen() {
  const scrollRef = useScrollToNewSession();

  return (
    // The tab is mounted at launch, and must not delay Home's first frame.
    <Deferred>
      <ThemeContext value="navy">
        <Screen scrollRef={scrollRef}>
          <ModeControl />
          <Stack align="center" gap="sm">
            <TargetPicker />
            <TimerDial />
          </Stack>
          <TimerButtons />
          <PomodoroSection />
          <DeferredSections />
        </Screen>
      </ThemeContext>
    </Deferred>
  );
}
