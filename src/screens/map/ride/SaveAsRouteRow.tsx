import {useNavigation} from '@react-navigation/native';
import type {RoutePoint} from '@roostline/core/geo/point';
import type {Ride} from '@roostline/core/records/rides';
import RouteIcon from 'lucide-react-native/icons/route';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {ListRow} from '../../../components/ListRow';
import {saveRoute} from '../../../routes/saveRoute';
import {RouteFormSheet} from '../shared/RouteFormSheet';

export interface SaveAsRouteRowProps {
  ride: Ride;
  /** The ride's filtered samples. */
  points: readonly RoutePoint[];
}

/** Opens a sheet of its own, so it cannot be placed in another sheet. */
export function SaveAsRouteRow({ride, points}: SaveAsRouteRowProps): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <ListRow
        icon={RouteIcon}
        label="Save as route"
        disabled={points.length < 2 || ride.distanceM === 0}
        onPress={() => setIsOpen(true)}
      />
      <RouteFormSheet
        title="Save as route"
        isVisible={isOpen}
        initialValues={ride}
        onSave={values => saveRoute(account, {...values, points, ascentM: ride.ascentM})}
        onClose={() => setIsOpen(false)}
        onSaved={route => navigation.navigate('RouteDetail', {routeId: route.id})}
      />
    </View>
  );
}
