import type {Unsubscribe} from '../device/subscription';
import {createObservable} from './createObservable';
import type {AppStore} from './openStore';

// Outlasts a screen transition, and is over before the rider can swipe back to the screen.
export const HIDDEN_UPDATE_DELAY_MS = 500;

/** One screen's view of the account's store. Dispatches and thunks always use the latest state. */
export interface ScreenStore extends AppStore {
  /** Follows the account's store until the returned function is called. */
  startUpdates: () => Unsubscribe;
  /** Publishes the latest state: at once if the screen is focused, else after a delay. */
  requestUpdate: () => void;
  /** Publishes nothing until the returned function is called. */
  pauseUpdates: () => () => void;
}

/** Keeps hidden screens from rendering in the frame that shows the result of a tap. */
export function createScreenStore(store: AppStore, isFocused: () => boolean): ScreenStore {
  const state = createObservable(store.getState());
  let timer: ReturnType<typeof setTimeout> | undefined;
  let pauseCount = 0;

  function cancelTimer(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function publishState(): void {
    cancelTimer();
    if (pauseCount === 0) {
      state.setValue(store.getState());
    }
  }

  function requestUpdate(): void {
    if (isFocused()) {
      publishState();
    } else {
      timer ??= setTimeout(publishState, HIDDEN_UPDATE_DELAY_MS);
    }
  }

  return {
    ...store,
    getState: state.getSnapshot,
    subscribe: state.subscribe,
    requestUpdate,
    startUpdates() {
      const unsubscribe = store.subscribe(requestUpdate);
      publishState();
      return () => {
        unsubscribe();
        cancelTimer();
      };
    },
    pauseUpdates() {
      pauseCount += 1;
      return () => {
        pauseCount -= 1;
        requestUpdate();
      };
    },
  };
}
