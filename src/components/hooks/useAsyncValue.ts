import {useEffect, useState} from 'react';

export type AsyncResult<Value> =
  {status: 'loading'} | {status: 'failed'; error: unknown} | {status: 'loaded'; value: Value};

/**
 * Runs `loadValue` whenever its identity changes (wrap it in `useCallback`), and drops the result
 * of a superseded run. A defined `cachedValue` is returned instead, with no loading state.
 */
export function useAsyncValue<Value>(
  loadValue: (signal: AbortSignal) => Promise<Value>,
  cachedValue?: Value,
): AsyncResult<Value> & {reload: () => void} {
  const [attempt, setAttempt] = useState(0);
  const [settled, setSettled] = useState<{
    loadValue: unknown;
    attempt: number;
    result: AsyncResult<Value>;
  }>();

  useEffect(() => {
    if (cachedValue !== undefined) {
      return undefined;
    }
    const controller = new AbortController();
    function storeResult(result: AsyncResult<Value>): void {
      if (!controller.signal.aborted) {
        setSettled({loadValue, attempt, result});
      }
    }
    loadValue(controller.signal).then(
      value => storeResult({status: 'loaded', value}),
      (error: unknown) => storeResult({status: 'failed', error}),
    );
    return () => controller.abort();
  }, [loadValue, cachedValue, attempt]);

  const isCurrent = settled?.loadValue === loadValue && settled.attempt === attempt;
  const result: AsyncResult<Value> = isCurrent ? settled.result : {status: 'loading'};
  return {
    ...(cachedValue === undefined ? result : {status: 'loaded', value: cachedValue}),
    reload: () => setAttempt(count => count + 1),
  };
}
