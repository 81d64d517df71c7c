import {useNavigation} from '@react-navigation/native';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {getBikeName} from '@roostline/core/garage/bikeName';
import type {Route} from '@roostline/core/records/routes';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../account/useSettings';
import {Button} from '../../components/Button';
import {DeletedRecordScreen} from '../../components/feedback/DeletedRecordScreen';
import {SyncMarker} from '../../components/feedback/SyncMarker';
import {Row} from '../../components/layout/Row';
import {LayerButton} from '../../components/map/LayerButton';
import {MapBackButton} from '../../components/map/MapButton';
import {MapLayout} from '../../components/map/MapLayout';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {useRecord} from '../../store/hooks';
import {OfflineMapCard} from './offline/OfflineMapCard';
import {RouteMenu} from './RouteMenu';
import {RouteFigures} from './shared/RouteFigures';
import {RouteMap} from './shared/RouteMap';
import {RouteProfile} from './shared/RouteProfile';
import {useRouteLine} from './shared/useRouteLine';

function RouteDetail({route}: {route: Route}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const bike = useRecord('bikes', route.bikeId);
  const routeLine = useRouteLine(route);
  const routeId = route.id;
  const savedText = `Saved ${formatter.formatDate(toCalendarDate(Date.parse(route.createdAt)))}`;

  return (
    <MapLayout
      map={<RouteMap routeId={routeId} line={routeLine.line} />}
      header={<MapBackButton />}
      controls={
        <>
          <RouteMenu route={route} />
          <LayerButton />
        </>
      }
      footer={
        <Row gap="md">
          <Button
            variant="outline"
            icon={Pencil}
            label="Edit"
            onPress={() => navigation.navigate('RoutePlanner', {routeId})}
          />
          <Button
            icon={Navigation}
            label="Start"
            onPress={() => navigation.navigate('NavigationStart', {routeId})}
            style={styles.start}
          />
        </Row>
      }>
      <View>
        <Text role="heading" variant="figure">
          {route.name}
        </Text>
        <Text variant="caption" color="muted">
          {bike ? `${savedText} · ${getBikeName(bike)}` : savedText}
        </Text>
        <SyncMarker recordId={routeId} />
      </View>
      <RouteFigures {...route} />
      <RouteProfile routeId={routeId} {...routeLine} />
      <OfflineMapCard route={route} />
    </MapLayout>
  );
}

export function RouteDetailScreen({route: {params}}: ScreenProps<'RouteDetail'>): ReactElement {
  const route = useRecord('routes', params.routeId);
  return route ? (
    <RouteDetail key={route.id} route={route} />
  ) : (
    <DeletedRecordScreen noun="route" tab="Map" />
  );
}

const styles = StyleSheet.create({start: {flex: 1}});
