import type {Ride} from '@roostline/core/records/rides';
import type {RideAnalysis} from '@roostline/core/rides/analysis';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {Row} from '../../components/layout/Row';
import {LayerButton} from '../../components/map/LayerButton';
import {MapBackButton, MapButton} from '../../components/map/MapButton';
import {MapLayout} from '../../components/map/MapLayout';
import {MapPill} from '../../components/map/MapPill';
import type {ScreenProps} from '../../navigation/params';
import {getRideTitle} from '../../rides/rideTime';
import {EventStepper} from './events/EventStepper';
import {RideGuard} from './RideGuard';
import {MapCaption} from './track/MapCaption';
import {RideChart} from './track/RideChart';
import {RideMap} from './track/RideMap';
import {TrackPlaceholderScreen} from './track/TrackPlaceholderScreen';
import {type RideView, getRideViewKey, useRideView} from './track/useRideView';
import {useTrackDrawing} from './track/useTrackDrawing';

const CHART_HEIGHTS = {portrait: 112, landscape: 180};

function FullScreenMap({view, analysis}: {view: RideView; analysis: RideAnalysis}): ReactElement {
  const isLandscape = useIsLandscape();
  const drawing = useTrackDrawing(analysis, view.focus);

  function showWholeRide(): void {
    view.setFocus(undefined);
    drawing.resetCamera();
  }

  return (
    <MapLayout
      map={<RideMap view={view} drawing={drawing} onEventPress={view.focusEvent} />}
      header={
        <Row>
          <MapBackButton />
          <MapPill isHeading label={getRideTitle(view.ride)} />
        </Row>
      }
      controls={
        <>
          <LayerButton />
          <MapButton icon={ZoomOut} label="Show the whole ride" onPress={showWholeRide} />
        </>
      }
      footer={view.events.length > 0 && <EventStepper view={view} />}>
      <MapCaption view={view} drawing={drawing} />
      <RideChart
        view={view}
        samples={analysis.samples}
        height={CHART_HEIGHTS[isLandscape ? 'landscape' : 'portrait']}
      />
    </MapLayout>
  );
}

function RideMapLoader({ride}: {ride: Ride}): ReactElement {
  const view = useRideView(ride);
  if (view.track) {
    return <FullScreenMap view={view} analysis={view.track.analysis} />;
  }
  return <TrackPlaceholderScreen title={getRideTitle(ride)} state={view} />;
}

export function RideMapScreen({route}: ScreenProps<'RideMap'>): ReactElement {
  return (
    <RideGuard rideId={route.params.rideId}>
      {ride => <RideMapLoader key={getRideViewKey(ride)} ride={ride} />}
    </RideGuard>
  );
}
