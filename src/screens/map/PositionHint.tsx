import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type {ReactElement} from 'react';
import {useAccount} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {MapPill} from '../../components/map/MapPill';
import {hasPreciseLocation} from '../../recording/startPositionFeed';
import {useLocationPermission} from '../../recording/usePosition';

/** Floats over the Map tab while the rider's position is unknown. */
export function PositionHint(): ReactElement | null {
  const {position} = useAccount().recorder;
  const permission = useLocationPermission();
  if (permission === 'undetermined') {
    return (
      <Button
        variant="pill"
        icon={LocateFixed}
        label="Show where I am"
        onPress={position.requestPermission}
      />
    );
  }
  return hasPreciseLocation(permission) ? (
    <MapPill icon={LocateFixed} label="Looking for GPS…" />
  ) : null;
}
