import { Platform } from 'react-native';
import { useLocale } from '../i18n/LocaleContext';

/** Returns the name of the platform's app store, for the `storefront` parameter of a message. */
export function useStorefrontName(): string {
  const { t } = useLocale();
  return t(Platform.OS === 'android' ? 'plus.googlePlay' : 'plus.appStore');
}
