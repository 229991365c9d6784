import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Chip } from '../../../../components/atoms/Chip';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { findById } from '../../../../domain/collections/entity';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import { changeTargetSubject, type TimerTarget } from '../../../../domain/timer/timerSession';
import { useOpenScreen } from '../../../../hooks/useOpenScreen';
import { useLocale } from '../../../../i18n/LocaleContext';
import { TargetSheet } from './TargetSheet';

interface TargetPickerProps {
  value: TimerTarget;
  onChange(target: TimerTarget): void;
}

/** A chip that names the subject and the book, and opens the sheet that changes them. */
export function TargetPicker({ value, onChange }: TargetPickerProps) {
  const { t } = useLocale();
  const store = useAppStore();
  const openScreen = useOpenScreen();
  const allSubjects = useAppData(data => data.subjects);
  const books = useAppData(data => data.books);
  const [isOpen, setIsOpen] = useState(false);

  const subjects = listSelectableSubjects(allSubjects, value.subjectId);
  const subject = findById(subjects, value.subjectId);
  const book = findById(books, value.bookId);
  const subjectLabel = subject?.name ?? t('timer.chooseSubject');
  const label = book ? `${subjectLabel} · ${book.title}` : subjectLabel;

  async function handleAddSubject() {
    setIsOpen(false);
    await openScreen('SubjectEditor');
    const addedSubject = store.getState().subjects.find(({ id }) => !findById(allSubjects, id));
    if (addedSubject) {
      onChange(changeTargetSubject(value, addedSubject.id));
    }
  }

  if (subjects.length === 0) {
    return <Chip icon={Plus} label={t('subjects.add')} onPress={handleAddSubject} />;
  }
  return (
    <>
      <Chip
        label={label}
        aria-label={t('common.labelledValue', { label: t('subjects.subject'), value: label })}
        dotColor={subject?.color}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TargetSheet
          subjects={subjects}
          initialTarget={value}
          onConfirm={onChange}
          onAddSubject={handleAddSubject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
