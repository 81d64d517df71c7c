import type {GeoPoint} from '@roostline/core/geo/point';
import type {RideAnalysis} from '@roostline/core/rides/analysis';
import {useMemo, useState} from 'react';
import {lineStyles} from '../../../components/map/mapLines';
import type {MapCamera} from '../../../device/mapView';
import type {RideFocus} from '../../../rides/rideFocus';
import {type SpeedLines, buildSpeedLines} from '../../../rides/speedLines';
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

/** Colours the focused stretch and greys the rest; with a stop or nothing in focus, it colours the whole ride. */
export function useTrackDrawing(
  {samples, gaps}: RideAnalysis,
  focus: RideFocus | undefined,
): TrackDrawing {
  const center = focus?.center;
  const stretch = center ? undefined : focus;

  const {fitPoints, ...drawing} = useMemo(() => {
    const coloredSamples = stretch
      ? samples.slice(stretch.startIndex, stretch.endIndex + 1)
      : samples;
    const speedLines = buildSpeedLines(coloredSamples);
    const greyLines = stretch
      ? createTrackLines('unfocused', simplifyTrack(samples), lineStyles.inactiveRoute)
      : [];
    const points = speedLines.lines
      .flatMap(line => line.points)
      .concat(
        coloredSamples.slice(0, 1),
        coloredSamples.filter(sample => sample.motion === 'gap'),
      );
    return {
      ...speedLines,
      lines: [...createGapLines(gaps), ...greyLines, ...speedLines.lines],
      fitPoints: points,
    };
  }, [samples, gaps, stretch]);

  // The map moves whenever the camera's identity changes.
  const [resetCount, setResetCount] = useState(0);
  const {camera} = useMemo(
    () => ({camera: createCamera(center, fitPoints), resetCount}),
    [center, fitPoints, resetCount],
  );
  return {...drawing, camera, resetCamera: () => setResetCount(resetCount + 1)};
}
