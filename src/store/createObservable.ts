import type {Observable} from '../device/system';

export interface WritableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

/** Holds state that lives outside Redux, such as the session and live GPS figures. */
export function createObservable<Value>(initialValue: Value): WritableObservable<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    getSnapshot: () => currentValue,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setValue(value) {
      if (value !== currentValue) {
        currentValue = value;
        [...listeners].forEach(listener => listener());
      }
    },
  };
}
