import { findById } from '../collections/entity';
import { createSubject, MAX_SUBJECT_NAME_LENGTH, type Subject } from '../subjects/subject';
import { findSubjectByName } from '../subjects/subjectForm';
import { createSubjectId } from './importIds';
import { shortenText } from './shortenText';

/** Long names often differ only at the end, so a shortened name keeps this many last characters. */
const NAME_END_LENGTH = 9;

function shortenName(name: string): string {
  return shortenText(name.replace(/\n/g, ' '), MAX_SUBJECT_NAME_LENGTH, NAME_END_LENGTH);
}

function createUniqueName(subjects: readonly Subject[], sourceName: string): string {
  let name = shortenName(sourceName);
  for (let number = 2; findSubjectByName(subjects, name); number++) {
    name = shortenName(`${sourceName} (${number})`);
  }
  return name;
}

/** Returns the one of `subjects` that `sourceName` stands for, or a new subject with `id`. */
export function matchSubject(
  subjects: readonly Subject[],
  sourceName: string,
  id = createSubjectId(sourceName),
): Subject {
  return (
    findSubjectByName(subjects, sourceName) ??
    findById(subjects, id) ?? {
      ...createSubject(subjects, createUniqueName(subjects, sourceName)),
      id,
    }
  );
}
