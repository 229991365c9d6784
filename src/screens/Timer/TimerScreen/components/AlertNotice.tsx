import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/molecules/Notice';
import { useServices } from '../../../../context/ServicesContext';
import { useNotifierStatus } from '../../../../hooks/useNotifierStatus';

/** Explains a missing permission that phase alerts need, and links to its system setting. */
export function AlertNotice() {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const status = useNotifierStatus();

  if (status?.permission === 'denied') {
    return (
      <Notice
        message={t('timer.permissionDenied')}
        action={{
          label: t('common.openSystemSettings'),
          onPress: notifier.openNotificationSettings,
        }}
      />
    );
  }
  if (status?.canScheduleExactly === false) {
    return (
      <Notice
        message={t('timer.inexactAlarms')}
        action={{ label: t('timer.allowExactAlarms'), onPress: notifier.openExactAlarmSettings }}
      />
    );
  }
  return null;
}
