import { useServices } from '../context/ServicesContext';
import { useToast } from '../context/ToastContext';
import { useLocale } from '../i18n/LocaleContext';
import { logWarning } from '../services/logger';
import { useStorefrontName } from './useStorefrontName';

export function useOpenSubscriptionManagement(): () => Promise<void> {
  const { t } = useLocale();
  const { billing } = useServices();
  const showToast = useToast();
  const storefront = useStorefrontName();

  return async function openSubscriptionManagement() {
    try {
      await billing.openSubscriptionManagement();
    } catch (error) {
      logWarning('openSubscriptionManagement failed', error);
      showToast({ message: t('plus.manageFailed', { storefront }), isFailure: true });
    }
  };
}
