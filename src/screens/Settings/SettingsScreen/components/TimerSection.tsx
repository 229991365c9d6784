import Vibrate from 'lucide-react-native/icons/vibrate';
import { StyleSheet, View } from 'react-native';
import { RowContent } from '../../../../components/molecules/RowContent';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SegmentedControl } from '../../../../components/molecules/SegmentedControl';
import { PomodoroFields } from '../../../../components/organisms/PomodoroFields';
import { useServices } from '../../../../context/ServicesContext';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { getDefaultPomodoro, toPomodoroSettings } from '../../../../domain/settings/settings';
import {
  vibrationPatternSchema,
  type VibrationPattern,
} from '../../../../domain/timer/vibrationPattern';
import { useLocale } from '../../../../i18n/LocaleContext';
import { updateSettings } from '../../../../stores/settingsActions';
import { spacing } from '../../../../theme';

export function TimerSection() {
  const { t } = useLocale();
  const { haptics } = useServices();
  const store = useAppStore();
  const settings = useAppData(data => data.settings);

  function handlePatternChange(vibrationPattern: VibrationPattern) {
    updateSettings(store, { vibrationPattern });
    haptics.playPattern(vibrationPattern);
  }

  return (
    <RowGroup title={t('timer.settingsTitle')} footnote={t('timer.pomodoro.defaultsHint')}>
      <PomodoroFields
        value={getDefaultPomodoro(settings)}
        onChange={pomodoro => updateSettings(store, toPomodoroSettings(pomodoro))}
      />
      <View style={styles.vibration}>
        <RowContent icon={Vibrate} label={t('timer.vibration')} />
        <SegmentedControl
          label={t('timer.vibration')}
          options={vibrationPatternSchema.options.map(value => ({
            value,
            label: t(`timer.vibrationPatterns.${value}`),
          }))}
          value={settings.vibrationPattern}
          onChange={handlePatternChange}
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ vibration: { paddingBottom: spacing.md } });
