import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '../../../../components/atoms/IconButton';
import { useAppData } from '../../../../context/StoreContext';
import type { LocalDate } from '../../../../domain/dates/localDate';
import { useLocale } from '../../../../i18n/LocaleContext';
import { QuickAddSheet } from './QuickAddSheet';

/** Opens the choices for `date`, or Plan Editor while there is no subject to choose. */
export function QuickAddButton({ date }: { date: LocalDate }) {
  const { t, formatDate } = useLocale();
  const navigation = useNavigation();
  const hasSubjects = useAppData(data => data.subjects.some(subject => !subject.archived));
  const [isOpen, setIsOpen] = useState(false);

  function openEditor() {
    setIsOpen(false);
    navigation.navigate('PlanEditor', { date });
  }

  return (
    <>
      <IconButton
        icon={Plus}
        label={t('plans.week.addOnDate', { date: formatDate(date, 'long') })}
        onPress={hasSubjects ? () => setIsOpen(true) : openEditor}
      />
      {isOpen && (
        <QuickAddSheet date={date} onNewPlan={openEditor} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
