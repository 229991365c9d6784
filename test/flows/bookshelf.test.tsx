import { screen } from '@testing-library/react-native';
import { ENGLISH, TODAY, YESTERDAY } from '../builders';
import { buildBook, buildQuotaRule } from '../builders/books';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
} from '../interactions';
import { renderApp } from '../renderApp';
import { openBookDetail, renderWithBook } from '../steps/books';

const listShelfLabels = () =>
  screen.getAllByRole('button', { name: /, \d+%, / }).map(book => book.props.accessibilityLabel);

describe('the filters', () => {
  beforeEach(async () => {
    const books = [
      buildBook(),
      buildBook({ id: 'vectors', title: 'Vectors', pass: { quotaRules: [] } }),
      buildBook({ id: 'idioms', title: 'Idioms', subjectId: ENGLISH.id }),
      buildBook({
        id: 'proofs',
        title: 'Proofs',
        pass: { quotaRules: [buildQuotaRule({ paused: true })] },
      }),
    ];
    await renderWithBook({ unitsByDate: { [YESTERDAY]: 300 }, data: { books } });
    await openTab('Books');
  });

  it.each([
    ['In progress 2', ['Vectors, 0%, No quota', 'Idioms, 0%, 0 of 10, 1 incomplete']],
    ['Paused 1', ['Proofs, 0%, Paused']],
    ['Finished 1', ['Calculus Drills, 100%, Finished']],
  ])('list the books under "%s"', async (status, expected) => {
    await selectOption(status);

    expect(listShelfLabels()).toEqual(expected);
  });

  it('list the books of one subject', async () => {
    await selectRowOption('Subject', 'Math');

    expect(listShelfLabels()).toEqual(['Vectors, 0%, No quota']);
  });
});

it('adds a first book and its subject on a fresh install', async () => {
  const app = await renderApp();
  await openTab('Books');
  await pressButton('Add book');
  await enterText('Title', 'Cell Biology');
  await enterText('Subject name', 'Biology');
  await enterText('Total', '１，２００');
  await pressButton('Save');
  const { books, subjects } = await app.readStoredData();

  expect(books).toMatchObject([
    { title: 'Cell Biology', subjectId: subjects[0].id, passes: [{ totalUnits: 1200 }] },
  ]);
});

it('suggests the quota for a finish-by date', async () => {
  await openBookDetail();
  await pressButton('Edit book');
  await selectRowOption('Finish by', 'Sunday, January 17');
  await pressButton('Set the quota to 30');

  expect(screen.getByLabelText('Daily quota')).toHaveDisplayValue('30');
});

it('compares the forecast with the finish-by date', async () => {
  await openBookDetail({ pass: { finishByDate: '2027-01-31' }, unitsByDate: { [YESTERDAY]: 10 } });

  expect(screen.getByText('Finishing around Feb 5')).toBeOnTheScreen();
  expect(
    screen.getByText('At this pace you finish 5 days after your finish-by date, Jan 31.'),
  ).toBeOnTheScreen();
});

it('adds no incomplete day while a book is paused', async () => {
  const app = await openBookDetail();
  await pressControl('switch', 'Pause this book');
  await app.resumeApp('2027-01-15T12:00');
  await pressControl('switch', 'Pause this book');

  expect(screen.getByLabelText('Today, 0 of 10, 10 to go')).toBeOnTheScreen();
  expect(screen.getByLabelText('All days, 1 incomplete')).toBeOnTheScreen();
});

describe('deleting a book', () => {
  async function deleteBook() {
    const app = await openBookDetail({ unitsByDate: { [TODAY]: 10 } });
    await pressButton('Edit book');
    await pressButton('Delete book');
    await pressButton('Delete');
    return app;
  }

  it("keeps its records' minutes", async () => {
    const app = await deleteBook();

    expect(await app.readStoredData()).toMatchObject({
      books: [],
      records: [{ minutes: 30, bookId: null, bookPassId: null, progressEntries: [] }],
    });
  });

  it('returns to the shelf', async () => {
    await deleteBook();

    expect(screen.getByText('Your shelf is empty')).toBeOnTheScreen();
  });
});
