import VolumeX from 'lucide-react-native/icons/volume-x';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../components/molecules/SegmentedControl';
import { SwitchRow } from '../../../components/molecules/SwitchRow';
import { Screen } from '../../../components/templates/Screen';
import { useAppData } from '../../../context/StoreContext';
import { settingsSchema } from '../../../domain/settings/settings';
import { useSettingProps } from '../../../hooks/useSettingProps';
import { useLocale } from '../../../i18n/LocaleContext';
import { ThemeContext } from '../../../theme';
import { ActiveTimer } from './components/ActiveTimer';
import { IdleTimer } from './components/IdleTimer';

const TIMER_MODES = settingsSchema.shape.timerMode.unwrap().options;

export function TimerScreen() {
  const { t } = useLocale();
  const session = useAppData(data => data.timerSession);
  const modeProps = useSettingProps('timerMode');
  const silentProps = useSettingProps('silentMode');

  return (
    <ThemeContext value="navy">
      <Screen>
        <SegmentedControl
          label={t('timer.mode')}
          options={TIMER_MODES.map(value => ({ value, label: t(`timer.modes.${value}`) }))}
          disabled={session !== null}
          {...modeProps}
        />
        {session ? <ActiveTimer session={session} /> : <IdleTimer />}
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
