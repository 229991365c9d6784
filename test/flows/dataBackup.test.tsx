import { screen } from '@testing-library/react-native';
import { captureWarnings } from '../captureWarnings';
import { pressButton } from '../interactions';
import { pressTaskButton, renderAppWithData } from '../steps/data';

async function openSettings(fileExchangeOverrides = {}) {
  const app = await renderAppWithData();
  Object.assign(app.services.fileExchange, fileExchangeOverrides);
  await pressButton('Settings');
  return app;
}

it('saves one dated file, even after a double tap', async () => {
  const { services } = await openSettings();
  await pressButton('Back up');
  await pressTaskButton('Back up');

  expect(services.fileExchange.temporaryFiles).toMatchObject([
    { name: 'kotsulog-backup-2027-01-08.json', mimeType: 'application/json' },
  ]);
});

it('shows that it is working before it builds the file', async () => {
  await openSettings();
  await pressButton('Back up');

  expect(screen.getByRole('button', { name: 'Back up' })).toBeBusy();
});

it('shows the date of the last backup after a restart', async () => {
  const app = await openSettings();
  await pressTaskButton('Back up');
  await app.restartApp('2027-01-20T12:00');
  await pressButton('Settings');

  expect(screen.getByText('Last backup: Fri, Jan 8')).toBeOnTheScreen();
});

it('treats a cancelled save as neither a backup nor an error', async () => {
  await openSettings({ saveOutcome: 'cancelled' });
  await pressTaskButton('Back up');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('reports a failed write', async () => {
  captureWarnings();
  await openSettings({ shouldFailWrites: true });
  await pressTaskButton('Back up');

  expect(screen.getByText(/^Couldn't make the backup/)).toBeOnTheScreen();
});

it('backs up a book whose cover file is missing', async () => {
  const { services } = await openSettings();
  services.coverStorage.files.clear();
  await pressTaskButton('Back up');

  const { lists } = JSON.parse(services.fileExchange.temporaryFiles[0].text);
  expect(lists.books).toMatchObject([{ title: 'Calculus Drills', coverFileName: null }]);
});

it('explains, and saves nothing, if the backup would be too large to restore', async () => {
  const { services } = await openSettings();
  services.coverStorage.files.set('calculus.jpg', 'A'.repeat(100_000_000));
  await pressTaskButton('Back up');

  expect(screen.getByText(/^A backup over 100 MB can't be restored/)).toBeOnTheScreen();
  expect(services.fileExchange.temporaryFiles).toHaveLength(0);
});
