import type {Route} from '@roostline/core/records/routes';
import {isAgainstOneWay} from '@roostline/core/routes/direction';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {DoubleTapGuard} from '../../components/DoubleTapGuard';
import {DeletedRecordScreen} from '../../components/feedback/DeletedRecordScreen';
import {Notice} from '../../components/feedback/Notice';
import {Row} from '../../components/layout/Row';
import {LayerButton} from '../../components/map/LayerButton';
import {MapBackButton} from '../../components/map/MapButton';
import {MapLayout} from '../../components/map/MapLayout';
import {MapPill} from '../../components/map/MapPill';
import {Text} from '../../components/Text';
import {useActiveBikes} from '../../garage/hooks';
import type {ScreenProps} from '../../navigation/params';
import {useRecord} from '../../store/hooks';
import {useObservable} from '../../store/useObservable';
import {LocationNotice} from '../recording/LocationNotice';
import {RecordButton} from '../recording/RecordButton';
import {OfflineMapCard} from './offline/OfflineMapCard';
import {OptionPair} from './shared/OptionPair';
import {RouteFigures} from './shared/RouteFigures';
import {RouteMap} from './shared/RouteMap';
import {RouteProfile} from './shared/RouteProfile';
import {DIRECTION_LABELS} from './shared/routeText';
import {useRouteLine} from './shared/useRouteLine';

const DIRECTION_OPTIONS = [
  {value: 'cw', label: DIRECTION_LABELS.cw, icon: RotateCw},
  {value: 'ccw', label: DIRECTION_LABELS.ccw, icon: RotateCcw},
] as const;

function NavigationStart({route}: {route: Route}): ReactElement {
  const isRiding = useObservable(useAccount().recorder.ride) !== undefined;
  const bikeId = useActiveBikes().find(bike => bike.id === route.bikeId)?.id;
  const [loopDirection, setLoopDirection] = useState<'cw' | 'ccw'>(
    isAgainstOneWay(route, 'cw') ? 'ccw' : 'cw',
  );
  const direction = route.isLoop ? loopDirection : 'none';
  const routeLine = useRouteLine(route, direction);

  return (
    <MapLayout
      map={<RouteMap routeId={route.id} line={routeLine.line} hasArrows />}
      header={
        <Row style={styles.header}>
          <MapBackButton />
          <MapPill label={route.name} />
        </Row>
      }
      controls={<LayerButton />}
      footer={
        <DoubleTapGuard actionKey="start">
          <RecordButton
            label="Start"
            options={{routeId: route.id, direction, bikeId}}
            isDisabled={routeLine.status !== 'loaded'}
          />
        </DoubleTapGuard>
      }>
      <Text role="heading" variant="heading">
        {route.isLoop ? 'Which way round?' : 'Ready to ride?'}
      </Text>
      {route.isLoop && (
        <OptionPair
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={loopDirection}
          onChange={setLoopDirection}
          isLarge
        />
      )}
      {isAgainstOneWay(route, direction) && (
        <Notice tone="warning" message="This direction runs against a one-way section." />
      )}
      {isRiding && <Notice message="Stop your current ride before starting this route." />}
      <LocationNotice />
      <RouteProfile routeId={route.id} {...routeLine} />
      <RouteFigures {...route} />
      <OfflineMapCard route={route} />
    </MapLayout>
  );
}

export function NavigationStartScreen({
  route: {params},
}: ScreenProps<'NavigationStart'>): ReactElement {
  const route = useRecord('routes', params.routeId);
  return route ? <NavigationStart route={route} /> : <DeletedRecordScreen noun="route" tab="Map" />;
}

const styles = StyleSheet.create({header: {maxWidth: '100%'}});
