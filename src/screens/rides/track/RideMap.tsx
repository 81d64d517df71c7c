import {type ReactElement, useMemo, useState} from 'react';
import {AppMap, type AppMapProps} from '../../../components/map/AppMap';
import type {NumberedEvent} from '../../../rides/rideFocus';
import {useObservable} from '../../../store/useObservable';
import {usePlannedLines} from '../../map/ride/usePlannedLines';
import {createEventMarkers} from '../events/eventMarkers';
import {createTrackMarkers} from './trackMarkers';
import type {RideView} from './useRideView';
import type {TrackDrawing} from './useTrackDrawing';

const INITIAL_ZOOM = 13;
/** Markers regroup at quarter zoom levels, not on every frame of a pinch. */
const ZOOM_STEP = 0.25;

interface RideMapProps extends Pick<AppMapProps, 'isInteractive'> {
  view: RideView;
  drawing: TrackDrawing;
  onEventPress: (event: NumberedEvent) => void;
}

/** The track with its stops, turnarounds, ends and the chart's cursor. */
export function RideMap({view, drawing, isInteractive, onEventPress}: RideMapProps): ReactElement {
  const {events, focus, track, ride} = view;
  const samples = track?.analysis.samples ?? [];
  const cursorIndex = useObservable(view.cursorIndex);
  const [zoom, setZoom] = useState(INITIAL_ZOOM);
  const eventMarkers = useMemo(
    () => createEventMarkers(events, zoom, focus?.id),
    [events, zoom, focus?.id],
  );
  const plannedLines = usePlannedLines(ride);
  const lines = useMemo(() => [...plannedLines, ...drawing.lines], [plannedLines, drawing.lines]);
  // A focused event's own marker already shows where the cursor is.
  const hasCursorMarker = cursorIndex !== undefined && cursorIndex !== focus?.cursorIndex;

  return (
    <AppMap
      routeId={ride.routeId}
      isInteractive={isInteractive}
      camera={drawing.camera}
      lines={lines}
      markers={[
        ...createTrackMarkers('finish', samples[samples.length - 1]),
        ...createTrackMarkers('start', samples[0]),
        ...createTrackMarkers('cursor', hasCursorMarker ? samples[cursorIndex] : undefined),
        ...eventMarkers.map(({nextEvent, ...marker}) => ({
          ...marker,
          onPress: () => onEventPress(nextEvent),
        })),
      ]}
      onViewportChange={viewport => setZoom(Math.round(viewport.zoom / ZOOM_STEP) * ZOOM_STEP)}
    />
  );
}
