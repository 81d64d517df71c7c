import type {RideAnalysis, RideSample} from '@roostline/core/rides/analysis';
import {type ReactElement, useDeferredValue, useMemo} from 'react';
import {AppMap} from '../../../components/map/AppMap';
import {lineStyles} from '../../../components/map/mapLines';
import type {MapCamera} from '../../../device/mapView';
import {createGapLines, createTrackLines, simplifyTrack} from '../track/trackLines';
import {createTrackMarkers} from '../track/trackMarkers';

interface TrimMapProps {
  analysis: RideAnalysis;
  first: RideSample;
  last: RideSample;
}

/**
 * Returns the part of a simplified `line` from `first` to `last`, which need not be among its
 * points.
 */
function clipLine(line: RideSample[], first: RideSample, last: RideSample): RideSample[] {
  const isOnLine = ({t}: RideSample): boolean => t >= line[0]!.t && t <= line.at(-1)!.t;
  return [
    ...(isOnLine(first) ? [first] : []),
    ...line.filter(({t}) => t > first.t && t < last.t),
    ...(isOnLine(last) ? [last] : []),
  ];
}

/** The whole recording in grey, with the part to keep drawn over it. */
export function TrimMap({analysis, first, last}: TrimMapProps): ReactElement {
  const recording = useMemo(() => {
    const simplified = simplifyTrack(analysis.samples);
    const camera: MapCamera = {kind: 'fit', points: simplified.flat()};
    const lines = [
      ...createGapLines(analysis.gaps),
      ...createTrackLines('trimmed', simplified, lineStyles.inactiveRoute),
    ];
    return {simplified, camera, lines};
  }, [analysis]);

  // Rebuilding a long line is slow, so during a drag it may lag behind the markers.
  const deferredFirst = useDeferredValue(first);
  const deferredLast = useDeferredValue(last);
  const lines = useMemo(() => {
    const kept = recording.simplified.map(line => clipLine(line, deferredFirst, deferredLast));
    return [...recording.lines, ...createTrackLines('kept', kept, lineStyles.route)];
  }, [recording, deferredFirst, deferredLast]);

  return (
    <AppMap
      camera={recording.camera}
      lines={lines}
      markers={[...createTrackMarkers('start', first), ...createTrackMarkers('finish', last)]}
    />
  );
}
