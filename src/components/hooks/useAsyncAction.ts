import {useRef, useState} from 'react';
import {showErrorToast} from '../feedback/toast';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/** Ignores calls while `action` is running, so a double tap acts once. A failure goes to `onError`, by default a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  onError: (error: unknown) => void = showErrorToast,
): AsyncAction<Arguments> {
  const [isRunning, setIsRunning] = useState(false);
  // State would update too late for a second tap in the same frame.
  const isRunningRef = useRef(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return {run, isRunning};
}
