import {type MeasuredLine, findLegIndex, findPointAt} from '@roostline/core/routes/measuredLine';
import {simplifyForDisplay} from '@roostline/core/routes/overview';
import {useMemo} from 'react';
import {createCasedLine, lineStyles, mergeCasedLines} from '../../../components/map/mapLines';
import type {MapLine, MapMarker} from '../../../device/mapView';
import type {Guidance} from '../../../routes/startGuidance';
import {createEndMarkers} from '../shared/routeMarkers';

// The map rebuilds a line on any change, so only this many points are redrawn with each fix.
const NEAR_POINT_COUNT = 64;
const NO_LINE: MeasuredLine = [];

/**
 * The route for the Recording screen: grey behind the rider, yellow ahead, and the way back to it.
 */
export function useGuidanceOverlay(guidance: Guidance | undefined): {
  lines: MapLine[];
  markers: MapMarker[];
} {
  const {line: fullLine = NO_LINE, progress} = guidance ?? {};
  const line = useMemo(() => simplifyForDisplay(fullLine), [fullLine]);
  const markers = useMemo(() => createEndMarkers(fullLine), [fullLine]);
  const progressM = progress?.progressM ?? 0;
  const nextIndex = findLegIndex(line, progressM) + 1;
  const farIndex = Math.ceil(nextIndex / NEAR_POINT_COUNT) * NEAR_POINT_COUNT;
  const farPoints = useMemo(() => line.slice(farIndex), [line, farIndex]);

  if (!guidance) {
    return {lines: [], markers};
  }
  const nearPoints = [findPointAt(line, progressM), ...line.slice(nextIndex, farIndex + 1)];
  const wayBackPoints = progress?.isOffRoute ? [progress.position, progress.routePoint] : [];
  const lines = [
    ...createCasedLine('route', line, lineStyles.inactiveRoute),
    ...mergeCasedLines([
      createCasedLine('route-far', farPoints, lineStyles.route),
      createCasedLine('route-ahead', nearPoints, lineStyles.route),
    ]),
    ...createCasedLine('way-back', wayBackPoints, lineStyles.wayBack),
  ];
  return {lines: lines.filter(({points}) => points.length > 1), markers};
}
