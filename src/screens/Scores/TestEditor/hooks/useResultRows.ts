import { useState } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { applyRowTemplate, createSubjectRow, sortRows } from '../../../../domain/scores/resultRows';
import type { TestType } from '../../../../domain/scores/score';
import type { TestFormInput, TestFormValues } from '../../../../domain/scores/testForm';
import { getRowTemplate } from '../../../../domain/scores/testFormInput';

export type ResultRowsState = ReturnType<typeof useResultRows>;

/** The subject rows of `form`, and each action that adds, removes or refills them. */
export function useResultRows(
  form: UseFormReturn<TestFormInput, unknown, TestFormValues>,
  isNewTest: boolean,
) {
  const store = useAppStore();
  const today = useToday();
  const { fields, insert, remove, replace } = useFieldArray({
    control: form.control,
    name: 'rows',
  });
  const [removedSubjectIds] = useState(() => new Set<string>());
  const getTemplate = (type: TestType) => getRowTemplate(store.getState(), type);

  /** An empty `subjectId` adds a row that names a new subject. */
  function addRow(subjectId: string) {
    const { type, date, rows } = form.getValues();
    const row = createSubjectRow(getTemplate(type), subjectId);
    const rowIndex = sortRows([...rows, row], store.getState().subjects).indexOf(row);
    const valueField = date > today ? 'targetScore' : 'score';
    insert(rowIndex, row, { focusName: `rows.${rowIndex}.${subjectId ? valueField : 'subject'}` });
  }

  function removeRow(rowIndex: number) {
    removedSubjectIds.add(form.getValues(`rows.${rowIndex}.subject.id`));
    remove(rowIndex);
  }

  /** On a new test, also applies the template of `nextType`. */
  function changeType(nextType: TestType) {
    const { type, rows } = form.getValues();
    form.setValue('type', nextType, { shouldDirty: true });
    if (isNewTest && nextType !== type) {
      form.clearErrors('rows');
      replace(applyRowTemplate(rows, getTemplate(nextType), removedSubjectIds));
    }
  }

  return { rowKeys: fields.map(field => field.id), addRow, removeRow, changeType };
}
