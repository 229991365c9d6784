import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { findById } from '../../../../domain/collections/entity';
import { listTemplateRows, replaceTemplateRows } from '../../../../domain/scores/resultRows';
import type { TestType } from '../../../../domain/scores/score';
import {
  applyTestForm,
  createTestFormSchema,
  toTestFormInput,
  type TestFormInput,
  type TestFormValues,
} from '../../../../domain/scores/testForm';
import { listScoredTests } from '../../../../domain/scores/testHistory';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackParamList } from '../../../../navigation/types';
import { saveTest } from '../../../../stores/scoreActions';

export function useTestForm({ testId, testType }: StackParamList['TestEditor']) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();

  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [tests] = useState(() => listScoredTests(store.getState()));
  const storedTest = findById(tests, testId);
  const getTemplate = (type: TestType) => listTemplateRows(tests, store.getState().subjects, type);

  const [defaultValues] = useState((): TestFormInput => {
    if (storedTest) {
      return toTestFormInput(storedTest);
    }
    const type = testType ?? tests.at(-1)?.type ?? 'regular';
    return { name: '', type, date: today, examYear: '', rows: getTemplate(type) };
  });
  const schema = createTestFormSchema({
    storedTest,
    today,
    messages: t('scores.errors', { returnObjects: true }),
    formatAboveMaxMessage: (field, maxScore) => t(`scores.aboveMaxErrors.${field}`, { maxScore }),
  });
  const form = useForm<TestFormInput, unknown, TestFormValues>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const rowArray = useFieldArray({ control: form.control, name: 'rows' });

  /** On a new test, also replaces the unedited rows with the template of `nextType`. */
  function changeType(nextType: TestType) {
    const { type, rows } = form.getValues();
    form.setValue('type', nextType, { shouldDirty: true });
    if (!storedTest && nextType !== type) {
      form.clearErrors('rows');
      rowArray.replace(replaceTemplateRows(rows, getTemplate(type), getTemplate(nextType)));
    }
  }

  function saveForm(values: TestFormValues) {
    const { test, results } = applyTestForm(storedTest, values);
    saveTest(store, test, results);
  }

  return { form, rowArray, storedTest, changeType, saveForm };
}
