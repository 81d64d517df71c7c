import type {GeoPoint} from '@roostline/core/geo/point';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {showToast} from '../../../components/feedback/toast';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {MapButton} from '../../../components/map/MapButton';
import {hasPreciseLocation} from '../../../recording/startPositionFeed';
import {LOCAL_ZOOM, type MapCameraControl} from './useMapCamera';

export interface LocateButtonProps {
  position: GeoPoint | undefined;
  control: MapCameraControl;
}

/** Centres the map on the rider, asking for permission and waiting for a fix if it has to. */
export function LocateButton({position, control}: LocateButtonProps): ReactElement {
  const {recorder, devices} = useAccount();
  const [isAwaitingFix, setIsAwaitingFix] = useState(false);

  const centerOnPosition = useEffectEvent((point: GeoPoint) => {
    setIsAwaitingFix(false);
    control.centerOn(point, Math.max(LOCAL_ZOOM, control.viewport?.zoom ?? 0));
  });
  useEffect(() => {
    if (isAwaitingFix && position) {
      centerOnPosition(position);
    }
  }, [isAwaitingFix, position]);

  const locate = useAsyncAction(async () => {
    const current = recorder.position.permission.getSnapshot();
    const permission =
      current === 'undetermined' ? await recorder.position.requestPermission() : current;
    if (!hasPreciseLocation(permission)) {
      showToast('Allow precise location to see where you are.', {
        tone: 'warning',
        action: {label: 'Settings', onPress: devices.handoffs.openSettings},
      });
      return;
    }
    setIsAwaitingFix(true);
    if (!position) {
      showToast('Looking for GPS…', {tone: 'info'});
    }
  });

  return <MapButton icon={LocateFixed} label="Centre on me" onPress={locate.run} />;
}
