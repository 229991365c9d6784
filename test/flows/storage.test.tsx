import { act, screen } from '@testing-library/react-native';
import { buildStudyRecord, MATH } from '../builders';
import { captureWarnings } from '../captureWarnings';
import { createFakeServices } from '../fakes';
import { advanceClock, pressButton, selectOption } from '../interactions';
import { renderApp } from '../renderApp';

const data = { subjects: [MATH], records: [buildStudyRecord({ minutes: 30 })] };

async function saveNewRecord(minutes) {
  await pressButton('+ Record');
  await selectOption(`${minutes} minutes`);
  await pressButton('Save');
}

it('holds the splash screen while the read is pending', async () => {
  const services = createFakeServices();
  services.storage.getAllKeys = () => new Promise(() => {});
  await renderApp({ services });

  expect(services.splashScreen.hideSplash).not.toHaveBeenCalled();
});

it('hides the splash screen after the read', async () => {
  const { services } = await renderApp();

  expect(services.splashScreen.hideSplash).toHaveBeenCalledTimes(1);
});

describe('a failed write', () => {
  async function saveWithFailingWrites() {
    captureWarnings();
    const app = await renderApp({ data: { subjects: [MATH] } });
    app.services.storage.shouldFailWrites = true;
    await saveNewRecord(45);
    return app;
  }

  it('keeps the value on the screen and reports the failure', async () => {
    await saveWithFailingWrites();

    expect(screen.getByLabelText('Studied today: 45m')).toBeOnTheScreen();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });

  it.each([
    ['on Retry', () => pressButton('Retry')],
    ['after five seconds', () => advanceClock(5000)],
    ['on backgrounding', app => act(async () => app.services.lifecycle.enterBackground())],
  ])('stores both records %s once storage has recovered', async (_trigger, triggerRetry) => {
    const app = await saveWithFailingWrites();
    await saveNewRecord(30);
    app.services.storage.shouldFailWrites = false;
    await triggerRetry(app);
    await app.restartApp();

    expect(screen.getByLabelText('Studied today: 1h 15m')).toBeOnTheScreen();
  });
});

describe('a corrupted key', () => {
  async function launchWithCorruptedKey(key) {
    captureWarnings();
    const app = await renderApp({ data });
    app.services.storage.values.set(key, '{"schemaVersion":1,"da');
    await app.restartApp();
    return app;
  }

  it('is reported once', async () => {
    const app = await launchWithCorruptedKey('records/2026-12');
    expect(screen.getByText("Some data couldn't be read")).toBeOnTheScreen();

    await app.restartApp();
    expect(screen.queryByText("Some data couldn't be read")).toBeNull();
  });

  it('leaves the records of a missing subject in the chart', async () => {
    await launchWithCorruptedKey('subjects');
    await pressButton('OK');

    expect(
      screen.getByRole('button', { name: 'Today: 30m, Unknown subject 30m' }),
    ).toBeOnTheScreen();
  });
});

describe('a failed read', () => {
  async function launchWithFailingReads() {
    captureWarnings();
    const app = await renderApp({ data });
    Object.assign(app.services.storage, { shouldFailReads: true, writes: [] });
    await app.restartApp();
    return app;
  }

  it('shows an error screen and writes nothing', async () => {
    const app = await launchWithFailingReads();

    expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
    expect(app.services.storage.writes).toEqual([]);
  });

  it('opens the data when Retry succeeds', async () => {
    const app = await launchWithFailingReads();
    app.services.storage.shouldFailReads = false;
    await pressButton('Retry');

    expect(screen.getByLabelText('Studied today: 30m')).toBeOnTheScreen();
  });
});

it('asks for an update and writes nothing when schemaVersion is newer', async () => {
  captureWarnings();
  const services = createFakeServices();
  services.storage.values.set('subjects', '{"schemaVersion":99,"data":[]}');
  await renderApp({ services });

  expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  expect(services.storage.writes).toEqual([]);
});
