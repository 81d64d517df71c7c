import {type ReactElement, type ReactNode, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {AppMap} from '../../components/map/AppMap';
import {FollowButton} from '../../components/map/FollowButton';
import {MapLayout, type MapLayoutProps} from '../../components/map/MapLayout';
import {createPositionMarkers} from '../../components/map/positionMarker';
import {useFollowCamera} from '../../components/map/useFollowCamera';
import type {MapCamera} from '../../device/mapView';
import {useObservableWhileVisible} from '../../navigation/useObservableWhileVisible';
import type {RideDraft} from '../../recording/rideDrafts';
import {usePosition} from '../../recording/usePosition';
import {spacing} from '../../theme';
import {OffRouteBanner} from '../map/guidance/OffRouteBanner';
import {useGuidance} from '../map/guidance/useGuidance';
import {useGuidanceOverlay} from '../map/guidance/useGuidanceOverlay';
import {buildTrackLines} from './buildTrackLines';
import {RideFigures} from './RideFigures';

export interface LiveRideLayoutProps extends Pick<
  MapLayoutProps,
  'header' | 'controls' | 'footer'
> {
  ride: RideDraft | undefined;
  isInteractive: boolean;
  /** Replaced by the off-route banner while that shows. */
  subheader: ReactNode;
  notice: ReactNode;
}

/** The parts that change with each fix. The rest arrives as elements, which React then skips. */
export function LiveRideLayout({
  ride,
  isInteractive,
  notice,
  ...slots
}: LiveRideLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const progress = useObservableWhileVisible(useAccount().recorder.progress);
  const position = usePosition() ?? progress.lastPoint;
  const follow = useFollowCamera(position);
  const guidance = useGuidance();
  const routeOverlay = useGuidanceOverlay(guidance);
  const routeLine = guidance?.line;
  const routeCamera = useMemo(
    (): MapCamera | undefined => routeLine && {kind: 'fit', points: routeLine},
    [routeLine],
  );
  // Guidance gets no points during a pause, so its distance to the route would be stale.
  const isOffRoute = ride?.status === 'recording' && guidance?.isOffRoute;
  // A locked map has no button to centre it.
  if (!isInteractive && !follow.isFollowing) {
    follow.resumeFollowing();
  }

  return (
    <MapLayout
      map={
        <AppMap
          routeId={ride?.routeId}
          camera={position ? follow.camera : routeCamera}
          lines={[...routeOverlay.lines, ...buildTrackLines(progress)]}
          markers={[...routeOverlay.markers, ...createPositionMarkers(position)]}
          isInteractive={isInteractive}
          onPan={follow.onPan}
        />
      }
      header={
        <>
          {slots.header}
          {isOffRoute ? <OffRouteBanner guidance={guidance} /> : slots.subheader}
          {isLandscape && <View style={styles.mapNotice}>{notice}</View>}
        </>
      }
      controls={
        <>
          {slots.controls}
          {isInteractive && <FollowButton follow={follow} isLarge />}
        </>
      }
      footer={slots.footer}>
      {!isLandscape && notice}
      <RideFigures progress={progress} guidance={guidance} status={ride?.status} />
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  mapNotice: {
    alignSelf: 'stretch',
    marginTop: 'auto',
    marginBottom: spacing.md,
    pointerEvents: 'box-none',
  },
});
