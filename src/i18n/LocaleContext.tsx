import { createContext, useContext, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { getLocale, localeStore, type Locale } from '.';

const LocaleContext = createContext(getLocale());

export function LocaleProvider({ children }: { children: ReactNode }) {
  return <LocaleContext value={useStore(localeStore)}>{children}</LocaleContext>;
}

/** A context read, because react-i18next's `useTranslation` builds a `t` and subscribes per component. */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}
