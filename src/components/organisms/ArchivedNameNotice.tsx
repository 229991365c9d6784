import { useAppData, useAppStore } from '../../context/StoreContext';
import { findSubjectByName } from '../../domain/subjects/subjectForm';
import { useLocale } from '../../i18n/LocaleContext';
import { saveSubject } from '../../stores/subjectActions';
import { Notice } from '../molecules/Notice';

interface ArchivedNameNoticeProps {
  name: string;
  onRestored(subjectId: string): void;
}

/** Offers to restore the archived subject called `name`, if there is one. */
export function ArchivedNameNotice({ name, onRestored }: ArchivedNameNoticeProps) {
  const { t } = useLocale();
  const store = useAppStore();
  const subject = useAppData(data => findSubjectByName(data.subjects, name));
  if (!subject?.archived) {
    return null;
  }

  const handleRestore = () => {
    saveSubject(store, { ...subject, archived: false });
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
