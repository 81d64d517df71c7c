import {useLayoutEffect, useRef, useState} from 'react';
import {showErrorToast} from '../feedback/toast';

export interface AsyncAction<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>;
  isRunning: boolean;
}

/**
 * Ignores calls while `action` is running, so a double tap acts once. A failure goes to `onError`,
 * by default a toast.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
  onError: (error: unknown) => void = showErrorToast,
): AsyncAction<Arguments> {
  // An object, so that a start and an end in one batch still cause a render.
  const [status, setStatus] = useState({isRunning: false});
  // Set without waiting for a render, and cleared only by the render that shows the outcome.
  const isRunningRef = useRef(false);
  useLayoutEffect(() => {
    isRunningRef.current = status.isRunning;
  }, [status]);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setStatus({isRunning: true});
    try {
      await action(...actionArguments);
    } catch (error) {
      onError(error);
    } finally {
      setStatus({isRunning: false});
    }
  }

  return {run, isRunning: status.isRunning};
}
