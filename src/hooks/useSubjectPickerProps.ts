import { useAppData, useAppStore } from '../context/StoreContext';
import { addSubject } from '../stores/subjectActions';

/** Returns the props that connect a `SubjectPicker` to the store. */
export function useSubjectPickerProps() {
  const store = useAppStore();
  const subjects = useAppData(data => data.subjects);

  return { subjects, onCreate: (name: string) => addSubject(store, name) };
}
