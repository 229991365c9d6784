import { useRef, useState } from 'react';
import { useToast } from '../context/ToastContext';
import { logWarning } from '../services/logger';

export interface TaskRunner {
  /** It is drawn before the task can block the JS thread. */
  isRunning: boolean;
  /** Reports `failureMessage` if `task` rejects. Does nothing while another task runs. */
  runTask(task: () => Promise<unknown>, failureMessage: string): Promise<void>;
}

function waitForNextFrame(): Promise<void> {
  // An animation frame callback runs before its frame is drawn.
  return new Promise(resolve => requestAnimationFrame(() => setTimeout(resolve, 0)));
}

/** Runs one long task at a time. */
export function useTaskRunner(onFailure: (message: string) => void): TaskRunner {
  const [isRunning, setIsRunning] = useState(false);
  // A ref, because a second tap can arrive before the next render.
  const isRunningRef = useRef(false);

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
      onFailure(failureMessage);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}

/** A `useTaskRunner` that reports a failure in a toast. */
export function useTask(): TaskRunner {
  const showToast = useToast();
  return useTaskRunner(message => showToast({ message, isFailure: true }));
}
