import { COMPLETE_DATA, COVERS } from '../builders/data';
import { createFakeServices } from '../fakes';
import { createFakeCoverStorage } from '../fakes/fakeCoverStorage';
import { buildPickedFile } from '../fakes/fakeFileExchange';
import { advanceClock, enterText, pressButton } from '../interactions';
import { renderApp } from '../renderApp';

/** Longer than the frame that a task waits for. */
const TASK_DELAY_MS = 50;

/** Launches the app with COMPLETE_DATA, its covers, and `overrides` of its fields. */
export function renderAppWithData(overrides = {}) {
  const services = { ...createFakeServices(), coverStorage: createFakeCoverStorage(COVERS) };
  return renderApp({ data: { ...COMPLETE_DATA, ...overrides }, services });
}

export async function openSettingsRow(name) {
  await pressButton('Settings');
  await pressButton(name);
}

/** Presses the button `name`, and waits for the task that it starts. */
export async function pressTaskButton(name) {
  await pressButton(name);
  await advanceClock(TASK_DELAY_MS);
}

/** Picks a file that holds `text`, on the Restore screen. */
export async function chooseFile({ services }, text) {
  services.fileExchange.pickedFile = buildPickedFile(text);
  await pressTaskButton('Choose a file');
}

export const EMPTY_LISTS = Object.fromEntries(Object.keys(COMPLETE_DATA).map(name => [name, []]));

export async function deleteAllData(word = 'DELETE') {
  await openSettingsRow('Delete all data');
  await enterText('Type DELETE to confirm', word);
  await pressTaskButton('Delete everything');
}
