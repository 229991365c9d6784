import { act, screen } from '@testing-library/react-native';
import { buildStudyRecord } from '../builders';
import { buildScoreData } from '../builders/scores';
import { enterText, openTab, pressButton, selectOption, selectRowOption } from '../interactions';
import { openNewTest, openTestsTab, saveFields } from '../steps/scores';

const DATA = {
  ...buildScoreData([
    { name: 'Midterms', type: 'regular', date: '2026-12-01' },
    {
      name: 'Finals',
      type: 'regular',
      date: '2027-01-20',
      results: [
        { score: null, maxScore: 100, targetScore: 80 },
        { subjectId: 'english', score: null, maxScore: 100, targetScore: 85 },
      ],
    },
  ]),
  records: [buildStudyRecord({ date: '2026-11-30' }), buildStudyRecord({ minutes: 560 })],
};

const queryScoreRequest = () => screen.queryByRole('button', { name: 'Enter scores, Finals' });

async function openOnTestDate() {
  const app = await openTestsTab(DATA);
  await app.resumeApp('2027-01-20T12:00');
  return app;
}

it('saves a future test with targets and no scores', async () => {
  const app = await openNewTest();
  await selectRowOption('Date', /^Friday, January 22/);
  await saveFields({ 'Math target score': '80' });

  expect(await app.readStoredData()).toMatchObject({
    tests: [{ date: '2027-01-22' }],
    testResults: [
      { subjectId: 'math', score: null, targetScore: 80 },
      { subjectId: 'english', score: null, targetScore: null },
    ],
  });
});

it('heads the tab with its countdown, study times and targets', async () => {
  await openTestsTab(DATA);

  expect(screen.getAllByRole('button', { name: /^(Finals|Midterms|Total)/ })[0]).toHaveTextContent(
    /^FinalsWed, Jan 2012 days leftMath9h 20m since last testTarget 80English0m since last testTarget 85$/,
  );
});

it('does not ask for scores before its date', async () => {
  await openTestsTab(DATA);

  expect(queryScoreRequest()).not.toBeOnTheScreen();
});

it('asks for scores from its date until it has one', async () => {
  await openOnTestDate();
  await pressButton('Enter scores, Finals');
  await saveFields({ 'Math score': '78' });

  expect(queryScoreRequest()).not.toBeOnTheScreen();
  expect(screen.getByLabelText('Total trend, latest 78%, +13 pt vs last')).toBeOnTheScreen();
});

it('keeps the target of a subject whose score comes later', async () => {
  const app = await openOnTestDate();
  await pressButton('Enter scores, Finals');
  await saveFields({ 'Math score': '78' });

  expect((await app.readStoredData()).testResults[2]).toMatchObject({
    score: null,
    targetScore: 85,
  });
});

it('counts down on Home', async () => {
  await openTestsTab(DATA);
  await openTab('Home');

  expect(screen.getByText('Finals in 12 days')).toBeOnTheScreen();
});

it.each(['Month', 'Week'])("opens from its date in Calendar's %s view", async view => {
  await openOnTestDate();
  await openTab('Calendar');
  await selectOption(view);
  await pressButton('Finals, Wed, Jan 20');

  expect(screen.getByLabelText('Math target score')).toHaveDisplayValue('80');
});

it('closes an editor with unsaved changes after another editor deletes the test', async () => {
  const app = await openOnTestDate();
  await pressButton('Enter scores, Finals');
  await enterText('Math score', '78');
  await act(async () =>
    app.services.notifier.pressNotification({ kind: 'planReminder', date: '2027-01-20' }),
  );
  await pressButton('Finals, Wed, Jan 20');
  await pressButton('Delete test');
  await pressButton('Delete');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Add test' })).toBeOnTheScreen();
  expect((await app.readStoredData()).tests).toMatchObject([{ name: 'Midterms' }]);
});
