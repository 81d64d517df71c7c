import Compass from 'lucide-react-native/icons/compass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import type {ReactElement} from 'react';
import {useDevices} from '../../device/devices';
import {MapButton} from './MapButton';
import type {FollowCamera} from './useFollowCamera';

export interface FollowButtonProps {
  follow: FollowCamera;
  isLarge?: boolean;
}

/** Recentres the map after a pan; otherwise switches between north-up and heading-up. */
export function FollowButton({follow, isLarge}: FollowButtonProps): ReactElement | null {
  const {canRotateMap} = useDevices();
  if (!follow.isFollowing) {
    return (
      <MapButton
        icon={LocateFixed}
        label="Centre on me"
        color="onAccent"
        backgroundColor="accent"
        isLarge={isLarge}
        onPress={follow.resumeFollowing}
      />
    );
  }
  if (!canRotateMap) {
    return null;
  }
  return (
    <MapButton
      icon={follow.isHeadingUp ? Navigation2 : Compass}
      label={follow.isHeadingUp ? 'Switch to north up' : 'Switch to heading up'}
      isLarge={isLarge}
      onPress={follow.toggleHeadingUp}
    />
  );
}
