import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Notice } from '../../../../components/molecules/Notice';
import { useServices } from '../../../../context/ServicesContext';
import { useLocale } from '../../../../i18n/LocaleContext';

/** The volume keys change the ringer mode with no event that reaches the app. */
const POLL_INTERVAL_MS = 3000;

export function MutedRingerNotice() {
  const { t } = useLocale();
  const { haptics } = useServices();
  const [isMuted, setIsMuted] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const readRingerMode = () => haptics.isRingerMuted().then(setIsMuted);
      readRingerMode();
      const intervalId = setInterval(readRingerMode, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }, [haptics]),
  );

  return isMuted ? <Notice tone="neutral" message={t('timer.ringerMuted')} /> : null;
}
