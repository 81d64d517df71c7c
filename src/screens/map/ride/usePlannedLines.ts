import type {Ride} from '@roostline/core/records/rides';
import {simplifyForDisplay} from '@roostline/core/routes/overview';
import {useMemo} from 'react';
import {createCasedLine, lineStyles} from '../../../components/map/mapLines';
import type {MapLine} from '../../../device/mapView';
import {useRoutePoints} from '../../../routes/useRoutePoints';
import {useRecord} from '../../../store/hooks';

/** The route that `ride` followed, to draw under its track. Empty without one. */
export function usePlannedLines(ride: Pick<Ride, 'routeId'>): MapLine[] {
  const result = useRoutePoints(useRecord('routes', ride.routeId));
  const points = result.status === 'loaded' ? result.value : undefined;
  return useMemo(
    () =>
      points?.length
        ? createCasedLine('planned', simplifyForDisplay(points), lineStyles.planned)
        : [],
    [points],
  );
}
