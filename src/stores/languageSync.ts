import type { Settings } from '../domain/settings/settings';
import { i18n, LANGUAGES } from '../i18n';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { DeviceLocale } from '../services/DeviceLocale';
import type { AppStore } from './appStore';
import { combineSubscriptions } from './subscriptions';

export function applyLanguage(setting: Settings['language'], deviceLocale: DeviceLocale): void {
  const language =
    setting === 'system' ? (deviceLocale.findBestLanguage(LANGUAGES) ?? 'en') : setting;
  if (language !== i18n.language) {
    i18n.changeLanguage(language);
  }
}

/** Applies the language now, when its setting changes, and on resume (the device's may have changed). */
export function startLanguageSync(
  store: AppStore,
  { deviceLocale, lifecycle }: Services,
): Unsubscribe {
  const syncLanguage = () => applyLanguage(store.getState().settings.language, deviceLocale);

  syncLanguage();
  return combineSubscriptions([
    lifecycle.subscribeToResume(syncLanguage),
    store.subscribe((state, previous) => {
      if (state.settings.language !== previous.settings.language) {
        syncLanguage();
      }
    }),
  ]);
}
