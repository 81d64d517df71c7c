import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import {type ReactElement, useState} from 'react';
import {useAccount} from '../../account/useAccount';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {Row} from '../../components/layout/Row';
import {LayerButton} from '../../components/map/LayerButton';
import {MapBackButton, MapButton} from '../../components/map/MapButton';
import {MapLayout} from '../../components/map/MapLayout';
import {PitCardButton} from '../../components/PitCardButton';
import {useObservable} from '../../store/useObservable';
import {GpsPill} from './GpsPill';
import {RecordingMap} from './RecordingMap';
import {RideBikeButton} from './RideBikeButton';
import {RideControls} from './RideControls';
import {RideFigures} from './RideFigures';
import {RideNotice} from './RideNotice';
import {UnlockButton} from './UnlockButton';
import {useScreenLocks} from './useScreenLocks';

/** Does not re-render with each fix: the map, the figures and the GPS pill subscribe for themselves. */
export function RecordingScreen(): ReactElement {
  const ride = useObservable(useAccount().recorder.ride);
  const isLandscape = useIsLandscape();
  const locks = useScreenLocks();
  const [isFollowing, setIsFollowing] = useState(true);
  const isRecording = ride?.status === 'recording';
  const isUnlocked = !locks.isTouchLocked;

  return (
    <MapLayout
      map={
        <RecordingMap
          routeId={ride?.routeId}
          isFollowing={isFollowing}
          isInteractive={isUnlocked}
          onPan={() => setIsFollowing(false)}
        />
      }
      header={
        <>
          <Row>
            {isUnlocked && <MapBackButton isLarge />}
            <GpsPill />
          </Row>
          {isUnlocked && <RideBikeButton bikeId={ride?.bikeId} />}
          {isLandscape && <RideNotice />}
        </>
      }
      controls={
        <>
          <PitCardButton backgroundColor="background" isLarge />
          {isUnlocked && (
            <>
              <LayerButton isLarge />
              <MapButton
                icon={LocateFixed}
                label="Centre on me"
                isLarge
                onPress={() => setIsFollowing(true)}
              />
              <MapButton
                icon={RotateCwSquare}
                label={locks.isOrientationLocked ? 'Unlock orientation' : 'Lock orientation'}
                color={locks.isOrientationLocked ? 'onAccent' : 'text'}
                backgroundColor={locks.isOrientationLocked ? 'accent' : 'background'}
                isLarge
                onPress={locks.toggleOrientationLock}
              />
            </>
          )}
        </>
      }
      footer={
        isUnlocked ? (
          <RideControls isRecording={isRecording} onLock={locks.toggleTouchLock} />
        ) : (
          <UnlockButton onUnlock={locks.toggleTouchLock} />
        )
      }>
      {!isLandscape && <RideNotice />}
      <RideFigures isRecording={isRecording} />
    </MapLayout>
  );
}
