import {weakMapMemoize} from '@reduxjs/toolkit';
import type {GeoPoint} from '@roostline/core/geo/point';
import type {RideAnalysis} from '@roostline/core/rides/analysis';
import {useMemo, useState} from 'react';
import {lineStyles} from '../../../components/map/mapLines';
import type {MapCamera} from '../../../device/mapView';
import type {RideFocus} from '../../../rides/rideFocus';
import {type SpeedLines, buildSpeedLines, listColoredStretches} from '../../../rides/speedLines';
import {createGapLines, createTrackLines, simplifyTrack} from './trackLines';

const STOP_ZOOM = 16;

export interface TrackDrawing extends SpeedLines {
  camera: MapCamera;
  /** Moves the map back to `camera` after the rider has panned it. */
  resetCamera: () => void;
}

function createCamera(center: GeoPoint | undefined, fitPoints: GeoPoint[]): MapCamera {
  return center
    ? {kind: 'center', point: center, zoom: STOP_ZOOM}
    : {kind: 'fit', points: fitPoints};
}

// Shared by Ride detail and its full-screen map.
const getColoredLines = weakMapMemoize((analysis: RideAnalysis, stretch: RideFocus | undefined) => {
  const stretches = stretch
    ? [analysis.samples.slice(stretch.startIndex, stretch.endIndex + 1)]
    : listColoredStretches(analysis);
  const colored = buildSpeedLines(stretches);
  // The end of a gap, or a ride that never moved, may be on no solid line.
  const lineStarts = stretches.flatMap(samples =>
    samples.filter(({motion}, index) => index === 0 || motion === 'gap'),
  );
  return {
    speedLines: colored,
    fitPoints: colored.lines.flatMap(line => line.points).concat(lineStarts),
    hasGreyParts: stretch !== undefined || stretches.length > 1,
  };
});

/**
 * Colours the focused stretch and greys the rest; with a stop or nothing in focus, it colours the
 * ride.
 */
export function useTrackDrawing(
  analysis: RideAnalysis,
  focus: RideFocus | undefined,
): TrackDrawing {
  const center = focus?.center;
  const stretch = center ? undefined : focus;

  const {speedLines, fitPoints, hasGreyParts} = getColoredLines(analysis, stretch);
  const backgroundLines = useMemo(() => {
    const greyLines = hasGreyParts ? simplifyTrack(analysis.samples) : [];
    return [
      ...createGapLines(analysis.gaps),
      ...createTrackLines('unfocused', greyLines, lineStyles.inactiveRoute),
    ];
  }, [analysis, hasGreyParts]);
  const lines = useMemo(
    () => [...backgroundLines, ...speedLines.lines],
    [backgroundLines, speedLines],
  );

  // The map moves whenever the camera's identity changes.
  const [resetCount, setResetCount] = useState(0);
  const {camera} = useMemo(
    () => ({camera: createCamera(center, fitPoints), resetCount}),
    [center, fitPoints, resetCount],
  );
  return {...speedLines, lines, camera, resetCamera: () => setResetCount(resetCount + 1)};
}
