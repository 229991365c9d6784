import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Shapes from 'lucide-react-native/icons/shapes';
import Target from 'lucide-react-native/icons/target';
import { ListRow } from '../../../../components/molecules/ListRow';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { SelectRow } from '../../../../components/organisms/SelectRow';
import { listWeekdays } from '../../../../domain/dates/localDate';
import { getDayStartTime, MAX_DAY_START_HOUR } from '../../../../domain/dates/studyDate';
import { DEFAULT_SETTINGS } from '../../../../domain/settings/settings';
import { useSettingProps } from '../../../../hooks/useSettingProps';
import { useLocale } from '../../../../i18n/LocaleContext';

export function StudySection() {
  const { t, formatWeekday } = useLocale();
  const navigation = useNavigation();
  const weekStartProps = useSettingProps('weekStartsOn');
  const dayStartProps = useSettingProps('dayStartHour');

  const weekdayOptions = listWeekdays(DEFAULT_SETTINGS.weekStartsOn).map(weekday => ({
    value: weekday,
    label: formatWeekday(weekday, 'weekdayLong'),
  }));
  const hourOptions = Array.from({ length: MAX_DAY_START_HOUR + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? t('settings.midnight') : getDayStartTime(hour),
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
      <SelectRow
        icon={MoonStar}
        label={t('settings.dayStartsAt')}
        hint={t('settings.dayStartsAtHint')}
        options={hourOptions}
        {...dayStartProps}
      />
    </RowGroup>
  );
}
