import X from 'lucide-react-native/icons/x';
import { useFormContext, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { ColorDot } from '../../../../components/atoms/ColorDot';
import { FieldError } from '../../../../components/atoms/FieldError';
import { IconButton } from '../../../../components/atoms/IconButton';
import { Row } from '../../../../components/atoms/Row';
import { Stack } from '../../../../components/atoms/Stack';
import { Text } from '../../../../components/atoms/Text';
import { TextField } from '../../../../components/molecules/TextField';
import { ArchivedNameNotice } from '../../../../components/organisms/ArchivedNameNotice';
import { trimText } from '../../../../domain/input/textInput';
import type { ResultField } from '../../../../domain/scores/resultFields';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { toSubjectInput } from '../../../../domain/subjects/subjectForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { spacing } from '../../../../theme';
import { useVisibleFields } from '../hooks/useVisibleFields';
import { ResultInput, type ResultRowProps } from './ResultInput';

/** Points on the first line, and the standing among other students on the second. */
const FIELD_LINES: readonly (readonly ResultField[])[] = [
  ['score', 'maxScore', 'targetScore', 'classAverage'],
  ['deviation', 'targetDeviation', 'rank'],
];
const MAX_FIELDS_PER_LINE = 4;

function splitIntoLines(fields: readonly ResultField[]) {
  return fields.length > MAX_FIELDS_PER_LINE
    ? FIELD_LINES.map(line => line.filter(field => fields.includes(field)))
    : [fields];
}

interface ResultRowFieldsProps extends ResultRowProps {
  onRemove(): void;
}

export function ResultRowFields({ onRemove, ...rowProps }: ResultRowFieldsProps) {
  const { rowIndex } = rowProps;
  const { t } = useLocale();
  const getSubject = useSubjectLookup();
  const { control, setFocus } = useFormContext<TestFormInput>();
  const { errors } = useFormState({ control, name: `rows.${rowIndex}` });
  const { value, onChange, ...nameProps } = useFieldProps(control, `rows.${rowIndex}.subject`, [
    'rows',
  ]);
  const visibleFields = useVisibleFields(rowIndex);
  const subject = value.id === '' ? undefined : getSubject(value.id);
  const subjectName = subject?.name ?? (trimText(value.newName) || t('subjects.newTitle'));

  return (
    <Stack gap="sm" style={styles.container}>
      <Row align={subject ? 'center' : 'flex-start'}>
        {subject ? (
          <>
            <ColorDot color={subject.color} />
            <Text preset="bodyStrong" fill>
              {subject.name}
            </Text>
          </>
        ) : (
          <Stack fill gap="sm">
            <TextField
              label={t('subjects.name')}
              placeholder={t('subjects.namePlaceholder')}
              enterKeyHint="next"
              submitBehavior="submit"
              value={value.newName}
              onChangeText={newName => onChange({ id: '', newName })}
              onSubmitEditing={() => setFocus(`rows.${rowIndex}.${visibleFields[0] ?? 'score'}`)}
              {...nameProps}
            />
            <ArchivedNameNotice
              name={value.newName}
              onRestored={subjectId => onChange(toSubjectInput(subjectId))}
            />
          </Stack>
        )}
        <IconButton
          icon={X}
          variant="plain"
          label={t('scores.editor.removeSubject', { subject: subjectName })}
          onPress={onRemove}
          style={styles.removeButton}
        />
      </Row>
      {subject && <FieldError message={nameProps.error} />}
      {splitIntoLines(visibleFields).map((fieldNames, lineIndex) => (
        <Stack key={lineIndex} gap="xs">
          <Row wrap gap="xs" align="flex-end">
            {fieldNames.map(fieldName => (
              <ResultInput
                key={fieldName}
                fieldName={fieldName}
                subjectName={subjectName}
                {...rowProps}
              />
            ))}
          </Row>
          {fieldNames.map(fieldName => (
            <FieldError key={fieldName} message={errors.rows?.[rowIndex]?.[fieldName]?.message} />
          ))}
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: spacing.md },
  // The negative margin keeps the touch target from increasing the row's height.
  removeButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
