import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext';
import { logWarning } from '../services/logger';

function waitForNextFrame(): Promise<void> {
  // An animation frame callback runs before its frame is drawn.
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Runs one long task at a time. `isRunning` is drawn before the task can block the JS thread. */
export function useTask() {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

  /** Shows `failureMessage` if `task` rejects. */
  async function runTask(task: () => Promise<unknown>, failureMessage: string): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await waitForNextFrame();
      await task();
    } catch (error) {
      logWarning('runTask failed', error);
      showToast({ message: failureMessage, isFailure: true });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
