import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import type { NotifierStatus } from '../services/Notifier';
import { logWarning } from '../services/logger';
import { combineSubscriptions } from '../stores/subscriptions';

/** Returns null until the first read. It updates after a prompt, and on return from system settings. */
export function useNotifierStatus(): NotifierStatus | null {
  const { notifier, lifecycle } = useServices();
  const [status, setStatus] = useState<NotifierStatus | null>(null);

  useEffect(() => {
    function refreshStatus() {
      notifier.getStatus().then(setStatus, error => logWarning('getStatus failed', error));
    }

    refreshStatus();
    return combineSubscriptions([
      notifier.subscribeToPermissionResult(refreshStatus),
      lifecycle.subscribeToResume(refreshStatus),
    ]);
  }, [notifier, lifecycle]);

  return status;
}
