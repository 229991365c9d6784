import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../../components/atoms/Chip';
import { useAppData } from '../../../../context/StoreContext';
import { findById } from '../../../../domain/collections/entity';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import type { TimerTarget } from '../../../../domain/timer/timerSession';
import { TargetSheet } from './TargetSheet';

interface TargetPickerProps {
  value: TimerTarget;
  onChange(target: TimerTarget): void;
}

/** A chip that names the subject and the book, and opens the sheet that changes them. */
export function TargetPicker({ value, onChange }: TargetPickerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allSubjects = useAppData(data => data.subjects);
  const books = useAppData(data => data.books);
  const [isOpen, setIsOpen] = useState(false);

  const subjects = listSelectableSubjects(allSubjects, value.subjectId);
  const subject = findById(subjects, value.subjectId);
  const book = findById(books, value.bookId);
  const subjectLabel = subject?.name ?? t('timer.chooseSubject');
  const label = book ? `${subjectLabel} · ${book.title}` : subjectLabel;

  function handleAddSubject() {
    setIsOpen(false);
    navigation.navigate('SubjectEditor');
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
