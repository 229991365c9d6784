import { buildAppData, buildStudyRecord, TODAY } from '../../../test/builders';
import { en } from '../../i18n/en';
import { createRecordDraft, createRecordFormSchema, toRecordFormInput } from './recordForm';

function validateDate(draft, date) {
  const schema = createRecordFormSchema({
    draft,
    data: buildAppData(),
    today: TODAY,
    messages: en.records.errors,
  });
  return schema.safeParse({ ...toRecordFormInput(draft), date });
}

it('rejects a future date', () => {
  expect(validateDate(buildStudyRecord(), '2027-01-09').error.issues).toMatchObject([
    { path: ['date'], message: 'Choose today or an earlier day.' },
  ]);
});

it('accepts the unedited date of a stored record that is after today', () => {
  expect(validateDate(buildStudyRecord({ date: '2027-01-09' }), '2027-01-09').success).toBe(true);
});

it('replaces a future prefill date with today', () => {
  expect(createRecordDraft({ date: '2027-02-01' }, TODAY).date).toBe(TODAY);
});
