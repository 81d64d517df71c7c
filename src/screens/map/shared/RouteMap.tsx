import type {MeasuredLine} from '@roostline/core/routes/measuredLine';
import {simplifyForDisplay} from '@roostline/core/routes/overview';
import {type ReactElement, useMemo} from 'react';
import {AppMap} from '../../../components/map/AppMap';
import {createCasedLine, lineStyles} from '../../../components/map/mapLines';
import {createPositionMarkers} from '../../../components/map/positionMarker';
import type {MapCamera} from '../../../device/mapView';
import {usePosition} from '../../../recording/usePosition';
import {createArrowMarkers, createEndMarkers} from './routeMarkers';

export interface RouteMapProps {
  routeId: string;
  line: MeasuredLine;
  hasArrows?: boolean;
}

/** One whole route, with the rider's position. */
export function RouteMap({routeId, line, hasArrows}: RouteMapProps): ReactElement {
  const position = usePosition();
  const {camera, lines, markers} = useMemo(() => {
    const points = simplifyForDisplay(line);
    return {
      camera: {kind: 'fit', points} satisfies MapCamera,
      lines: createCasedLine('route', points, lineStyles.route),
      markers: [
        ...(hasArrows && line.length > 1 ? createArrowMarkers(line) : []),
        ...createEndMarkers(line),
      ],
    };
  }, [line, hasArrows]);
  return (
    <AppMap
      routeId={routeId}
      camera={camera}
      lines={lines}
      markers={[...createPositionMarkers(position), ...markers]}
    />
  );
}
