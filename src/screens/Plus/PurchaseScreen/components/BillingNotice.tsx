import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../../../../components/atoms/tones';
import { Notice } from '../../../../components/molecules/Notice';
import { useStorefrontName } from '../../../../hooks/useStorefrontName';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { BillingResult } from '../hooks/useBillingCalls';

const RESULT_TONES: Record<BillingResult, Tone> = {
  pending: 'warning',
  restored: 'success',
  nothingToRestore: 'neutral',
  getProductsFailed: 'danger',
  purchaseProductFailed: 'danger',
  restorePurchasesFailed: 'danger',
};

export function BillingNotice({ result }: { result: BillingResult }) {
  const { t } = useLocale();
  const storefront = useStorefrontName();
  const message = t(`plus.results.${result}`, { storefront });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Notice tone={RESULT_TONES[result]} message={message} />;
}
