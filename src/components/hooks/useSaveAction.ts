import {useAccount} from '../../account/useAccount';
import {useScreenStore} from '../../store/hooks';
import {type AsyncAction, useAsyncAction} from './useAsyncAction';

/**
 * Runs `saveEdits`, and calls `onStored` once they are in storage, so that a kill cannot lose what
 * the rider saw confirmed. `saveEdits` returns false if it saved nothing, as for invalid input.
 */
export function useSaveAction<Arguments extends unknown[], Result>(
  saveEdits: (...saveArguments: Arguments) => Result | false | Promise<Result | false>,
  onStored: (result: Result) => void,
): AsyncAction<Arguments> {
  const account = useAccount();
  const {pauseUpdates} = useScreenStore();
  return useAsyncAction(async (...saveArguments: Arguments) => {
    // The screen then renders the edit and the confirmation together, or not at all if it closes.
    const resumeUpdates = pauseUpdates();
    try {
      const result = await saveEdits(...saveArguments);
      if (result !== false) {
        // The store itself reports and retries a failed write.
        await account.flushStore().catch(() => undefined);
        onStored(result);
      }
    } finally {
      resumeUpdates();
    }
  });
}
