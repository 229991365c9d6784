import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/atoms/Button';
import { Row } from '../../../../components/atoms/Row';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { PomodoroFields } from '../../../../components/organisms/PomodoroFields';
import { useAppData } from '../../../../context/StoreContext';
import { findById } from '../../../../domain/collections/entity';
import { listRecentSubjects } from '../../../../domain/records/recentSubjects';
import { getDefaultPomodoro } from '../../../../domain/settings/settings';
import type { PomodoroConfig } from '../../../../domain/timer/pomodoro';
import { getTimerProgress } from '../../../../domain/timer/timerProgress';
import type { TimerTarget } from '../../../../domain/timer/timerSession';
import { useStartTimer } from '../../../../hooks/useStartTimer';
import { useLocale } from '../../../../i18n/LocaleContext';
import { styles } from '../styles';
import { TargetPicker } from './TargetPicker';
import { TimerDial } from './TimerDial';

/** Sets up the next session. Its choices last until that session starts. */
export function IdleTimer() {
  const { t, formatDuration } = useLocale();
  const startTimer = useStartTimer();
  const settings = useAppData(data => data.settings);
  const subjects = useAppData(data => data.subjects);
  const records = useAppData(data => data.records);
  const [selectedTarget, setSelectedTarget] = useState<TimerTarget>();
  const [editedPomodoro, setEditedPomodoro] = useState<PomodoroConfig>();

  const recentSubjects = listRecentSubjects(subjects, records);
  // The selected subject can be archived or deleted while this tab stays mounted.
  const target =
    selectedTarget && findById(recentSubjects, selectedTarget.subjectId)
      ? selectedTarget
      : { subjectId: recentSubjects[0]?.id ?? null, bookId: null, planId: null };
  const pomodoro =
    settings.timerMode === 'pomodoro' ? (editedPomodoro ?? getDefaultPomodoro(settings)) : null;
  const detail = pomodoro
    ? t('timer.plannedFocus', {
        duration: formatDuration(pomodoro.focusMinutes * pomodoro.cycleCount),
      })
    : t('timer.ready');

  return (
    <>
      <View style={styles.main}>
        <TargetPicker value={target} onChange={setSelectedTarget} />
        <TimerDial pomodoro={pomodoro} progress={getTimerProgress(pomodoro, 0)} detail={detail} />
        <Row style={styles.buttons}>
          <Button
            size="large"
            icon={Play}
            label={t('timer.start')}
            onPress={() => startTimer(target, editedPomodoro)}
            style={styles.primaryButton}
          />
        </Row>
      </View>
      {pomodoro && (
        <RowGroup>
          <PomodoroFields
            value={pomodoro}
            hint={t('timer.pomodoro.sessionHint')}
            onChange={setEditedPomodoro}
          />
        </RowGroup>
      )}
    </>
  );
}
