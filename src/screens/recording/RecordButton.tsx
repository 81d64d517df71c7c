import {useNavigation} from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import {type ReactElement, useState} from 'react';
import {type StyleProp, View, type ViewStyle} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {hasPreciseLocation} from '../../recording/startPositionFeed';
import type {RideOptions} from '../../recording/startRecorder';
import {useLocationPermission} from '../../recording/usePosition';
import {useObservable} from '../../store/useObservable';

const LOW_STORAGE_BYTES = 50 * 1024 * 1024;

export interface RecordButtonProps {
  label?: string;
  options?: RideOptions;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Starts a ride after checking permission and free space. During a ride, it leads back to it. */
export function RecordButton({
  label = 'Record',
  options,
  isDisabled,
  style,
}: RecordButtonProps): ReactElement {
  const navigation = useNavigation();
  const {recorder, devices} = useAccount();
  const isRiding = useObservable(recorder.ride) !== undefined;
  const permission = useLocationPermission();
  const isBlocked = permission === 'denied' || permission === 'approximate';
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function openRide(): void {
    setIsWarningVisible(false);
    devices.alerts.playHaptic();
    recorder.startRide(options);
    navigation.navigate('Recording');
  }

  const checkAndOpenRide = useAsyncAction(async () => {
    const granted =
      permission === 'undetermined' ? await recorder.position.requestPermission() : permission;
    if (!hasPreciseLocation(granted)) {
      return;
    }
    // A failed query must not prevent a ride; a failed write is reported anyway.
    const freeBytes = await devices.files.getFreeBytes().catch(() => Infinity);
    if (freeBytes < LOW_STORAGE_BYTES) {
      setIsWarningVisible(true);
    } else {
      openRide();
    }
  });

  return (
    <View style={style}>
      <Button
        label={isRiding ? 'Back to ride' : label}
        icon={isRiding ? undefined : CircleDot}
        isLarge
        isDisabled={!isRiding && (isBlocked || isDisabled)}
        onPress={isRiding ? openRide : checkAndOpenRide.run}
      />
      <ConfirmDialog
        isVisible={isWarningVisible}
        icon={HardDrive}
        title="Storage is almost full"
        message="Your phone has less than 50 MB free. If it fills up, the rest of the ride can’t be saved until you free some space."
        confirmLabel="Record anyway"
        isLarge
        onConfirm={openRide}
        onCancel={() => setIsWarningVisible(false)}
      />
    </View>
  );
}
