import { screen } from '@testing-library/react-native';
import { MATH, TODAY, YESTERDAY } from '../builders';
import { enterText, openTab, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { logNewRecord, openBookDetail, renderWithBook } from '../steps/books';

it('keeps yesterday done when the quota is raised from 10 to 20 today', async () => {
  await openBookDetail({ unitsByDate: { [YESTERDAY]: 10 } });
  await pressButton('Edit book');
  await enterText('Daily quota', '20');
  await pressButton('Save');

  expect(screen.getByLabelText('Yesterday, 10 of 10, Done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today, 0 of 20, 20 to go')).toBeOnTheScreen();
});

describe('4 pages left with a quota of 10', () => {
  const pass = { initialUnits: 296, quotaStart: TODAY };

  it('requires 4', async () => {
    await openBookDetail({ pass });

    expect(screen.getByLabelText('Today, 0 of 4, 4 to go')).toBeOnTheScreen();
  });

  it('sets the finish date when they are logged', async () => {
    await openBookDetail({ pass });
    await logNewRecord('4');

    expect(screen.getByText('Finished on Jan 8')).toBeOnTheScreen();
  });

  it('has no quota day after the finish date', async () => {
    const app = await openBookDetail({ pass, unitsByDate: { [TODAY]: 4 } });
    await app.resumeApp('2027-01-12T12:00');

    expect(screen.getByLabelText(/, (Done|Incomplete|Upcoming|\d+ to go)$/)).toHaveAccessibleName(
      'Fri, Jan 8, 4 of 4, Done',
    );
  });
});

describe('200 typed for 20 in a 200-page book', () => {
  beforeEach(async () => {
    await openBookDetail({ pass: { totalUnits: 200 } });
    await logNewRecord('200');
  });

  it('finishes the book at 200', () => {
    expect(screen.getByLabelText('200 of 200 pages')).toBeOnTheScreen();
    expect(screen.getByText('Finished on Jan 8')).toBeOnTheScreen();
  });

  it('reopens the book at 20 when the record is corrected', async () => {
    await pressButton('Today, 200 pages');
    await enterText('Amount', '20');
    await pressButton('Save');

    expect(screen.getByLabelText('20 of 200 pages')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log progress' })).toBeOnTheScreen();
  });
});

it('shows a message for 1,000 pages in a 300-page book', async () => {
  await openBookDetail();
  await logNewRecord('1,000');

  expect(
    screen.getByText('This book has only 300 pages. Enter a number from 1 to 300.'),
  ).toBeOnTheScreen();
});

it('starts a book that is already at 120 of 300 at 40%, and credits no day', async () => {
  await renderApp({ data: { subjects: [MATH] } });
  await openTab('Books');
  await pressButton('Add book');
  await enterText('Title', 'Vectors');
  await enterText('Total', '300');
  await enterText('Already done', '120');
  await enterText('Daily quota', '10');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Vectors, 40%, 0 of 10' })).toBeOnTheScreen();
});

describe('"up to page" at page 40', () => {
  async function logUpToPage(text) {
    await openBookDetail({ pass: { initialUnits: 40 } });
    await pressButton('Log progress');
    await selectOption('Up to page');
    await enterText('Amount', text);
    await selectOption('30 minutes');
    await pressButton('Save');
  }

  it('logs 15 for page 55', async () => {
    await logUpToPage('55');

    expect(screen.getByLabelText('Today, 15 pages')).toBeOnTheScreen();
  });

  it('shows a message for page 35', async () => {
    await logUpToPage('35');

    expect(
      screen.getByText("You're already at page 40. Enter a whole number from 41 to 300."),
    ).toBeOnTheScreen();
  });
});

describe('10 pages in pass 2 of a finished 100-page book', () => {
  beforeEach(async () => {
    await openBookDetail({ pass: { totalUnits: 100 }, unitsByDate: { [YESTERDAY]: 100 } });
    await pressButton('Start pass 2');
    await pressButton('Save');
    await logNewRecord('10');
  });

  it('shows 10%', () => {
    expect(screen.getByText('10%')).toBeOnTheScreen();
  });

  it('keeps the finish date of pass 1', async () => {
    await selectOption('Pass 1');

    expect(screen.getByText('Finished on Jan 7')).toBeOnTheScreen();
  });
});

it('shows each missed quota day as incomplete after 10 days unopened', async () => {
  const app = await renderWithBook({ unitsByDate: { [YESTERDAY]: 10, [TODAY]: 10 } });
  await app.restartApp('2027-01-19T12:00');
  await pressButton('Calculus Drills, 0 of 10 pages, 10 days incomplete');
  await pressButton('All days, 10 incomplete');

  expect(screen.getAllByLabelText(/, 0 of 10, Incomplete$/)).toHaveLength(10);
});

it('mounts only a window of the quota list of a five-year-old book', async () => {
  await openBookDetail({ pass: { quotaStart: '2022-01-08' } });
  await pressButton('All days, 1826 incomplete');

  expect(screen.getAllByLabelText(/, Incomplete$/).length).toBeLessThan(50);
});
