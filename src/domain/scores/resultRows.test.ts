import { ENGLISH, MATH } from '../../../test/builders';
import { buildScoreData } from '../../../test/builders/scores';
import { applyRowTemplate, createSubjectRow, listTemplateRows } from './resultRows';
import { getRowTemplate } from './testFormInput';

const DATA = buildScoreData([
  { results: [{ subjectId: ENGLISH.id, maxScore: 250, targetScore: 180 }, { targetScore: 120 }] },
  {
    results: [
      { targetScore: 140, targetDeviation: 60, classAverage: 99, deviation: 55, rank: '12' },
    ],
  },
  { type: 'pastPaper', results: [{ subjectId: ENGLISH.id, maxScore: 150 }, {}] },
]);
const MOCK_TEMPLATE = getRowTemplate(DATA, 'mock');
const REGULAR_TEMPLATE = getRowTemplate(DATA, 'regular');

const listSubjectIds = rows => rows.map(row => row.subject.id);

describe('listTemplateRows', () => {
  it('copies only the subject, max score and targets of the last test', () => {
    expect(listTemplateRows(MOCK_TEMPLATE)).toMatchObject([
      {
        subject: { id: 'math' },
        score: '',
        maxScore: '200',
        targetScore: '140',
        classAverage: '',
        deviation: '',
        targetDeviation: '60',
        rank: '',
      },
    ]);
  });

  it('lists every active subject out of 100 for the first test of a type', () => {
    expect(listTemplateRows(REGULAR_TEMPLATE)).toMatchObject([
      { subject: { id: 'math' }, maxScore: '100' },
      { subject: { id: 'english' }, maxScore: '100' },
    ]);
  });

  it('follows the subject order, not the entry order', () => {
    expect(listSubjectIds(listTemplateRows(getRowTemplate(DATA, 'pastPaper')))).toEqual([
      'math',
      'english',
    ]);
  });

  it('omits a subject that was archived after the last test', () => {
    const data = { ...DATA, subjects: [{ ...MATH, archived: true }, ENGLISH] };

    expect(listSubjectIds(listTemplateRows(getRowTemplate(data, 'pastPaper')))).toEqual([
      'english',
    ]);
  });
});

it('gives an added subject the max and target of its own last result of the type', () => {
  expect(createSubjectRow(MOCK_TEMPLATE, ENGLISH.id)).toMatchObject({
    maxScore: '250',
    targetScore: '180',
  });
});

describe('applyRowTemplate', () => {
  const [mathRow, englishRow] = listTemplateRows(REGULAR_TEMPLATE);
  const applyMockTemplate = (rows, removedIds = []) =>
    applyRowTemplate(rows, MOCK_TEMPLATE, new Set(removedIds));

  it('replaces unedited suggestions', () => {
    expect(applyMockTemplate([mathRow, englishRow])).toMatchObject([
      { subject: { id: 'math' }, maxScore: '200' },
    ]);
  });

  it('refills the untouched max of a row with a typed score', () => {
    expect(applyMockTemplate([{ ...mathRow, score: '80', editedFields: ['score'] }])).toMatchObject(
      [{ score: '80', maxScore: '200' }],
    );
  });

  it('keeps a typed max, even one that equals the previous default', () => {
    expect(applyMockTemplate([{ ...mathRow, editedFields: ['maxScore'] }])).toMatchObject([
      { maxScore: '100' },
    ]);
  });

  it('keeps an added row that has no typed value', () => {
    const rows = applyMockTemplate([{ ...englishRow, isSuggested: false }]);

    expect(listSubjectIds(rows)).toEqual(['math', 'english']);
  });

  it('does not suggest a removed subject', () => {
    expect(applyMockTemplate([], ['math'])).toEqual([]);
  });
});
