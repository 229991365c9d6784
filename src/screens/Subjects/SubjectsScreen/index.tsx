import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import { Button } from '../../../components/atoms/Button';
import { Card } from '../../../components/atoms/Card';
import { Chip } from '../../../components/atoms/Chip';
import { IconButton } from '../../../components/atoms/IconButton';
import { EmptyState } from '../../../components/molecules/EmptyState';
import { RowContent } from '../../../components/molecules/RowContent';
import { RowGroup } from '../../../components/molecules/RowGroup';
import { Screen } from '../../../components/templates/Screen';
import { useAppData, useAppStore } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import { listSelectableSubjects, sortSubjects } from '../../../domain/subjects/subject';
import { useLocale } from '../../../i18n/LocaleContext';
import type { StackScreenProps } from '../../../navigation/types';
import { moveSubject, setSubjectArchived } from '../../../stores/subjectActions';
import { SubjectRow } from './components/SubjectRow';

export function SubjectsScreen({ navigation }: StackScreenProps<'Subjects'>) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const subjects = useAppData(data => data.subjects);
  const activeSubjects = listSelectableSubjects(subjects);
  const archivedSubjects = sortSubjects(subjects).filter(subject => subject.archived);
  const hasActiveSubjects = activeSubjects.length > 0;
  const handleAdd = () => navigation.navigate('SubjectEditor');

  return (
    <Screen
      title={t('subjects.title')}
      onBack={navigation.goBack}
      actions={
        hasActiveSubjects && (
          <IconButton icon={Plus} variant="primary" label={t('subjects.add')} onPress={handleAdd} />
        )
      }
    >
      {hasActiveSubjects ? (
        <RowGroup>
          {activeSubjects.map((subject, index) => (
            <SubjectRow
              key={subject.id}
              subject={subject}
              isFirst={index === 0}
              isLast={index === activeSubjects.length - 1}
              onEdit={() => navigation.navigate('SubjectEditor', { subjectId: subject.id })}
              onMove={offset => moveSubject(store, subject.id, offset)}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <EmptyState icon={Shapes} message={t('subjects.empty')}>
            <Button icon={Plus} label={t('subjects.add')} onPress={handleAdd} />
          </EmptyState>
        </Card>
      )}
      {archivedSubjects.length > 0 && (
        <RowGroup title={t('subjects.archived')} footnote={t('subjects.archiveHint')}>
          {archivedSubjects.map(subject => (
            <RowContent key={subject.id} label={subject.name} dotColor={subject.color}>
              <Chip
                label={t('subjects.restore')}
                aria-label={t('subjects.restoreNamed', { name: subject.name })}
                onPress={() => setSubjectArchived(store, subject.id, false, today)}
              />
            </RowContent>
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
