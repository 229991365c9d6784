import { ENGLISH, MATH } from '../../../test/builders';
import { buildTest, buildTestResult, buildTestSeries } from '../../../test/builders/scores';
import { listTemplateRows, replaceTemplateRows, toResultRow } from './resultRows';
import { listScoredTests } from './testHistory';

describe('listTemplateRows', () => {
  it('copies only the subject, max score and target of the last test', () => {
    const tests = listScoredTests(
      buildTestSeries([{ targetScore: 120 }, { targetScore: 140, deviation: 55, rank: '12' }]),
    );

    expect(listTemplateRows(tests, [MATH, ENGLISH], 'mock')).toEqual([
      {
        subjectId: 'math',
        score: '',
        maxScore: '200',
        targetScore: '140',
        deviation: '',
        rank: '',
      },
    ]);
  });

  it('lists every active subject out of 100 for the first test of a type', () => {
    const tests = listScoredTests(buildTestSeries([{}]));

    expect(listTemplateRows(tests, [MATH, ENGLISH], 'regular')).toMatchObject([
      { subjectId: 'math', maxScore: '100' },
      { subjectId: 'english', maxScore: '100' },
    ]);
  });

  it('omits a subject that was archived after the last test', () => {
    const testResults = [buildTestResult(), buildTestResult({ subjectId: ENGLISH.id })];
    const tests = listScoredTests({ tests: [buildTest()], testResults });

    expect(listTemplateRows(tests, [{ ...MATH, archived: true }, ENGLISH], 'mock')).toMatchObject([
      { subjectId: 'english' },
    ]);
  });
});

describe('replaceTemplateRows', () => {
  const previousTemplate = ['math', 'english'].map(subjectId => toResultRow({ subjectId }));
  const nextTemplate = [toResultRow({ subjectId: 'math', maxScore: 200 })];
  const [mathRow, englishRow] = previousTemplate;
  const replaceRows = rows => replaceTemplateRows(rows, previousTemplate, nextTemplate);

  it('replaces unedited rows', () => {
    expect(replaceRows(previousTemplate)).toEqual(nextTemplate);
  });

  it('prefers an edited row to the template row of its subject', () => {
    expect(replaceRows([{ ...mathRow, score: '80' }, englishRow])).toMatchObject([
      { subjectId: 'math', score: '80', maxScore: '100' },
    ]);
  });

  it('keeps an edited row whose subject is not in the next template', () => {
    expect(replaceRows([mathRow, { ...englishRow, targetScore: '70' }])).toMatchObject([
      { subjectId: 'math', maxScore: '200' },
      { subjectId: 'english', targetScore: '70' },
    ]);
  });
});
