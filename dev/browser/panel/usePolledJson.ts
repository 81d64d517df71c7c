import {useEffect, useState} from 'react';

const POLL_INTERVAL_MS = 1000;

/** The latest response from a control endpoint, and a setter for a value known to be newer. */
export function usePolledJson<Value>(path: string): [Value | undefined, (value: Value) => void] {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    function refreshValue(): void {
      // While the dev server restarts, the last value stays.
      fetch(path)
        .then(response => response.json())
        .then(setValue, () => undefined);
    }
    refreshValue();
    const interval = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [path]);
  return [value, setValue];
}
