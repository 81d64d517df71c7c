import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {Row} from '../../components/layout/Row';
import {LayerButton} from '../../components/map/LayerButton';
import {MapBackButton, MapButton} from '../../components/map/MapButton';
import {PitCardButton} from '../../components/PitCardButton';
import {useObservable} from '../../store/useObservable';
import {GpsPill} from './GpsPill';
import {LiveRideLayout} from './LiveRideLayout';
import {RideBikeButton} from './RideBikeButton';
import {RideControls} from './RideControls';
import {RideNotice} from './RideNotice';
import {UnlockButton} from './UnlockButton';
import {useScreenLocks} from './useScreenLocks';
import {useSplitToast} from './useSplitToast';

export function RecordingScreen(): ReactElement {
  const ride = useObservable(useAccount().recorder.ride);
  const {isTouchLocked, isOrientationLocked, toggleTouchLock, toggleOrientationLock} =
    useScreenLocks();
  useSplitToast(ride?.id);

  return (
    <LiveRideLayout
      ride={ride}
      isInteractive={!isTouchLocked}
      header={
        <Row style={styles.header}>
          {!isTouchLocked && <MapBackButton isLarge />}
          <GpsPill />
        </Row>
      }
      subheader={!isTouchLocked && <RideBikeButton bikeId={ride?.bikeId} />}
      notice={<RideNotice isTouchLocked={isTouchLocked} />}
      controls={
        <>
          <PitCardButton backgroundColor="background" isLarge />
          {!isTouchLocked && <LayerButton isLarge />}
          {!isTouchLocked && (
            <MapButton
              icon={RotateCwSquare}
              label={isOrientationLocked ? 'Unlock orientation' : 'Lock orientation'}
              color={isOrientationLocked ? 'onAccent' : 'text'}
              backgroundColor={isOrientationLocked ? 'accent' : 'background'}
              isLarge
              onPress={toggleOrientationLock}
            />
          )}
        </>
      }
      footer={
        isTouchLocked ? (
          <UnlockButton onUnlock={toggleTouchLock} />
        ) : (
          <RideControls isRecording={ride?.status === 'recording'} onLock={toggleTouchLock} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({header: {maxWidth: '100%'}});
