import { screen } from '@testing-library/react-native';
import { getTrailingRange, listDates } from '../../src/domain/dates/dateRange';
import { buildStudyRecord, ENGLISH, MATH, TODAY, YESTERDAY } from '../builders';
import { buildBook, buildBookRecord } from '../builders/books';
import { enterText, pressButton, selectOption, selectRowOption } from '../interactions';
import { renderApp } from '../renderApp';

const RECORDS = [
  buildStudyRecord({ date: YESTERDAY, minutes: 45, note: 'Vectors' }),
  buildStudyRecord({ date: YESTERDAY, subjectId: ENGLISH.id, note: 'Listening' }),
  buildBookRecord({ date: '2026-12-31', minutes: 20, note: 'Limits' }),
];

async function openHistory(records = RECORDS) {
  const app = await renderApp({
    data: { subjects: [MATH, ENGLISH], books: [buildBook()], records },
  });
  await pressButton('History');
  return app;
}

function listVisibleNotes() {
  return RECORDS.map(record => record.note).filter(note => screen.queryByText(note));
}

it('shows the total of each day', async () => {
  await openHistory();

  expect(screen.getByLabelText('Yesterday, 1h 15m')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thu, Dec 31, 2026, 20m')).toBeOnTheScreen();
});

it('shows the book and units of a record', async () => {
  await openHistory();

  expect(screen.getByText('Calculus Drills · 10 pages')).toBeOnTheScreen();
});

it('searches in notes', async () => {
  await openHistory();
  await enterText('Search notes', 'li');

  expect(listVisibleNotes()).toEqual(['Listening', 'Limits']);
});

it('filters by subject', async () => {
  await openHistory();
  await selectRowOption('Subject', 'Math');

  expect(listVisibleNotes()).toEqual(['Vectors', 'Limits']);
});

it('filters by book', async () => {
  await openHistory();
  await selectRowOption('Book', 'Calculus Drills');

  expect(listVisibleNotes()).toEqual(['Limits']);
});

it('offers all records when nothing matches', async () => {
  await openHistory();
  await enterText('Search notes', 'photosynthesis');
  await pressButton('Show all records');

  expect(listVisibleNotes()).toEqual(['Vectors', 'Listening', 'Limits']);
});

it('shows an edit that was made from a row', async () => {
  await openHistory();
  await pressButton('Math, 45m, Vectors');
  await selectOption('60 minutes');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Math, 1h, Vectors' })).toBeOnTheScreen();
});

it('copies a record to today with "Log again"', async () => {
  const app = await openHistory([RECORDS[0]]);
  await pressButton('Log again: Math, 45m');

  expect((await app.readStoredData()).records).toMatchObject([
    RECORDS[0],
    { date: TODAY, subjectId: MATH.id, minutes: 45, note: 'Vectors' },
  ]);
});

it('undoes "Log again"', async () => {
  const app = await openHistory([RECORDS[0]]);
  await pressButton('Log again: Math, 45m');
  await pressButton('Undo');

  expect((await app.readStoredData()).records).toEqual([RECORDS[0]]);
});

it('mounts only a window of 500 days', async () => {
  await openHistory(
    listDates(getTrailingRange(TODAY, 500)).map(date => buildStudyRecord({ date })),
  );

  expect(screen.getAllByLabelText('Math, 30m').length).toBeLessThan(30);
});
