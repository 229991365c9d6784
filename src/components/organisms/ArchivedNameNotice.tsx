import { useAppData, useAppStore } from '../../context/StoreContext';
import { useToday } from '../../context/TodayContext';
import { findSubjectByName } from '../../domain/subjects/subjectForm';
import { useLocale } from '../../i18n/LocaleContext';
import { setSubjectArchived } from '../../stores/subjectActions';
import { Notice } from '../molecules/Notice';

interface ArchivedNameNoticeProps {
  name: string;
  onRestored(subjectId: string): void;
}

/** Offers to restore the archived subject called `name`, if there is one. */
export function ArchivedNameNotice({ name, onRestored }: ArchivedNameNoticeProps) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const subject = useAppData(data => findSubjectByName(data.subjects, name));
  if (!subject?.archived) {
    return null;
  }

  const handleRestore = () => {
    setSubjectArchived(store, subject.id, false, today);
    onRestored(subject.id);
  };

  return (
    <Notice
      tone="neutral"
      message={t('subjects.archivedName', { name: subject.name })}
      action={{ label: t('subjects.restoreNamed', { name: subject.name }), onPress: handleRestore }}
    />
  );
}
