import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {Notice} from '../../components/feedback/Notice';
import {useObservableWhileVisible} from '../../navigation/useObservableWhileVisible';
import {chooseRideNotice} from '../../recording/chooseRideNotice';
import {useLocationPermission, usePosition} from '../../recording/usePosition';
import {useAppSelector} from '../../store/hooks';
import {useObservable} from '../../store/useObservable';
import {BatteryNotice} from './BatteryNotice';
import {LocationNotice} from './LocationNotice';

const PLAIN_NOTICES = {
  storageFull: {
    tone: 'danger',
    message: 'Storage is full. Free some space before you quit Roostline.',
  },
  movedWhilePaused: {
    tone: 'warning',
    message: 'You have moved, but the ride is paused. Press Resume to record.',
  },
  backgroundFailed: {
    tone: 'warning',
    message: 'Your phone won’t record in the background. Keep Roostline on screen.',
  },
} as const;

/** Shows the most urgent problem with the recording, if there is one. */
export function RideNotice({isTouchLocked}: {isTouchLocked: boolean}): ReactElement | null {
  const {recorder} = useAccount();
  const kind = chooseRideNotice({
    isStorageFailing: useObservable(recorder.isStorageFailing),
    hasBackgroundFailed: useObservable(recorder.hasBackgroundFailed),
    hasOpenedBatterySettings: useAppSelector(state => state.notices.hasOpenedBatterySettings),
    isPaused: useObservable(recorder.ride)?.status === 'paused',
    isLocationOff: useObservable(recorder.position.isLocationOff),
    permission: useLocationPermission(),
    position: usePosition(),
    progress: useObservableWhileVisible(recorder.progress),
  });
  const style = [styles.notice, isTouchLocked && styles.locked];
  if (kind === 'permissionExpired') {
    return (
      <Notice
        tone="danger"
        message="Not recording until you allow location again."
        action={{label: 'Allow', onPress: recorder.position.requestPermission}}
        style={style}
      />
    );
  }
  if (kind === 'location') {
    return <LocationNotice style={style} />;
  }
  if (kind === 'battery') {
    return <BatteryNotice style={style} />;
  }
  return kind ? <Notice {...PLAIN_NOTICES[kind]} style={style} /> : null;
}

const styles = StyleSheet.create({
  notice: {alignSelf: 'stretch'},
  locked: {pointerEvents: 'none'},
});
