import { createContext, useContext, useImperativeHandle, type RefObject } from 'react';

/** Resolves to false if the nested form is invalid. */
export type SubmitNestedForm = () => Promise<boolean>;

export const NestedFormContext = createContext<RefObject<SubmitNestedForm | null> | null>(null);

/** Makes the enclosing editor's Save call `submitForm` first, so that its typed input is not lost. */
export function useNestedForm(submitForm: SubmitNestedForm | null): void {
  useImperativeHandle<SubmitNestedForm | null, SubmitNestedForm | null>(
    useContext(NestedFormContext),
    () => submitForm,
  );
}
