import { useServices } from '../../context/ServicesContext';
import { useNotifierStatus } from '../../hooks/useNotifierStatus';
import { useLocale } from '../../i18n/LocaleContext';
import type { Tone } from '../atoms/tones';
import { Notice } from '../molecules/Notice';

interface AlertPermissionNoticeProps {
  /** Says what does not work while notifications are denied. */
  deniedMessage: string;
  tone?: Tone;
  scrollsIntoView?: boolean;
}

/** Explains a missing permission, if there is one, and links to its system setting. */
export function AlertPermissionNotice({
  deniedMessage,
  ...noticeProps
}: AlertPermissionNoticeProps) {
  const { t } = useLocale();
  const { notifier } = useServices();
  const status = useNotifierStatus();

  if (status?.permission === 'denied') {
    const action = {
      label: t('common.openSystemSettings'),
      onPress: notifier.openNotificationSettings,
    };
    return <Notice {...noticeProps} message={deniedMessage} action={action} />;
  }
  if (status?.canScheduleExactly === false) {
    const action = { label: t('timer.allowExactAlarms'), onPress: notifier.openExactAlarmSettings };
    return <Notice {...noticeProps} message={t('timer.inexactAlarms')} action={action} />;
  }
  return null;
}
