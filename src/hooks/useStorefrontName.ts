import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

/** Returns the name of the platform's app store, for the `storefront` parameter of a message. */
export function useStorefrontName(): string {
  const { t } = useTranslation();
  return t(Platform.OS === 'android' ? 'plus.googlePlay' : 'plus.appStore');
}
