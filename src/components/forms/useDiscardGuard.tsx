import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';
import {ConfirmDialog} from '../feedback/ConfirmDialog';

export interface DiscardGuard {
  /** Render this in the screen. */
  dialog: ReactElement;
  /** Call after a save or deletion, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before any navigation that would drop unsaved changes. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isDirty, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    dialog: (
      <ConfirmDialog
        isVisible={blockedAction !== undefined}
        title="Discard changes?"
        message="What you changed here has not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
  };
}
