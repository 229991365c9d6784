import type { Settings } from '../domain/settings/settings';
import { LANGUAGES, setLocale } from '../i18n';
import type { Services } from '../services';
import type { Unsubscribe } from '../services/AppLifecycle';
import type { DeviceLocale } from '../services/DeviceLocale';
import type { AppStore } from './appStore';
import { combineSubscriptions } from './subscriptions';

/** True if an English date in `region` starts with the day. */
function isDayFirstRegion(region: string): boolean {
  // Intl throws for a malformed tag.
  const languageTag = /^[A-Z]{2}$/.test(region) ? `en-${region}` : 'en';
  return /^\d/.test(
    new Intl.DateTimeFormat(languageTag, { month: 'short', day: 'numeric' }).format(0),
  );
}

/** Also applies the device's clock format and date order. */
export function applyLanguage(setting: Settings['language'], deviceLocale: DeviceLocale): void {
  const language =
    setting === 'system' ? (deviceLocale.findBestLanguage(LANGUAGES) ?? 'en') : setting;
  setLocale({
    language,
    isDayFirst: isDayFirstRegion(deviceLocale.getRegion()),
    uses24HourClock: deviceLocale.uses24HourClock(),
  });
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
