import type { Subject } from '../../domain/subjects/subject';
import { Chip } from '../atoms/Chip';

interface SubjectChipsProps {
  subjects: readonly Subject[];
  /** The id of the selected subject. */
  value: string | null;
  onChange(subjectId: string): void;
}

/** A radio chip for each of `subjects`, for a `ChipGroup`. */
export function SubjectChips({ subjects, value, onChange }: SubjectChipsProps) {
  return subjects.map(({ id, name, color }) => (
    <Chip
      key={id}
      label={name}
      dotColor={color}
      isSelected={id === value}
      onPress={() => onChange(id)}
    />
  ));
}
