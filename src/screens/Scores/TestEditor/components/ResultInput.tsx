import { useFormContext } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';
import { TextField } from '../../../../components/molecules/TextField';
import type { ResultField } from '../../../../domain/scores/resultFields';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useFieldProps } from '../../../../hooks/useFieldProps';
import { useLocale } from '../../../../i18n/LocaleContext';
import { createThemedStyles, fonts } from '../../../../theme';

/** At a font scale of 1. The widest label is that of `targetDeviation`; `rank` fits `12345/380000`. */
const MIN_WIDTHS: Record<ResultField, number> = {
  score: 52,
  maxScore: 52,
  targetScore: 52,
  classAverage: 52,
  deviation: 60,
  targetDeviation: 70,
  rank: 114,
};

export interface ResultRowProps {
  rowIndex: number;
  isLastRow: boolean;
}

interface ResultInputProps extends ResultRowProps {
  subjectName: string;
  fieldName: ResultField;
}

/**
 * One field of a subject's row. Its return key moves to the same field of the next row. It is too
 * narrow for an error message, which the row shows under it.
 */
export function ResultInput({ subjectName, rowIndex, isLastRow, fieldName }: ResultInputProps) {
  const { t } = useLocale();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { control, getValues, setValue, setFocus } = useFormContext<TestFormInput>();
  // An edit can resolve the error of another field, as a higher max score does for the score.
  const field = useFieldProps(control, `rows.${rowIndex}.${fieldName}`, [
    'rows',
    'date',
    'passMark',
    'deviation',
    'rank',
  ]);

  function handleChangeText(text: string) {
    const name = `rows.${rowIndex}.editedFields` as const;
    if (!getValues(name).includes(fieldName)) {
      setValue(name, [...getValues(name), fieldName]);
    }
    field.onChange(text);
  }

  return (
    <View style={[styles.container, { flexBasis: MIN_WIDTHS[fieldName] * fontScale }]}>
      <TextField
        ref={field.ref}
        label={t(`scores.fields.${fieldName}`)}
        aria-label={t(`scores.editor.fieldLabels.${fieldName}`, { subject: subjectName })}
        value={field.value}
        inputMode={fieldName === 'rank' ? 'text' : 'decimal'}
        selectTextOnFocus
        enterKeyHint={isLastRow ? 'done' : 'next'}
        submitBehavior={isLastRow ? 'blurAndSubmit' : 'submit'}
        onChangeText={handleChangeText}
        onSubmitEditing={
          isLastRow ? undefined : () => setFocus(`rows.${rowIndex + 1}.${fieldName}`)
        }
        style={[
          styles.input,
          fieldName === 'score' && styles.score,
          !!field.error && styles.invalid,
        ]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flexGrow: 1 },
  input: { paddingHorizontal: 0, textAlign: 'center' },
  score: { fontFamily: fonts.bold },
  invalid: { borderColor: colors.danger },
}));
