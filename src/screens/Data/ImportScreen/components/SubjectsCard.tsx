import { StyleSheet } from 'react-native';
import { Badge } from '../../../../components/atoms/Badge';
import { Button } from '../../../../components/atoms/Button';
import { Caption } from '../../../../components/atoms/Caption';
import { Card } from '../../../../components/atoms/Card';
import { Row } from '../../../../components/atoms/Row';
import { Text } from '../../../../components/atoms/Text';
import { Touchable } from '../../../../components/atoms/Touchable';
import { CardHeader } from '../../../../components/molecules/CardHeader';
import { DividedList } from '../../../../components/molecules/DividedList';
import { PagedList } from '../../../../components/molecules/PagedList';
import { type ImportPreview, type SubjectTotal } from '../../../../domain/import/importPreview';
import { MAX_SUBJECT_NAME_LENGTH } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { CheckMark } from './CheckMark';

const INITIAL_SUBJECT_COUNT = 12;

interface SubjectsCardProps {
  preview: ImportPreview;
  excludedNames: readonly string[];
  onChange(excludedNames: readonly string[]): void;
}

export function SubjectsCard({ preview, excludedNames, onChange }: SubjectsCardProps) {
  const { t, formatDuration, formatLabel } = useLocale();
  const names = preview.subjectTotals.map(({ subject }) => subject.name);
  const hasExclusions = names.some(name => excludedNames.includes(name));

  function renderSubject({ subject: { name, color }, minutes, isNew }: SubjectTotal) {
    const isChecked = !excludedNames.includes(name);
    const otherNames = excludedNames.filter(excludedName => excludedName !== name);
    return (
      <Touchable
        key={name}
        role="checkbox"
        aria-label={formatLabel([name, formatDuration(minutes)])}
        aria-checked={isChecked}
        accessibilityHint={isNew ? t('csvImport.subjects.new') : undefined}
        onPress={() => onChange(isChecked ? [...otherNames, name] : otherNames)}
        style={styles.row}
      >
        <Row gap="md">
          <CheckMark color={color} isChecked={isChecked} />
          <Row fill wrap style={styles.name}>
            <Text color={isChecked ? 'text' : 'textSecondary'}>{name}</Text>
            {isNew && <Badge label={t('csvImport.subjects.new')} />}
          </Row>
          <Text preset="bodyStrong" color={isChecked ? 'text' : 'textSecondary'}>
            {formatDuration(minutes)}
          </Text>
        </Row>
      </Touchable>
    );
  }

  return (
    <Card isRaised gap="xs">
      <CardHeader title={t('csvImport.subjects.title')}>
        <Button
          variant="link"
          label={t(
            hasExclusions ? 'csvImport.subjects.selectAll' : 'csvImport.subjects.selectNone',
          )}
          onPress={() => onChange(hasExclusions ? [] : names)}
          style={styles.selectButton}
        />
      </CardHeader>
      <Caption>{t('csvImport.subjects.hint')}</Caption>
      <PagedList items={preview.subjectTotals} initialCount={INITIAL_SUBJECT_COUNT}>
        {subjectTotals => <DividedList>{subjectTotals.map(renderSubject)}</DividedList>}
      </PagedList>
      {preview.hasShortenedNames && (
        <Caption>{t('csvImport.subjects.shortened', { count: MAX_SUBJECT_NAME_LENGTH })}</Caption>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the label, not its touch target, with the card's content.
  selectButton: { marginVertical: -spacing.md, marginRight: -spacing.lg },
  row: { paddingVertical: spacing.sm },
  name: { rowGap: 0 },
});
