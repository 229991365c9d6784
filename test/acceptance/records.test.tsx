import { screen } from '@testing-library/react-native';
import { pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';
import { listBarMinutes } from '../steps/charts';
import { openNewRecord } from '../steps/records';

describe('acceptance check 1: a fresh install', () => {
  it('shows 0 minutes and an empty-state hint', async () => {
    await renderApp();

    expect(screen.getByLabelText('Studied today: 0m')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log your first session' })).toBeOnTheScreen();
  });

  it('has no sample data', async () => {
    const app = await renderApp();

    expect(await app.readStoredData()).toMatchObject({ subjects: [], records: [], books: [] });
  });
});

describe('acceptance check 2: a 45-minute record', () => {
  it("appears in Home's total and in today's bar after three taps", async () => {
    await openNewRecord();
    await selectOption('45 minutes');
    await pressButton('Save');

    expect(screen.getByLabelText('Studied today: 45m')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Today: 45m, Math 45m' })).toBeOnTheScreen();
    expect(listBarMinutes()).toEqual([0, 0, 0, 0, 0, 0, 45]);
  });
});
