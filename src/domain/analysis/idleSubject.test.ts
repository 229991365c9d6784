import { buildRecordLists, ENGLISH, MATH, TODAY } from '../../../test/builders';
import { findIdleSubject } from './idleSubject';

it('finds the subject whose last record is the oldest', () => {
  const records = buildRecordLists([
    { date: '2026-12-30' },
    { date: '2026-12-20', subjectId: ENGLISH.id },
    { date: '2026-12-01', subjectId: ENGLISH.id },
  ]);

  expect(findIdleSubject([MATH, ENGLISH], records, TODAY)).toEqual({
    subject: ENGLISH,
    idleDayCount: 19,
  });
});

it('finds a subject after exactly a week', () => {
  const records = buildRecordLists([{ date: '2027-01-01' }]);

  expect(findIdleSubject([MATH], records, TODAY).idleDayCount).toBe(7);
});

it.each([
  ['was studied six days ago', MATH, [{ date: '2027-01-02' }]],
  ['is archived', { ...MATH, archived: true }, [{ date: '2026-12-01' }]],
  ['has no record', MATH, []],
])('skips a subject that %s', (_description, subject, overridesList) => {
  expect(findIdleSubject([subject], buildRecordLists(overridesList), TODAY)).toBeUndefined();
});
