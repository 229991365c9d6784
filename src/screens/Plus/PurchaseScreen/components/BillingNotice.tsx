import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../../../../components/atoms/tones';
import { Notice } from '../../../../components/molecules/Notice';
import type { ProductId } from '../../../../domain/entitlement/entitlement';
import { useStorefrontName } from '../../../../hooks/useStorefrontName';
import { useLocale } from '../../../../i18n/LocaleContext';
import type { BillingResult } from '../hooks/useBillingCalls';

type NoticeResult = BillingResult | `${ProductId}Pending`;

const RESULT_TONES: Record<NoticeResult, Tone> = {
  plusMonthlyPending: 'warning',
  plusLifetimePending: 'warning',
  restored: 'success',
  nothingToRestore: 'neutral',
  getProductsFailed: 'danger',
  purchaseProductFailed: 'danger',
  restorePurchasesFailed: 'danger',
};

export function BillingNotice({ result }: { result: NoticeResult }) {
  const { t } = useLocale();
  const storefront = useStorefrontName();
  const message = t(`plus.results.${result}`, { storefront });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Notice tone={RESULT_TONES[result]} message={message} />;
}
