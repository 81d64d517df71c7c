import {CommonActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useAccount} from '../../account/useAccount';
import {showErrorToast, showToast} from '../../components/feedback/toast';
import {type AsyncAction, useAsyncAction} from '../../components/hooks/useAsyncAction';

/**
 * Saves the ride and opens its summary directly over the tabs. Call it in a screen of the root
 * stack.
 */
export function useFinishRide(): AsyncAction<[]> & {fraction: number} {
  const navigation = useNavigation();
  const {recorder} = useAccount();
  const [fraction, setFraction] = useState(0);

  async function finishRide(): Promise<void> {
    const rideId = await recorder.finishRide(setFraction);
    const summary = rideId ? [{name: 'RideDetail', params: {rideId, isSummary: true}}] : [];
    navigation.dispatch(state =>
      CommonActions.reset({
        ...state,
        routes: [...state.routes.slice(0, 1), ...summary],
        index: summary.length,
      }),
    );
    if (!rideId) {
      showToast('No GPS positions were recorded, so there is no ride to save.', {tone: 'warning'});
    }
  }

  function reportFailure(error: unknown): void {
    if (recorder.isStorageFailing.getSnapshot()) {
      showToast('Not saved yet. Free some space, then press Stop again.', {tone: 'danger'});
    } else {
      showErrorToast(error);
    }
  }

  return {...useAsyncAction(finishRide, reportFailure), fraction};
}
