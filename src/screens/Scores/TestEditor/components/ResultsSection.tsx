import { useFormContext } from 'react-hook-form';
import { RowGroup } from '../../../../components/molecules/RowGroup';
import { useDialogs } from '../../../../context/DialogContext';
import { hasEnteredResult } from '../../../../domain/scores/resultRows';
import type { TestFormInput } from '../../../../domain/scores/testForm';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { ResultRowsState } from '../hooks/useResultRows';
import { useIsFutureTest } from '../hooks/useVisibleFields';
import { AddSubjectCard } from './AddSubjectCard';
import { ResultRowFields } from './ResultRowFields';

export function ResultsSection({ rowsState }: { rowsState: ResultRowsState }) {
  const { t } = useLocale();
  const { requestConfirmation } = useDialogs();
  const { getValues } = useFormContext<TestFormInput>();
  const section = useIsFutureTest() ? 'targets' : 'results';
  const { rowKeys, addRow, removeRow } = rowsState;

  async function handleRemove(rowIndex: number) {
    if (
      !hasEnteredResult(getValues(`rows.${rowIndex}`)) ||
      (await requestConfirmation(t('scores.editor.removeDialog', { returnObjects: true })))
    ) {
      removeRow(rowIndex);
    }
  }

  return (
    <>
      {rowKeys.length > 0 && (
        <RowGroup
          title={t(`scores.editor.${section}`)}
          footnote={t(`scores.editor.${section}Hint`)}
        >
          {rowKeys.map((rowKey, rowIndex) => (
            <ResultRowFields
              key={rowKey}
              rowIndex={rowIndex}
              isLastRow={rowIndex === rowKeys.length - 1}
              onRemove={() => handleRemove(rowIndex)}
            />
          ))}
        </RowGroup>
      )}
      <AddSubjectCard onAdd={addRow} />
    </>
  );
}
