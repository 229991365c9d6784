import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useToast } from '../context/ToastContext';
import { useTask } from './useTask';

/** For a screen that replaces all data: it stays open during the replacement, then opens Home. */
export function useDataReplacement(messages: Record<'done' | 'failed', string>) {
  const navigation = useNavigation();
  const showToast = useToast();
  const { isRunning, runTask } = useTask();

  // An edit made on another screen during the replacement would be overwritten.
  usePreventRemove(isRunning, ({ data }) => {
    if (data.action.type === 'RESET') {
      navigation.dispatch(data.action);
    }
  });

  function runReplacement(replaceData: () => Promise<void>): Promise<void> {
    return runTask(async () => {
      await replaceData();
      // A reset remounts the tabs, whose state can hold the ids of replaced entities.
      navigation.reset({ routes: [{ name: 'Tabs' }] });
      showToast({ message: messages.done });
    }, messages.failed);
  }

  return { isReplacing: isRunning, runReplacement };
}
