import { fireEvent, screen } from '@testing-library/react-native';
import { ENGLISH, MATH, TODAY } from '../builders';
import { buildScoreData, buildTest, buildTestResult, buildTestSeries } from '../builders/scores';
import { doublePressButton, enterText, pressButton, selectOption } from '../interactions';
import { openNewTest, openTestsTab, saveFields } from '../steps/scores';

const LAST_MOCK = buildTestSeries([{ maxScore: 200, targetScore: 140 }]);

const listRowLabels = () =>
  screen.getAllByLabelText(/^\w+ score$/).map(input => input.props['aria-label']);

describe('a new test', () => {
  it('needs only the scores after a test of its type', async () => {
    const app = await openNewTest(LAST_MOCK);
    await saveFields({ 'Math score': '150' });

    expect((await app.readStoredData()).testResults.slice(1)).toMatchObject([
      { subjectId: MATH.id, score: 150, maxScore: 200, targetScore: 140 },
    ]);
  });

  it('saves a typed 80 out of the untouched max of the next type', async () => {
    const app = await openNewTest(LAST_MOCK);
    await enterText('Math score', '80');
    await selectOption('Regular');
    await pressButton('Save');

    expect((await app.readStoredData()).testResults[1]).toMatchObject({
      score: 80,
      maxScore: 100,
      targetScore: null,
    });
  });

  it('keeps a typed max score when the type changes', async () => {
    await openNewTest(LAST_MOCK);
    await enterText('Math max score', '150');
    await selectOption('Regular');

    expect(screen.getByLabelText('Math max score')).toHaveDisplayValue('150');
  });

  it('keeps added and removed rows so when the type changes', async () => {
    await openNewTest(buildScoreData([{ type: 'regular' }, {}]));
    await pressButton('Add English');
    await pressButton('Remove Math');
    await selectOption('Regular');

    expect(listRowLabels()).toEqual(['English score']);
  });

  it('saves a whole result sheet', async () => {
    const app = await openNewTest(LAST_MOCK);
    await saveFields({
      'Math score': '150',
      'Math class average': '104.5',
      'Math target deviation value': '60',
      'Overall deviation value': '58,4',
      'Overall rank': '12345/380000',
      Note: 'Grade C',
    });

    expect(await app.readStoredData()).toMatchObject({
      tests: [{}, { deviation: 58.4, rank: '12345/380000', note: 'Grade C' }],
      testResults: [{}, { classAverage: 104.5, targetDeviation: 60 }],
    });
  });

  it('saves the exam year of a past paper', async () => {
    const app = await openNewTest();
    await selectOption('Past paper');
    await saveFields({ 'Exam year': '２０２４', 'Math score': '80' });

    expect((await app.readStoredData()).tests).toMatchObject([
      { name: 'Finals', type: 'pastPaper', date: TODAY, examYear: 2024 },
    ]);
  });

  it('leaves out a row with no score', async () => {
    const app = await openNewTest();
    await saveFields({ 'English score': '0' });

    expect((await app.readStoredData()).testResults).toMatchObject([
      { subjectId: ENGLISH.id, score: 0 },
    ]);
  });

  it.each(['57.3', '57,3', '５７．３'])('saves the deviation value %s as 57.3', async text => {
    const app = await openNewTest();
    await saveFields({ 'Math score': '80', 'Math deviation value': text });

    expect((await app.readStoredData()).testResults).toMatchObject([{ deviation: 57.3 }]);
  });

  it('asks before discarding a typed score', async () => {
    await openTestsTab();
    await pressButton('Add test');
    await enterText('Math score', '80');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  it.each([
    ['Math deviation value', '90.1', 'Enter a deviation value from 20 to 90.'],
    ['Math max score', '0', 'Enter a max score above 0, up to 9,999.'],
    ['Math score', '-1', 'Enter a score of 0 or more.'],
    ['Math target score', '101', "Target can't be higher than 100."],
    ['English deviation value', '55', 'Enter the score too.'],
  ])('shows a message when %s is %j', async (label, text, expected) => {
    await openNewTest();
    await saveFields({ 'Math score': '80', [label]: text });

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it("clears a score's message when the max score is raised", async () => {
    await openNewTest();
    await saveFields({ 'Math score': '130' });
    await enterText('Math max score', '200');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('asks for a subject when every row was removed', async () => {
    await openNewTest(LAST_MOCK);
    await pressButton('Remove Math');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one subject.');
  });
});

describe('the subjects of a test', () => {
  it('offers only subjects that have no row', async () => {
    await openNewTest(LAST_MOCK);

    expect(screen.getByRole('button', { name: 'Add English' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add Math' })).not.toBeOnTheScreen();
  });

  it('inserts a subject in order, with the max and target of its last result', async () => {
    await openNewTest(
      buildScoreData([
        { results: [{ targetScore: 140 }] },
        { results: [{ subjectId: ENGLISH.id }] },
      ]),
    );
    await pressButton('Add Math');

    expect(listRowLabels()).toEqual(['Math score', 'English score']);
    expect(screen.getByLabelText('Math max score')).toHaveDisplayValue('200');
    expect(screen.getByLabelText('Math target score')).toHaveDisplayValue('140');
  });

  it('creates the subjects that a first test names', async () => {
    const app = await openNewTest({ subjects: [] });
    await enterText('Subject name', 'Biology');
    await pressButton('New subject');
    await fireEvent.changeText(screen.getAllByLabelText('Subject name')[1], 'Art');
    await saveFields({ 'Biology score': '80', 'Art score': '60' });
    const { subjects, testResults } = await app.readStoredData();

    expect(subjects).toMatchObject([{ name: 'Biology' }, { name: 'Art' }]);
    expect(testResults).toMatchObject([
      { subjectId: subjects[0].id, score: 80 },
      { subjectId: subjects[1].id, score: 60 },
    ]);
  });

  it('creates no subject when the editor is discarded', async () => {
    const app = await openNewTest({ subjects: [] });
    await enterText('Subject name', 'Biology');
    await pressButton('Close');
    await pressButton('Discard');

    expect((await app.readStoredData()).subjects).toEqual([]);
  });

  it.each([
    ['', 'Choose a subject, or name a new one.'],
    ['math', 'This subject is already in the test.'],
  ])('rejects the subject name %j', async (name, expected) => {
    await openNewTest();
    await pressButton('New subject');
    await saveFields({ 'Subject name': name });

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  it('restores an archived subject into the row that names it', async () => {
    const app = await openNewTest({ subjects: [{ ...MATH, archived: true }] });
    await enterText('Subject name', 'Math');
    await pressButton('Restore Math');
    await saveFields({ 'Math score': '80' });

    expect((await app.readStoredData()).testResults).toMatchObject([{ subjectId: MATH.id }]);
  });

  it('removes one row on a double tap', async () => {
    await openNewTest();
    await doublePressButton('Remove Math', 'Remove English');

    expect(listRowLabels()).toEqual(['English score']);
  });

  it('keeps the values of the next row when a row is removed', async () => {
    await openNewTest();
    await enterText('English score', '70');
    await pressButton('Remove Math');

    expect(screen.getByLabelText('English score')).toHaveDisplayValue('70');
  });
});

describe('a stored test', () => {
  const testResults = [
    buildTestResult({ targetScore: 140, deviation: 57.3, rank: '12/240' }),
    buildTestResult({ subjectId: ENGLISH.id }),
  ];

  async function openStoredTest(data = {}) {
    const app = await openTestsTab({ tests: [buildTest()], testResults, ...data });
    await pressButton(/^January mock/);
    return app;
  }

  it('lists its rows in subject order', async () => {
    await openStoredTest({ subjects: [{ ...MATH, order: 2 }, ENGLISH] });

    expect(listRowLabels()).toEqual(['English score', 'Math score']);
  });

  it('changes only the edited value', async () => {
    const app = await openStoredTest();
    await saveFields({ 'English score': '99' });

    expect(await app.readStoredData()).toMatchObject({
      tests: [buildTest()],
      testResults: [testResults[0], { ...testResults[1], score: 99 }],
    });
  });

  it('keeps its results when its type changes', async () => {
    const app = await openStoredTest();
    await selectOption('Regular');
    await pressButton('Save');

    expect(await app.readStoredData()).toMatchObject({ tests: [{ type: 'regular' }], testResults });
  });

  it('keeps the result of an archived subject', async () => {
    const app = await openStoredTest({ subjects: [{ ...MATH, archived: true }, ENGLISH] });
    await saveFields({ 'Test name': 'Renamed' });

    expect(await app.readStoredData()).toMatchObject({ tests: [{ name: 'Renamed' }], testResults });
  });

  it('deletes the result of a subject that is removed with confirmation', async () => {
    const app = await openStoredTest();
    await pressButton('Remove Math');
    await pressButton('Remove');
    await pressButton('Save');

    expect((await app.readStoredData()).testResults).toEqual([testResults[1]]);
  });

  it('is deleted with its results in one write', async () => {
    const app = await openStoredTest({
      tests: [buildTest(), ...LAST_MOCK.tests],
      testResults: [...testResults, ...LAST_MOCK.testResults],
    });
    const { writes } = app.services.storage;
    const initialWriteCount = writes.length;
    await pressButton('Delete test');
    await pressButton('Delete');

    expect(writes).toHaveLength(initialWriteCount + 1);
    expect(await app.readStoredData()).toMatchObject(LAST_MOCK);
  });
});
