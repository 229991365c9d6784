import { useFormContext, useFormState, type UseFieldArrayReturn } from 'react-hook-form';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useDialogs } from '../../../../context/DialogContext';
import { hasEnteredResult, toResultRow } from '../../../../domain/scores/resultRows';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useSubjectLookup } from '../../../../hooks/useSubjectLookup';
import { useLocale } from '../../../../i18n/LocaleContext';
import { AddSubjectCard } from './AddSubjectCard';
import { ResultRowFields } from './ResultRowFields';

export function ResultsSection({ rowArray }: { rowArray: UseFieldArrayReturn<TestFormInput> }) {
  const { t } = useLocale();
  const { requestConfirmation } = useDialogs();
  const getSubject = useSubjectLookup();
  const { control, getValues } = useFormContext<TestFormInput>();
  const { errors } = useFormState({ control, name: 'rows' });
  const { fields: rows, append, remove } = rowArray;

  async function handleRemove(rowIndex: number) {
    if (
      !hasEnteredResult(getValues(`rows.${rowIndex}`)) ||
      (await requestConfirmation(t('scores.editor.removeDialog', { returnObjects: true })))
    ) {
      remove(rowIndex);
    }
  }

  function handleAdd(subjectId: string) {
    append(toResultRow({ subjectId }), { focusName: `rows.${rows.length}.score` });
  }

  return (
    <>
      {rows.length > 0 && (
        <RowGroup title={t('scores.editor.results')} footnote={t('scores.editor.resultsHint')}>
          {rows.map((row, rowIndex) => (
            <ResultRowFields
              key={row.id}
              subject={getSubject(row.subjectId)}
              rowIndex={rowIndex}
              isLastRow={rowIndex === rows.length - 1}
              onRemove={() => handleRemove(rowIndex)}
            />
          ))}
        </RowGroup>
      )}
      <AddSubjectCard
        rows={rows}
        error={(errors.rows?.root ?? errors.rows)?.message}
        onAdd={handleAdd}
      />
    </>
  );
}
