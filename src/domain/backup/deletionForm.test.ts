import { createDeletionFormSchema } from './deletionForm';

const schema = createDeletionFormSchema('mismatch');

it.each(['DELETE', 'delete', ' Delete ', 'ＤＥＬＥＴＥ', '削除', '\u3000削除\u3000', 'さくじょ'])(
  'accepts %j',
  confirmation => {
    expect(schema.safeParse({ confirmation }).success).toBe(true);
  },
);

it.each(['', ' ', 'DELET', 'DEL ETE', "don't delete", '削除しない'])('rejects %j', confirmation => {
  expect(schema.safeParse({ confirmation }).error.issues).toMatchObject([{ message: 'mismatch' }]);
});
