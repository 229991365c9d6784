import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { Chip } from '../../../../components/atoms/Chip';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { findById } from '../../../../domain/collections/entity';
import { listSelectableSubjects } from '../../../../domain/subjects/subject';
import type { TimerTarget } from '../../../../domain/timer/timerSession';
import { changeTargetSubject, getIdleTarget } from '../../../../domain/timer/timerTarget';
import { useOpenScreen } from '../../../../hooks/useOpenScreen';
import { useLocale } from '../../../../i18n/LocaleContext';
import { setTimerTarget } from '../../../../stores/timerActions';
import { getTimerDraft } from '../../../../stores/timerDraft';
import { TargetSheet } from './TargetSheet';

/** Returns the target of the session, or of the next one while the timer is idle. */
function useTimerTarget(): TimerTarget {
  const draftTarget = useStore(getTimerDraft(useAppStore()), draft => draft.target);
  return useAppData(
    useShallow(data => {
      const { subjectId, bookId, planId } = data.timerSession ?? getIdleTarget(data, draftTarget);
      return { subjectId, bookId, planId };
    }),
  );
}

/** A chip that names the subject and the book, and opens the sheet that changes them. */
export function TargetPicker() {
  const { t } = useLocale();
  const store = useAppStore();
  const openScreen = useOpenScreen();
  const target = useTimerTarget();
  const allSubjects = useAppData(data => data.subjects);
  const books = useAppData(data => data.books);
  const [isOpen, setIsOpen] = useState(false);

  const subjects = listSelectableSubjects(allSubjects, target.subjectId);
  const subject = findById(subjects, target.subjectId);
  const book = findById(books, target.bookId);
  const subjectLabel = subject?.name ?? t('timer.chooseSubject');
  const label = book ? `${subjectLabel} · ${book.title}` : subjectLabel;

  async function handleAddSubject() {
    setIsOpen(false);
    await openScreen('SubjectEditor');
    const addedSubject = store.getState().subjects.find(({ id }) => !findById(allSubjects, id));
    if (addedSubject) {
      setTimerTarget(store, changeTargetSubject(store.getState(), target, addedSubject.id));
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
          initialTarget={target}
          onConfirm={selectedTarget => setTimerTarget(store, selectedTarget)}
          onAddSubject={handleAddSubject}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
