import { screen } from '@testing-library/react-native';
import { MATH, TODAY, YESTERDAY } from '../builders';
import { buildBook, buildBookPass } from '../builders/books';
import { buildTest } from '../builders/scores';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
} from '../interactions';
import { renderApp } from '../renderApp';
import { openBookDetail } from '../steps/books';

const readPasses = async app => (await app.readStoredData()).books[0].passes;

describe('a new book', () => {
  async function openNewBook(options) {
    const app = await renderApp({ data: { subjects: [MATH] }, ...options });
    await openTab('Books');
    await pressButton('Add book');
    await enterText('Title', 'Vectors');
    await enterText('Total', '109');
    return app;
  }

  it('shows the weekdays only once it has a quota', async () => {
    await openNewBook();
    expect(screen.queryByText('Quota days')).toBeNull();

    await enterText('Daily quota', '10');

    expect(screen.getByText('Quota days')).toBeOnTheScreen();
  });

  it('has 22 pages at 0% for pages 88–109', async () => {
    await openNewBook();
    await pressControl('switch', 'Only part of the book');
    await enterText('First page', '88');
    await pressButton('Save');
    await pressButton(/^Vectors, 0%/);

    expect(screen.getByLabelText('0 of 22 pages')).toBeOnTheScreen();
  });

  it('starts its quota at 21:00 today if the student says so', async () => {
    const app = await openNewBook({ now: `${TODAY}T21:00` });
    await enterText('Daily quota', '10');
    await pressButton('Start today');
    await pressButton('Save');

    expect(await readPasses(app)).toMatchObject([{ quotaRules: [{ effectiveDate: TODAY }] }]);
  });

  it('offers an upcoming test as its finish-by date', async () => {
    await openNewBook({
      data: { subjects: [MATH], tests: [buildTest({ name: 'Finals', date: '2027-01-20' })] },
    });
    await selectOption(/^Finals/);

    expect(screen.getByLabelText('Finish by, Wed, Jan 20')).toBeOnTheScreen();
  });
});

it('does not offer the unit for a new pass', async () => {
  await openBookDetail({ unitsByDate: { [YESTERDAY]: 300 } });
  await pressButton('Start pass 2');

  expect(screen.queryByRole('radio', { name: 'Chapters' })).toBeNull();
});

describe('a book whose second pass has no record', () => {
  let app;
  beforeEach(async () => {
    const passes = [buildBookPass(), buildBookPass({ id: 'calculus-2', quotaStart: TODAY })];
    app = await openBookDetail({
      unitsByDate: { [YESTERDAY]: 30 },
      data: { books: [buildBook({ passes })] },
    });
  });

  it('edits the selected pass', async () => {
    await selectOption('Pass 1');
    await pressButton('Edit book');
    await enterText('Total', '250');
    await pressButton('Save');

    expect(await readPasses(app)).toMatchObject([{ totalUnits: 250 }, { totalUnits: 300 }]);
  });

  it('removes the second pass', async () => {
    await pressButton('Edit book');
    await pressButton('Remove pass 2');
    await pressButton('Remove');

    expect(await readPasses(app)).toMatchObject([{ id: 'calculus-1' }]);
  });

  it('does not offer to remove the first pass', async () => {
    await selectOption('Pass 1');
    await pressButton('Edit book');

    expect(screen.queryByLabelText('Remove pass 1')).toBeNull();
  });

  it('moves a record to the second pass', async () => {
    await selectOption('Pass 1');
    await pressButton('Yesterday, 30 pages');
    await selectRowOption('Pass', 'Pass 2');
    await pressButton('Save');

    expect((await app.readStoredData()).records).toMatchObject([{ bookPassId: 'calculus-2' }]);
  });
});

describe('the quota that a finish-by date needs', () => {
  beforeEach(async () => {
    await openBookDetail({ pass: { finishByDate: '2027-01-17' } });
    await pressButton('Set quota');
  });

  it('is set in one tap', () => {
    expect(screen.getByLabelText('Today, 0 of 30, 30 to go')).toBeOnTheScreen();
  });

  it('stays undone when an editor that was opened before Undo is saved', async () => {
    await pressButton('Edit book');
    await pressButton('Undo');
    await enterText('Title', 'Vectors');
    await pressButton('Save');

    expect(screen.getByLabelText('Today, 0 of 10, 10 to go')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await pressButton('Undo');

    expect(screen.getByLabelText('Today, 0 of 10, 10 to go')).toBeOnTheScreen();
  });
});

it('names the unit of a shortfall', async () => {
  await openBookDetail({ unitsByDate: { [YESTERDAY]: 4 } });

  expect(screen.getByText('6 pages behind')).toBeOnTheScreen();
});

it('divides the time by the logged units, without those already done', async () => {
  await openBookDetail({ pass: { initialUnits: 120 }, unitsByDate: { [TODAY]: 12 } });

  expect(screen.getByLabelText('per page, 2.5 min')).toBeOnTheScreen();
});

describe('a book that is marked as finished', () => {
  beforeEach(async () => {
    await openBookDetail({ unitsByDate: { [YESTERDAY]: 40 } });
    await pressButton('Mark as finished');
  });

  it('offers its next pass', () => {
    expect(screen.getByRole('button', { name: 'Start pass 2' })).toBeOnTheScreen();
  });

  it('can be continued', async () => {
    await pressButton('Continue this book');

    expect(screen.getByLabelText('Today, 0 of 10, 10 to go')).toBeOnTheScreen();
  });
});
