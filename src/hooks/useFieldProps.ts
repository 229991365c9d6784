import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

/**
 * Returns the props that bind a picker to the form field `name`. After a failed submit, a change
 * also revalidates `dependentNames`.
 */
export function useFieldProps<Input extends FieldValues, Name extends FieldPath<Input>, Output>(
  control: Control<Input, unknown, Output>,
  name: Name,
  dependentNames?: FieldPath<Input>[],
) {
  const { isSubmitted } = useFormState({ control, name });
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: isSubmitted ? dependentNames : undefined },
  });

  // It keeps its identity, as `field.ref` does, so a memoised picker renders only when its value changes.
  const onChange: (value: FieldPathValue<Input, Name>) => void = field.onChange;
  return {
    // A failed submit focuses the first invalid field that attaches its ref.
    ref: field.ref,
    value: field.value,
    error: fieldState.error?.message,
    onChange,
  };
}
