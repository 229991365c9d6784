import Play from 'lucide-react-native/icons/play';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '../../../../components/atoms/Chip';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { listRecentSubjects } from '../../../../domain/records/recentSubjects';
import { getSubjectTarget } from '../../../../domain/timer/timerTarget';
import { useStartTimer } from '../../../../hooks/useStartTimer';
import { useLocale } from '../../../../i18n/LocaleContext';

const MAX_CHIP_COUNT = 6;

/** Starts the timer for a recent subject. During a session, the bar above the tabs replaces it. */
export function TimerChips() {
  const { t } = useLocale();
  const store = useAppStore();
  const startTimer = useStartTimer();
  const hasSession = useAppData(data => data.timerSession !== null);
  const recentSubjects = useAppData(
    useShallow(({ subjects, records }) =>
      listRecentSubjects(subjects, records).slice(0, MAX_CHIP_COUNT),
    ),
  );

  if (hasSession || recentSubjects.length === 0) {
    return null;
  }
  return (
    <ChipGroup isScrollable>
      {recentSubjects.map(({ id, name, color }) => (
        <Chip
          key={id}
          label={name}
          aria-label={t('timer.startSubject', { name })}
          dotColor={color}
          trailingIcon={Play}
          onPress={() => startTimer(getSubjectTarget(store.getState(), id))}
        />
      ))}
    </ChipGroup>
  );
}
