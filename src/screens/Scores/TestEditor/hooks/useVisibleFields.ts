import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useToday } from '../../../../context/TodayContext';
import { listVisibleFields, type ResultField } from '../../../../domain/scores/resultFields';
import type { TestFormInput } from '../../../../domain/scores/testForm';

export function useIsFutureTest(): boolean {
  const today = useToday();
  return useWatch<TestFormInput, 'date'>({ name: 'date' }) > today;
}

/** Returns the fields to show in the row `rowIndex` (default: for the test as a whole). */
export function useVisibleFields(rowIndex?: number): ResultField[] {
  const { control, getValues } = useFormContext<TestFormInput>();
  const type = useWatch({ control, name: 'type' });
  const isFutureTest = useIsFutureTest();

  // The values are not watched, so that a field stays while the student erases its text.
  return useMemo(() => {
    const values = rowIndex === undefined ? getValues() : getValues(`rows.${rowIndex}`);
    return listVisibleFields(type, isFutureTest, values);
  }, [type, isFutureTest, rowIndex, getValues]);
}
