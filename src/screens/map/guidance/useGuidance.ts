import {useAccount} from '../../../account/useAccount';
import {useObservableWhileVisible} from '../../../navigation/useObservableWhileVisible';
import type {Guidance} from '../../../routes/startGuidance';

/**
 * Undefined unless the current ride follows a route. Re-renders on each fix while the screen is
 * visible.
 */
export function useGuidance(): Guidance | undefined {
  return useObservableWhileVisible(useAccount().routes.guidance);
}
