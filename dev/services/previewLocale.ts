import type { DeviceLocale } from '../../src/services/DeviceLocale';

interface PreviewLocale extends DeviceLocale {
  languageTag: string;
  is24HourClock: boolean;
}

export function createPreviewLocale(languageTag: string, is24HourClock = true): PreviewLocale {
  const locale: PreviewLocale = {
    languageTag,
    findBestLanguage: languages =>
      languages.find(language => locale.languageTag.startsWith(language)),
    is24HourClock,
    getRegion: () => new Intl.Locale(locale.languageTag).region ?? 'US',
    uses24HourClock: () => locale.is24HourClock,
  };
  return locale;
}
