import { screen } from '@testing-library/react-native';
import { TODAY, YESTERDAY } from '../builders';
import { buildAmountEntry, buildQuotaRule } from '../builders/books';
import { buildTimerSession } from '../builders/timer';
import {
  enterText,
  openTab,
  pressButton,
  pressControl,
  selectOption,
  selectRowOption,
} from '../interactions';
import { openBookDetail, renderWithBook } from '../steps/books';

const readRecords = async app => (await app.readStoredData()).records;

describe("Log progress from Home's quota row", () => {
  async function openLogProgress(unitsByDate) {
    const app = await renderWithBook({ unitsByDate });
    await pressButton('Log progress, Calculus Drills');
    return app;
  }

  it('prefills what today still needs', async () => {
    await openLogProgress({ [TODAY]: 4 });

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('6');
    expect(screen.getByText("Completes today's quota · 10 of 300")).toBeOnTheScreen();
  });

  it("adds the units to today's record", async () => {
    const app = await openLogProgress({ [TODAY]: 4 });
    await pressButton('Save');

    expect(await readRecords(app)).toMatchObject([
      { progressEntries: [{ kind: 'amount', unitCount: 10 }], minutes: 30 },
    ]);
  });

  it('creates a second record for a new session', async () => {
    const app = await openLogProgress({ [TODAY]: 4 });
    await pressControl('switch', 'Log as a new session');
    await selectOption('15 minutes');
    await pressButton('Save');

    expect(await readRecords(app)).toMatchObject([
      { progressEntries: [{ kind: 'amount', unitCount: 4 }], minutes: 30 },
      {
        progressEntries: [{ kind: 'amount', unitCount: 6 }],
        minutes: 15,
        subjectId: 'math',
        bookId: 'calculus',
        bookPassId: 'calculus-1',
      },
    ]);
  });

  it('requires the minutes of a new record', async () => {
    await openLogProgress();
    await pressButton('Save');

    expect(screen.getByText('Enter whole minutes from 1 to 1,440.')).toBeOnTheScreen();
  });

  it('prefills what another date needs when the date changes', async () => {
    await openLogProgress({ [YESTERDAY]: 7 });
    await selectRowOption('Date', 'Thursday, January 7');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('3');
  });

  it('keeps a typed amount when the date changes, even if it equals the prefill', async () => {
    await openLogProgress({ [YESTERDAY]: 7 });
    await enterText('Amount', '10');
    await selectRowOption('Date', 'Thursday, January 7');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('10');
  });

  it('announces a finished book', async () => {
    await openLogProgress({ [YESTERDAY]: 295, [TODAY]: 1 });
    await pressButton('Save');

    expect(screen.getByText('You finished Calculus Drills!')).toBeOnTheScreen();
  });
});

describe("Record Editor's book section", () => {
  async function saveBookRecord(amount) {
    const app = await renderWithBook();
    await pressButton('+ Record');
    await selectOption('45 minutes');
    await selectRowOption('Book', 'Calculus Drills');
    await enterText('Amount', amount);
    await pressButton('Save');
    return app;
  }

  it("counts the amount toward Home's quota", async () => {
    await saveBookRecord('７');

    expect(screen.getByText('7 of 10 pages')).toBeOnTheScreen();
  });

  it('saves a book without an amount', async () => {
    const app = await saveBookRecord('');

    expect(await readRecords(app)).toMatchObject([{ bookId: 'calculus', progressEntries: [] }]);
  });

  it('announces a finished book', async () => {
    await saveBookRecord('300');

    expect(screen.getByText('You finished Calculus Drills!')).toBeOnTheScreen();
  });

  it('rejects a fractional amount', async () => {
    await saveBookRecord('2.5');

    expect(screen.getByText('Enter a whole number from 1 to 300.')).toBeOnTheScreen();
  });
});

it("records a timer started from Book Detail against the book's pass", async () => {
  const app = await openBookDetail();
  await pressButton('Start timer');
  await app.resumeApp(`${TODAY}T12:20`);
  await pressButton('Stop');
  await enterText('Amount', '8');
  await pressButton('Save');

  expect(await readRecords(app)).toMatchObject([
    { minutes: 20, bookPassId: 'calculus-1', progressEntries: [{ kind: 'amount', unitCount: 8 }] },
  ]);
});

describe("4 pages logged while the book's timer runs", () => {
  let app;
  beforeEach(async () => {
    app = await renderWithBook({
      data: { timerSession: buildTimerSession({ bookId: 'calculus', pomodoro: null }) },
    });
    await openTab('Home');
    await pressButton('Log progress, Calculus Drills');
    await enterText('Amount', '4');
    await pressButton('Save');
  });

  it("count toward Home's quota at once", () => {
    expect(screen.getByText('4 of 10 pages')).toBeOnTheScreen();
  });

  it("are saved in the session's one record", async () => {
    await app.resumeApp(`${TODAY}T12:20`);
    await openTab('Timer');
    await pressButton('Stop');
    await pressButton('Save');

    expect(await readRecords(app)).toMatchObject([
      { minutes: 20, progressEntries: [buildAmountEntry(4)] },
    ]);
  });
});

it("keeps a book's incomplete days on Home on a rest day", async () => {
  await renderWithBook({ pass: { quotaRules: [buildQuotaRule({ weekdays: [4] })] } });

  expect(screen.getByLabelText('Calculus Drills, Rest day, 1 day incomplete')).toBeOnTheScreen();
});

it('shows a missed quota in Day Review', async () => {
  await renderWithBook({ unitsByDate: { [YESTERDAY]: 4 } });
  await openTab('Calendar');
  await pressButton(/^Thursday, January 7/);

  expect(screen.getByLabelText('Calculus Drills, 4 of 10 pages')).toBeOnTheScreen();
  expect(screen.getByText('Incomplete')).toBeOnTheScreen();
});

it('shows the units of each book in Analysis', async () => {
  await renderWithBook({ unitsByDate: { [YESTERDAY]: 4, [TODAY]: 12 } });
  await pressButton('Analysis');

  expect(screen.getByText('16 pages')).toBeOnTheScreen();
});
