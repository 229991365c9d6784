import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Chip } from '../../../../components/atoms/Chip';
import { ChipGroup } from '../../../../components/molecules/ChipGroup';
import { Notice } from '../../../../components/molecules/Notice';
import { SubjectChips } from '../../../../components/molecules/SubjectChips';
import { Sheet } from '../../../../components/organisms/Sheet';
import { useAppData } from '../../../../context/StoreContext';
import { listSelectableBooks } from '../../../../domain/books/bookProgress';
import { findById } from '../../../../domain/collections/entity';
import type { Subject } from '../../../../domain/subjects/subject';
import type { TimerTarget } from '../../../../domain/timer/timerSession';
import { changeTargetSubject } from '../../../../domain/timer/timerTarget';
import { useLocale } from '../../../../i18n/LocaleContext';

interface TargetSheetProps {
  subjects: readonly Subject[];
  initialTarget: TimerTarget;
  onConfirm(target: TimerTarget): void;
  onAddSubject(): void;
  /** Also called after a confirmation. */
  onClose(): void;
}

export function TargetSheet({
  subjects,
  initialTarget,
  onConfirm,
  onAddSubject,
  onClose,
}: TargetSheetProps) {
  const { t } = useLocale();
  const books = useAppData(data => data.books);
  const records = useAppData(data => data.records);
  const session = useAppData(data => data.timerSession);
  const [target, setTarget] = useState(initialTarget);
  const subjectBooks = listSelectableBooks(books, records, target.subjectId, target.bookId);
  const loggedBook = session?.progressEntries.length ? findById(books, session.bookId) : undefined;

  function handleDone() {
    onClose();
    onConfirm(target);
  }

  return (
    <Sheet title={t(session ? 'timer.correctionTitle' : 'timer.targetTitle')} onClose={onClose}>
      {session && <Notice tone="neutral" message={t('timer.correctionHint')} />}
      <Caption>{t('subjects.subject')}</Caption>
      <ChipGroup>
        <SubjectChips
          subjects={subjects}
          value={target.subjectId}
          onChange={subjectId =>
            setTarget(changeTargetSubject({ books, records }, initialTarget, subjectId))
          }
        />
        <Chip
          icon={Plus}
          label={t('subjects.newChip')}
          aria-label={t('subjects.newTitle')}
          onPress={onAddSubject}
        />
      </ChipGroup>
      {books.length > 0 && (
        <>
          <Caption>{t('books.book')}</Caption>
          <ChipGroup>
            <Chip
              label={t('timer.noBook')}
              isSelected={!findById(subjectBooks, target.bookId)}
              onPress={() => setTarget({ ...target, bookId: null })}
            />
            {subjectBooks.map(({ id, title }) => (
              <Chip
                key={id}
                label={title}
                isSelected={id === target.bookId}
                onPress={() => setTarget({ ...target, bookId: id })}
              />
            ))}
          </ChipGroup>
        </>
      )}
      {loggedBook && loggedBook.id !== target.bookId && (
        <Notice message={t('timer.progressRemoval', { title: loggedBook.title })} />
      )}
      <Button label={t('common.done')} onPress={handleDone} />
    </Sheet>
  );
}
