import type {Unsubscribe} from '../device/subscription';
import type {AppStore} from './openStore';
import type {RootState} from './rootReducer';

/** Calls `listener` after each dispatch that changes the identity of the selected value. */
export function subscribeToValue<Value>(
  store: AppStore,
  selectValue: (state: RootState) => Value,
  listener: (value: Value, previousValue: Value) => void,
): Unsubscribe {
  let value = selectValue(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selectValue(store.getState());
    if (value !== previousValue) {
      listener(value, previousValue);
    }
  });
}
