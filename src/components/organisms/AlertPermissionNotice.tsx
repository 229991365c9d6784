import { useTranslation } from 'react-i18next';
import type { Notifier, NotifierStatus } from '../../services/Notifier';
import type { Tone } from '../atoms/tones';
import { Notice } from '../molecules/Notice';

interface AlertPermissionNoticeProps {
  status: NotifierStatus | null;
  /** Says what does not work while notifications are denied. */
  deniedMessage: string;
  tone?: Tone;
  notifier: Pick<Notifier, 'openNotificationSettings' | 'openExactAlarmSettings'>;
}

/** Explains a missing permission, if there is one, and links to its system setting. */
export function AlertPermissionNotice({
  status,
  deniedMessage,
  tone,
  notifier,
}: AlertPermissionNoticeProps) {
  const { t } = useTranslation();

  if (status?.permission === 'denied') {
    const action = {
      label: t('common.openSystemSettings'),
      onPress: notifier.openNotificationSettings,
    };
    return <Notice tone={tone} message={deniedMessage} action={action} />;
  }
  if (status?.canScheduleExactly === false) {
    const action = { label: t('timer.allowExactAlarms'), onPress: notifier.openExactAlarmSettings };
    return <Notice tone={tone} message={t('timer.inexactAlarms')} action={action} />;
  }
  return null;
}
