import type { DeviceLocale } from '../../src/services/DeviceLocale';

interface PreviewLocale extends DeviceLocale {
  languageTag: string;
}

export function createPreviewLocale(languageTag: string): PreviewLocale {
  const locale: PreviewLocale = {
    languageTag,
    findBestLanguage: languages =>
      languages.find(language => locale.languageTag.startsWith(language)),
  };
  return locale;
}
