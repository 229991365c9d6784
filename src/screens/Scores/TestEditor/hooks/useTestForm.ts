import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAppData, useAppStore } from '../../../../context/StoreContext';
import { useToday } from '../../../../context/TodayContext';
import { findById } from '../../../../domain/collections/entity';
import { findTestEntities } from '../../../../domain/scores/testChanges';
import {
  createTestFormSchema,
  type TestFormInput,
  type TestFormValues,
} from '../../../../domain/scores/testForm';
import { createNewTestInput, toTestFormInput } from '../../../../domain/scores/testFormInput';
import { useSubjectInputSchema } from '../../../../hooks/useSubjectInputSchema';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { StackParamList } from '../../../../navigation/types';
import { saveTest } from '../../../../stores/scoreActions';

export function useTestForm({ testId, ...prefill }: StackParamList['TestEditor']) {
  const { t } = useLocale();
  const store = useAppStore();
  const today = useToday();
  const subjectSchema = useSubjectInputSchema();
  const isStored = useAppData(data => findById(data.tests, testId) !== undefined);

  // Read once: the screen keeps rendering during its exit transition after a delete.
  const [original] = useState(() => findTestEntities(store.getState(), testId));
  const [defaultValues] = useState(() =>
    original
      ? toTestFormInput(original, store.getState().subjects)
      : createNewTestInput(store.getState(), prefill, today),
  );
  const storedTest = original?.test;
  const schema = createTestFormSchema({
    storedTest,
    today,
    subjectSchema,
    messages: t('scores.errors', { returnObjects: true }),
    formatAboveMaxMessage: (field, maxScore) => t(`scores.aboveMaxErrors.${field}`, { maxScore }),
  });
  const form = useForm<TestFormInput, unknown, TestFormValues>({
    resolver: zodResolver(schema),
    defaultValues,
  });

  // Another attempt at a past paper lacks only its scores.
  const isNewAttempt = prefill.pastPaper !== undefined;
  useEffect(() => {
    if (isNewAttempt) {
      form.setFocus('rows.0.score');
    }
  }, [form, isNewAttempt]);

  return {
    form,
    storedTest,
    isDeleted: storedTest && !isStored,
    saveForm: (values: TestFormValues) => saveTest(store, values, original),
  };
}
