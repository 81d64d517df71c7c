import {createOutline} from '@roostline/core/geo/outline';
import type {Route} from '@roostline/core/records/routes';
import {type ReactElement, useMemo} from 'react';
import {TrackThumbnail} from '../../../components/charts/TrackThumbnail';
import {getOverviewPoints} from '../../../routes/selectors';

export function RouteThumbnail({
  route: {overview},
  size,
}: {
  route: Route;
  size?: number;
}): ReactElement {
  const outline = useMemo(() => createOutline([getOverviewPoints(overview)]), [overview]);
  return <TrackThumbnail outline={outline} size={size} />;
}
