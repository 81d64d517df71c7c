import type {Route} from '@roostline/core/records/routes';
import {type Direction, orderPoints} from '@roostline/core/routes/direction';
import {type MeasuredLine, measureLine} from '@roostline/core/routes/measuredLine';
import {useMemo} from 'react';
import {getOverviewPoints} from '../../../routes/selectors';
import {useRoutePoints} from '../../../routes/useRoutePoints';

export interface RouteLine {
  /** The record's overview stands in until the points are loaded. */
  line: MeasuredLine;
  status: 'loading' | 'failed' | 'loaded';
  reload: () => void;
}

export function useRouteLine(route: Route, direction: Direction = 'none'): RouteLine {
  const result = useRoutePoints(route);
  const points = result.status === 'loaded' ? result.value : getOverviewPoints(route.overview);
  const line = useMemo(() => measureLine(orderPoints(points, direction)), [points, direction]);
  return {line, status: result.status, reload: result.reload};
}
