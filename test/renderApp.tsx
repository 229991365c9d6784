import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../App';
import { listAllItems } from '../src/domain/collections/monthlyLists';
import { openRepository } from '../src/repositories/appDataRepository';
import { buildAppData, TODAY } from './builders';
import { createFakeServices } from './fakes';
import { advanceClock } from './interactions';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function renderWithInsets(element) {
  return render(<SafeAreaInsetsContext value={INSETS}>{element}</SafeAreaInsetsContext>);
}

/**
 * Launches the whole app on fake services and a fake clock.
 * `data` is the argument of `buildAppData`; `now` is a local date and time.
 */
export async function renderApp({
  data,
  now = `${TODAY}T12:00`,
  services = createFakeServices(),
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  if (data) {
    await (await openRepository(services.storage)).saveData(buildAppData(data));
  }

  async function launchApp() {
    await renderWithInsets(<App services={services} />);
    await advanceClock(0);
  }

  await launchApp();

  return {
    services,

    /** Kills the process and launches it again at the local time `launchTime` (default: now). */
    async restartApp(launchTime = Date.now()) {
      await screen.unmount();
      jest.setSystemTime(new Date(launchTime));
      await launchApp();
    },

    /** Backgrounds the app, where no JavaScript timer fires, until the local time `resumeTime`. */
    async resumeApp(resumeTime = Date.now()) {
      await act(async () => services.lifecycle.enterBackground());
      jest.setSystemTime(new Date(resumeTime));
      await act(async () => services.lifecycle.enterForeground());
      await advanceClock(0);
    },

    /** Returns what a new launch would load, with `records` and `plans` as flat arrays. */
    async readStoredData() {
      const { initialData } = await openRepository(services.storage);
      return {
        ...initialData,
        records: listAllItems(initialData.records),
        plans: listAllItems(initialData.plans),
      };
    },
  };
}
