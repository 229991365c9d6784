// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { createStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { en } from './en';
import { createFormatters, type LocaleOptions } from './formatters';
import { ja } from './ja';
import { joinSentenceEndings } from './ja/lineBreaks';

export const LANGUAGES = ['en', 'ja'] as const;

const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Messages are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

/** Returns the translation function `t` and the formatters for `options`. */
export function createLocale(options: LocaleOptions) {
  // The Japanese messages are prepared on their first use, so that an English launch skips that work.
  if (options.language === 'ja' && !i18n.hasResourceBundle('ja', 'translation')) {
    i18n.addResourceBundle('ja', 'translation', joinSentenceEndings(ja), false, false, {
      skipCopy: true,
    });
  }
  const t = i18n.getFixedT(options.language);
  return { options, t, ...createFormatters(t, options) };
}

export type Locale = ReturnType<typeof createLocale>;

export const localeStore = createStore(() =>
  createLocale({ language: 'en', isDayFirst: false, uses24HourClock: true }),
);

/** Returns the current locale to code outside React. Components call `useLocale`. */
export const getLocale = localeStore.getState;

export function setLocale(options: LocaleOptions): void {
  if (!shallow(options, getLocale().options)) {
    localeStore.setState(createLocale(options));
  }
}
