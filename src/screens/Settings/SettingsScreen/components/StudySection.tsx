import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Shapes from 'lucide-react-native/icons/shapes';
import Target from 'lucide-react-native/icons/target';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { useAppData } from '../../../../context/StoreContext';
import { useToast } from '../../../../context/ToastContext';
import { listWeekdays } from '../../../../domain/dates/localDate';
import { getDayStartTime, MAX_DAY_START_HOUR } from '../../../../domain/dates/studyDate';
import { listShiftedStartTimes } from '../../../../domain/plans/planReminders';
import { DEFAULT_SETTINGS } from '../../../../domain/settings/settings';
import { useSettingProps } from '../../../../hooks/useSettingProps';
import { useLocale } from '../../../../i18n/LocaleContext';

/** A time before the day start is on the next calendar day, so a new hour can move reminders. */
function DayStartRow() {
  const { t, formatLabel, formatTime } = useLocale();
  const showToast = useToast();
  const data = useAppData(appData => appData);
  const { value, onChange } = useSettingProps('dayStartHour');

  function formatReminderShift(hour: number): string | undefined {
    const times = formatLabel(listShiftedStartTimes(data, hour, Date.now()).map(formatTime));
    return times
      ? t(hour > value ? 'settings.remindersLater' : 'settings.remindersEarlier', { times })
      : undefined;
  }

  function handleChange(hour: number) {
    const message = formatReminderShift(hour);
    onChange(hour);
    if (message) {
      showToast({ message });
    }
  }

  return (
    <SelectRow
      icon={MoonStar}
      label={t('settings.dayStartsAt')}
      hint={t('settings.dayStartsAtHint')}
      options={Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
        value: hour,
        label: hour === 0 ? t('settings.midnight') : formatTime(getDayStartTime(hour)),
        description: formatReminderShift(hour),
      }))}
      value={value}
      onChange={handleChange}
    />
  );
}

export function StudySection() {
  const { t, formatWeekday } = useLocale();
  const navigation = useNavigation();
  const weekStartProps = useSettingProps('weekStartsOn');

  const weekdayOptions = listWeekdays(DEFAULT_SETTINGS.weekStartsOn).map(weekday => ({
    value: weekday,
    label: formatWeekday(weekday, 'weekdayLong'),
  }));

  return (
    <RowGroup title={t('settings.study')}>
      <ListRow
        icon={Shapes}
        label={t('subjects.title')}
        onPress={() => navigation.navigate('Subjects')}
      />
      <ListRow
        icon={Target}
        label={t('settings.goals')}
        onPress={() => navigation.navigate('Goals')}
      />
      <SelectRow
        icon={CalendarRange}
        label={t('settings.weekStartsOn')}
        options={weekdayOptions}
        {...weekStartProps}
      />
      <DayStartRow />
    </RowGroup>
  );
}
