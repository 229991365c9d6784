import { screen } from '@testing-library/react-native';
import { buildBackupText } from '../builders/data';
import { captureWarnings } from '../captureWarnings';
import { createFakeServices } from '../fakes';
import { buildPickedFile } from '../fakes/fakeFileExchange';
import { pressButton } from '../interactions';
import { renderApp } from '../renderApp';
import { pressTaskButton } from '../steps/data';

/** Version 1.0 could write such a value, which Android cannot read. */
const OVERSIZED_TEXT = 'x'.repeat(2_200_000);

function launchWithStoredText(text) {
  captureWarnings();
  const services = createFakeServices();
  services.storage.values.set('testResults', text);
  return renderApp({ services });
}

async function chooseBackup(text = buildBackupText()) {
  const app = await launchWithStoredText(OVERSIZED_TEXT);
  app.services.fileExchange.pickedFile = buildPickedFile(text);
  await pressTaskButton('Restore from a backup');
  return app;
}

it("names the backup's date and contents before replacing anything", async () => {
  await chooseBackup();

  expect(
    screen.getByText(/^The backup from Jan 5, 2027 has 1 record, 1 subject,/),
  ).toBeOnTheScreen();
});

it('opens Home with the restored data', async () => {
  await chooseBackup();
  await pressTaskButton('Restore this backup');

  expect(screen.getByLabelText('Studied today: 45m')).toBeOnTheScreen();
});

it('returns to Retry with no write when it is cancelled', async () => {
  const { services } = await chooseBackup();
  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(services.storage.writes).toEqual([]);
});

it('says why a file is rejected', async () => {
  await chooseBackup('{"habits":[]}');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn't from Kotsulog/);
});

it('reports a failed write', async () => {
  const { services } = await chooseBackup();
  services.storage.shouldFailWrites = true;
  await pressTaskButton('Restore this backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't restore/);
});

it('is not offered for data of a newer version', async () => {
  await launchWithStoredText('{"schemaVersion":99,"data":[]}');

  expect(screen.getByRole('button')).toHaveAccessibleName('Retry');
});
