import { useController, useFormContext } from 'react-hook-form';
import { Stack } from '../../../../components/atoms/Stack';
import { TextField } from '../../../../components/molecules/TextField';
import type { ResultField } from '../../../../domain/scores/resultRows';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import type { Subject } from '../../../../domain/subjects/subject';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, fonts } from '../../../../theme';

export interface ResultRowProps {
  subject: Subject;
  rowIndex: number;
  isLastRow: boolean;
}

/**
 * One field of a subject's row. Its return key moves to the same field of the next row. It is too
 * narrow for an error message, which the row shows under it.
 */
export function ResultInput({
  subject,
  rowIndex,
  isLastRow,
  fieldName,
}: ResultRowProps & { fieldName: ResultField }) {
  const { t } = useLocale();
  const styles = useStyles();
  const { control, setFocus } = useFormContext<TestFormInput>();
  const { field, fieldState } = useController({
    control,
    name: `rows.${rowIndex}.${fieldName}`,
    // An edit can resolve the error of another field, as a higher max score does for the score.
    rules: { deps: 'rows' },
  });

  return (
    <Stack fill>
      <TextField
        ref={field.ref}
        label={t(`scores.fields.${fieldName}`)}
        aria-label={t(`scores.editor.fieldLabels.${fieldName}`, { subject: subject.name })}
        value={field.value}
        inputMode={fieldName === 'rank' ? 'text' : 'decimal'}
        selectTextOnFocus
        enterKeyHint={isLastRow ? 'done' : 'next'}
        submitBehavior={isLastRow ? 'blurAndSubmit' : 'submit'}
        onChangeText={field.onChange}
        onSubmitEditing={
          isLastRow ? undefined : () => setFocus(`rows.${rowIndex + 1}.${fieldName}`)
        }
        style={[
          styles.input,
          fieldName === 'score' && styles.score,
          fieldState.invalid && styles.invalid,
        ]}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(colors => ({
  input: { paddingHorizontal: 0, textAlign: 'center' },
  score: { fontFamily: fonts.bold },
  invalid: { borderColor: colors.danger },
}));
