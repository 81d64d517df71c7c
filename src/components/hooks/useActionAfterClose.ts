import {useRef} from 'react';

export interface ActionAfterClose {
  closeAndRun: (action: () => void) => void;
  /** Pass this as the overlay's `onClosed`. */
  runPendingAction: () => void;
}

/**
 * Defers an action until a sheet or dialog has closed, since iOS cannot present anything before
 * then.
 */
export function useActionAfterClose(closeOverlay: () => void): ActionAfterClose {
  const pendingAction = useRef<() => void>(undefined);
  return {
    closeAndRun(action) {
      pendingAction.current = action;
      closeOverlay();
    },
    runPendingAction() {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      action?.();
    },
  };
}
