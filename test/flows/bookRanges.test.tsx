import { screen } from '@testing-library/react-native';
import { TODAY, YESTERDAY } from '../builders';
import {
  buildBook,
  buildBookRecord,
  buildBookRecords,
  buildRangeEntry,
  buildUpToEntry,
} from '../builders/books';
import { enterText, pressButton, selectOption } from '../interactions';
import { openBookDetail, renderWithBook } from '../steps/books';

const countShapes = testID =>
  screen.getByTestId(testID, { includeHiddenElements: true }).props.d.match(/M/g).length;

describe('Range in Log progress at page 40', () => {
  let app;
  beforeEach(async () => {
    app = await renderWithBook({ unitsByDate: { [YESTERDAY]: 40 } });
    await pressButton('Log progress, Calculus Drills');
    await selectOption('Range');
  });

  it('saves the prefilled range and a second one in one record', async () => {
    await pressButton('Add another range');
    await enterText('From 2', '88');
    await enterText('To 2', '109');
    await pressButton('Save');

    expect((await app.readStoredData()).records[1].progressEntries).toEqual([
      buildRangeEntry(41, 50),
      buildRangeEntry(88, 109),
    ]);
  });

  it('says how much of a range is review', async () => {
    await enterText('From', '31');

    expect(
      screen.getByText("20 pages · 10 new · 10 review · Completes today's quota · 50 of 300"),
    ).toBeOnTheScreen();
  });

  it.each([
    ['35', "From can't be higher than To."],
    ['301', 'Enter From and To as whole numbers from 1 to 300.'],
  ])('rejects 41 to %s', async (text, expected) => {
    await enterText('To', text);
    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

it('stays at 58 when the first of "up to 50" and "up to 58" is corrected to 52', async () => {
  const records = [50, 58].map(unit =>
    buildBookRecord({ progressEntries: [buildUpToEntry(unit)] }),
  );
  await openBookDetail({ pass: { initialUnits: 40 }, data: { records } });
  await pressButton('Today, 10 pages');
  await enterText('Amount', '52');
  await pressButton('Save');

  expect(screen.getByLabelText('58 of 300 pages')).toBeOnTheScreen();
  expect(screen.getByText('53–58')).toBeOnTheScreen();
});

describe('Book Detail after pages 1–20, 1–10 again and 41–50', () => {
  beforeEach(async () => {
    const records = [
      ...buildBookRecords({
        '2027-01-06': buildRangeEntry(1, 20),
        [YESTERDAY]: buildRangeEntry(1, 10),
      }),
      buildBookRecord({ progressEntries: [buildRangeEntry(41, 50)], note: 'For the quiz' }),
    ];
    await openBookDetail({ data: { records } });
  });

  it('shades the squares by their repeats', () => {
    expect(['coverage-shade-1', 'coverage-shade-2'].map(countShapes)).toEqual([4, 2]);
  });

  it('names the covered pages and the gap', () => {
    expect(screen.getByLabelText('Covered: 1–20, 41–50, 10 review')).toBeOnTheScreen();
    expect(screen.getByText('Gaps: 21–40')).toBeOnTheScreen();
  });

  it('lists ranges and notes in the history', () => {
    expect(screen.getByLabelText('Today, 10 pages')).toHaveTextContent(
      'Today30m · For the quiz41–5010 new',
    );
    expect(screen.getByLabelText('Yesterday, 10 pages')).toHaveTextContent(/1–10Review$/);
  });
});

describe("Home's quotas", () => {
  it('show the next range', async () => {
    await renderWithBook({ unitsByDate: { [YESTERDAY]: 136, [TODAY]: 4 } });

    expect(screen.getByText('next 141–146')).toBeOnTheScreen();
  });

  it('mark the last seven days', async () => {
    await renderWithBook({ pass: { quotaStart: '2027-01-05' }, unitsByDate: { [YESTERDAY]: 10 } });

    expect(
      ['done', 'incomplete', 'none'].map(state => countShapes(`quota-marks-${state}`)),
    ).toEqual([1, 2, 4]);
  });

  it('hide a done quota until its row is expanded', async () => {
    await renderWithBook({ unitsByDate: { [TODAY]: 10 } });
    expect(screen.queryByText('10 of 10 pages')).toBeNull();

    await pressButton('1 done');

    expect(screen.getByText('10 of 10 pages')).toBeOnTheScreen();
  });

  it('mount 5 of 40 books', async () => {
    const books = Array.from({ length: 40 }, (_, index) => buildBook({ id: `book-${index}` }));
    await renderWithBook({ data: { books } });

    expect(screen.getAllByLabelText('Log progress, Calculus Drills')).toHaveLength(5);
  });
});
