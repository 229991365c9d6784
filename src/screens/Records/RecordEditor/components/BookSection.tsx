import type { RecordDraft } from '../../../../domain/records/recordForm';

export function BookSection(_props: { draft: RecordDraft }) {
  return null;
}
