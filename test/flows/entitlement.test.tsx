import { screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH } from '../builders';
import { buildPlanSeries } from '../builders/plans';
import { captureWarnings } from '../captureWarnings';
import { advanceClock, pressButton } from '../interactions';
import { queryAdBanner, renderAppWithPlus } from '../steps/plus';

/** The last successful check is at 12:00 on 2027-01-08. */
async function renderOfflineApp() {
  captureWarnings();
  const app = await renderAppWithPlus();
  app.services.billing.connection = 'offline';
  return app;
}

it('shows Home with the stored entitlement while the launch check is pending', async () => {
  const app = await renderAppWithPlus();
  app.services.billing.connection = 'stalled';
  await app.restartApp();

  expect(screen.getByRole('button', { name: '+ Record' })).toBeOnTheScreen();
  expect(queryAdBanner()).toBeNull();
});

describe('offline, Plus', () => {
  it('holds 7 days after the last successful check', async () => {
    const app = await renderOfflineApp();
    await app.restartApp('2027-01-15T12:00');

    expect(queryAdBanner()).toBeNull();
  });

  it.each(['restartApp', 'resumeApp'])('has ended on %s after the 7 days', async method => {
    const app = await renderOfflineApp();
    await app[method]('2027-01-15T12:01');

    expect(queryAdBanner()).toBeOnTheScreen();
  });

  it('ends while the app is open', async () => {
    const app = await renderOfflineApp();
    await app.restartApp('2027-01-15T12:00');
    await advanceClock(60_000);

    expect(queryAdBanner()).toBeOnTheScreen();
  });

  it('is not extended by a failed check', async () => {
    const app = await renderOfflineApp();
    await app.resumeApp('2027-01-14T12:00');
    await app.resumeApp('2027-01-16T12:00');

    expect(queryAdBanner()).toBeOnTheScreen();
  });

  it('is extended by a successful check', async () => {
    const app = await renderOfflineApp();
    app.services.billing.connection = 'online';
    await app.resumeApp('2027-01-14T12:00');
    app.services.billing.connection = 'offline';
    await app.resumeApp('2027-01-21T12:00');

    expect(queryAdBanner()).toBeNull();
  });

  it('returns with the next successful check', async () => {
    const app = await renderOfflineApp();
    await app.resumeApp('2027-01-20T12:00');
    app.services.billing.connection = 'online';
    await app.resumeApp();

    expect(queryAdBanner()).toBeNull();
  });

  it('ends when the clock is set back a year', async () => {
    const app = await renderOfflineApp();
    await app.resumeApp('2026-01-08T12:00');

    expect(queryAdBanner()).toBeOnTheScreen();
  });

  it('is reported as paused in Settings after the 7 days', async () => {
    const app = await renderOfflineApp();
    await app.resumeApp('2027-01-20T12:00');
    await pressButton('Settings');

    expect(screen.getByRole('button', { name: 'Kotsulog Plus, Monthly' })).toBeOnTheScreen();
    expect(screen.getByText(/^Plus is paused/)).toBeOnTheScreen();
  });
});

describe('an expired response from the store', () => {
  it('gives the free tier immediately', async () => {
    const app = await renderAppWithPlus();
    app.services.billing.entitlement = 'free';
    await app.resumeApp();

    expect(queryAdBanner()).toBeOnTheScreen();
  });

  it('changes no stored data except the entitlement', async () => {
    const app = await renderAppWithPlus({
      data: { subjects: [MATH], records: [buildStudyRecord()], planSeries: [buildPlanSeries()] },
    });
    const dataBeforeExpiry = await app.readStoredData();
    app.services.billing.entitlement = 'free';
    await app.resumeApp();

    expect(await app.readStoredData()).toEqual({
      ...dataBeforeExpiry,
      settings: { ...dataBeforeExpiry.settings, entitlement: 'free' },
    });
  });
});
