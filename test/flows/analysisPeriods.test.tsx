import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { pressButton, selectOption } from '../interactions';
import { openAnalysis } from '../steps/analysis';
import { listBarMinutes } from '../steps/charts';

async function pickDate(monthName, dateName) {
  await pressButton(/^Choose a month,/);
  if (!screen.queryByLabelText(monthName)) {
    await pressButton('Previous year');
  }
  await selectOption(monthName);
  await selectOption(dateName);
}

async function openRangePicker() {
  await pressButton(/^Choose a period,/);
  await selectOption('Custom range');
}

const getPeriodButton = title => screen.getByRole('button', { name: `Choose a period, ${title}` });

beforeEach(() =>
  openAnalysis([
    { date: '2026-03-10', minutes: 15 },
    { date: '2026-07-20', minutes: 5 },
    { date: '2026-07-21', minutes: 20 },
    { date: '2026-08-31', minutes: 25 },
    { date: TODAY },
  ]),
);

describe("the period's title", () => {
  it('jumps to the week of a date', async () => {
    await pressButton(/^Choose a period,/);
    await pickDate('March 2026', 'Thursday, March 12');

    expect(getPeriodButton('Mar 9 – Mar 15, 2026')).toBeOnTheScreen();
  });

  it('jumps to a month', async () => {
    await selectOption('Month');
    await pressButton(/^Choose a period,/);
    await pressButton('Previous year');
    await selectOption('March 2026');

    expect(screen.getByLabelText('Total: 15m')).toBeOnTheScreen();
  });

  it('jumps to a year', async () => {
    await selectOption('Year');
    await pressButton(/^Choose a period,/);
    await selectOption('2026');

    expect(screen.getByLabelText('Total: 1h 5m')).toBeOnTheScreen();
  });
});

describe('a custom range', () => {
  it('has a bar for each day, both ends included', async () => {
    await openRangePicker();
    await pickDate('July 2026', 'Tuesday, July 21');
    await pickDate('August 2026', 'Monday, August 31');

    expect(listBarMinutes()).toEqual([20, ...Array(40).fill(0), 25]);
  });

  it('takes its ends in either order', async () => {
    await openRangePicker();
    await selectOption('Friday, January 8');
    await selectOption('Saturday, January 2');

    expect(getPeriodButton('Jan 2 – Jan 8')).toBeOnTheScreen();
  });

  it('clears its first day on Start over', async () => {
    await openRangePicker();
    await selectOption('Saturday, January 2');
    await pressButton('Start over');
    await selectOption('Sunday, January 3');
    await selectOption('Friday, January 8');

    expect(getPeriodButton('Jan 3 – Jan 8')).toBeOnTheScreen();
  });

  it('links the bar of a partial month to only the records in the range', async () => {
    await openRangePicker();
    await pickDate('January 2026', 'Thursday, January 1');
    await pickDate('July 2026', 'Monday, July 20');
    await pressButton('Jul 1 – Jul 20, 2026: 5m, Math 5m');
    await pressButton('See records');

    expect(screen.getByLabelText('Study time, 5m')).toBeOnTheScreen();
  });
});

describe('a selected bar', () => {
  beforeEach(async () => {
    await selectOption('All');
    await pressButton(/^March 2026:/);
    await pressButton('Open month');
  });

  it('of a month opens that month', () => {
    expect(getPeriodButton('March 2026')).toBeOnTheScreen();
  });

  it('of a day opens its week', async () => {
    await pressButton(/^Tue, Mar 10, 2026:/);
    await pressButton('Open week');

    expect(getPeriodButton('Mar 9 – Mar 15, 2026')).toBeOnTheScreen();
  });
});

it('steps back no further than the first record', async () => {
  await selectOption('Year');
  await pressButton('Previous year');

  expect(screen.getByRole('button', { name: 'Previous year' })).toBeDisabled();
});
