import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {Notice} from '../../../components/feedback/Notice';
import {useAppSelector} from '../../../store/hooks';
import {ElevationProfile} from './ElevationProfile';
import {describeMissingHeights} from './routeText';
import type {RouteLine} from './useRouteLine';

/** A saved route's elevation profile, or the reason why it has none. */
export function RouteProfile({
  routeId,
  line,
  status,
  reload,
}: RouteLine & {routeId: string}): ReactElement {
  const areHeightsPending = useAppSelector(state =>
    state.routes.pendingHeightRouteIds.includes(routeId),
  );
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message="This route needs a connection to reach this phone."
        action={{label: 'Try again', onPress: reload}}
      />
    );
  }
  return (
    <ElevationProfile
      line={line}
      emptyMessage={
        status === 'loading' ? 'Loading the route…' : describeMissingHeights(areHeightsPending)
      }
    />
  );
}
