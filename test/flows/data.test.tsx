import { screen } from '@testing-library/react-native';
import { TODAY } from '../builders';
import { COMPLETE_DATA, COVERS } from '../builders/data';
import { buildTimerSession } from '../builders/timer';
import { captureWarnings } from '../captureWarnings';
import { advanceClock, enterText, pressButton, selectOption } from '../interactions';
import {
  chooseFile,
  deleteAllData,
  EMPTY_LISTS,
  openSettingsRow,
  pressTaskButton,
  renderAppWithData,
} from '../steps/data';
import { renderAppWithPlus } from '../steps/plus';

async function backUpFromHome() {
  await pressButton('Settings');
  await pressTaskButton('Back up');
  await pressButton('Back');
}

describe('Delete all data', () => {
  it('leaves every list empty after a restart, even if a write was pending', async () => {
    const app = await renderAppWithData();
    app.services.storage.writeDelayMs = 1000;
    await pressButton('+ Record');
    await selectOption('30 minutes');
    await pressButton('Save');
    await deleteAllData();
    await advanceClock(3000);
    await app.restartApp();

    expect(await app.readStoredData()).toMatchObject(EMPTY_LISTS);
  });

  it('deletes nothing without the confirmation word', async () => {
    const app = await renderAppWithData();
    await deleteAllData('yes');

    expect(screen.getByText('Type the word DELETE first.')).toBeOnTheScreen();
    expect(await app.readStoredData()).toMatchObject(COMPLETE_DATA);
  });

  it('accepts the word that the Japanese screen asks for', async () => {
    const app = await renderAppWithData({ settings: { language: 'ja' } });
    await pressButton('設定');
    await pressButton('すべてのデータを削除');
    await enterText('確認のため「削除」と入力', '削除');
    await pressTaskButton('すべて削除する');

    expect(await app.readStoredData()).toMatchObject(EMPTY_LISTS);
  });

  it('removes quarantined text', async () => {
    const app = await renderAppWithData();
    app.services.storage.values.set('quarantine/tests/1', 'private text');
    await deleteAllData();

    expect([...app.services.storage.values.values()]).not.toContain('private text');
  });

  it('removes every cover, referenced or not', async () => {
    const { services } = await renderAppWithData();
    services.coverStorage.files.set('orphan.jpg', 'AAAA');
    await deleteAllData();

    expect(services.coverStorage.files.size).toBe(0);
  });

  it('removes exported files', async () => {
    const { services } = await renderAppWithData();
    await backUpFromHome();
    await deleteAllData();

    expect(services.fileExchange.temporaryFiles).toEqual([]);
  });

  it('deletes nothing while a backup runs', async () => {
    const app = await renderAppWithData();
    app.services.coverStorage.readCover = () => new Promise(() => {});
    await openSettingsRow('Delete all data');
    await enterText('Type DELETE to confirm', 'DELETE');
    await pressTaskButton('Back up');
    await pressTaskButton('Delete everything');

    expect(await app.readStoredData()).toMatchObject(COMPLETE_DATA);
  });

  it('discards the running timer', async () => {
    const app = await renderAppWithData({ timerSession: buildTimerSession() });
    await deleteAllData();

    expect((await app.readStoredData()).timerSession).toBeNull();
  });

  it('cancels pending notifications', async () => {
    const { services } = await renderAppWithData({ settings: { reminderEnabled: true } });
    expect(services.notifier.listPending()).toHaveLength(1);

    await deleteAllData();
    expect(services.notifier.listPending()).toEqual([]);
  });

  it('keeps a purchase', async () => {
    const app = await renderAppWithPlus({ entitlement: 'plusLifetime' });
    await deleteAllData();

    expect((await app.readStoredData()).settings).toMatchObject({
      entitlement: 'plusLifetime',
      lastEntitlementCheck: new Date(`${TODAY}T12:00`).toISOString(),
    });
  });

  it('resets the study settings, but not the appearance', async () => {
    const app = await renderAppWithData({ settings: { appearance: 'dark', dayStartHour: 4 } });
    await deleteAllData();

    expect((await app.readStoredData()).settings).toMatchObject({
      appearance: 'dark',
      dayStartHour: 0,
    });
  });

  it('reports a failed write, and keeps the data and its covers', async () => {
    captureWarnings();
    const app = await renderAppWithData();
    app.services.storage.shouldFailWrites = true;
    await deleteAllData();

    expect(screen.getByText(/^Couldn't delete your data/)).toBeOnTheScreen();
    expect(await app.readStoredData()).toMatchObject(COMPLETE_DATA);
    expect(Object.fromEntries(app.services.coverStorage.files)).toEqual(COVERS);
  });
});

it("shows today's study again after back up, delete all and restore from Home", async () => {
  const app = await renderAppWithData();
  await backUpFromHome();
  const [{ text }] = app.services.fileExchange.temporaryFiles;
  await deleteAllData();
  await pressButton('Restore from a backup');
  await chooseFile(app, text);
  await pressTaskButton('Restore this backup');

  expect(screen.getByLabelText('Studied today: 45m')).toBeOnTheScreen();
});
