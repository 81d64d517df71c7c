import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapIcon from 'lucide-react-native/icons/map';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {useDeferredItems} from '../../components/Deferred';
import {AccountNotice} from '../../components/feedback/AccountNotice';
import {useIsOnline} from '../../components/hooks/useIsOnline';
import {Row} from '../../components/layout/Row';
import {AppMap} from '../../components/map/AppMap';
import {LayerButton} from '../../components/map/LayerButton';
import {MapLayout} from '../../components/map/MapLayout';
import {MapPill} from '../../components/map/MapPill';
import {createPositionMarkers} from '../../components/map/positionMarker';
import {PitCardButton} from '../../components/PitCardButton';
import {usePosition} from '../../recording/usePosition';
import {selectRoutes} from '../../routes/selectors';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {LocationNotice} from '../recording/LocationNotice';
import {RecordButton} from '../recording/RecordButton';
import {PositionHint} from './PositionHint';
import {createHomeCamera, createRouteOverlay} from './savedRouteOverlay';
import {SavedRoutes} from './SavedRoutes';
import {LocateButton} from './shared/LocateButton';
import {useCoarsePosition, useMapCamera} from './shared/useMapCamera';

export function MapScreen(): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const routes = useAppSelector(selectRoutes);
  const position = usePosition();
  const coarsePosition = useCoarsePosition(position);
  // Ranking the routes can wait for the map, which mounts after the first frame.
  const cameraRoutes = useDeferredItems(routes, 0);
  const control = useMapCamera(
    useMemo(() => createHomeCamera(cameraRoutes, coarsePosition), [cameraRoutes, coarsePosition]),
  );
  const {viewport} = control;
  const {lines, markers} = useMemo(
    () =>
      createRouteOverlay(routes, viewport, routeId =>
        navigation.navigate('RouteDetail', {routeId}),
      ),
    [routes, viewport, navigation],
  );

  return (
    <MapLayout
      map={
        <AppMap
          {...control.mapProps}
          lines={lines}
          markers={[...createPositionMarkers(position), ...markers]}
        />
      }
      header={
        <>
          <Row>
            <MapPill isHeading icon={MapIcon} label="Map" />
            {!isOnline && <MapPill icon={CloudOff} iconColor="warning" label="Offline" />}
          </Row>
          {!position && <PositionHint />}
          <View style={styles.notice}>
            <AccountNotice />
          </View>
        </>
      }
      controls={
        <>
          <PitCardButton backgroundColor="background" />
          <LayerButton />
          <LocateButton position={position} control={control} />
        </>
      }
      footer={
        <>
          <LocationNotice />
          <Row gap="md" style={styles.actions}>
            <Button
              variant="outline"
              icon={Waypoints}
              label="Plan"
              isLarge
              onPress={() => navigation.navigate('RoutePlanner', {viewport})}
              style={styles.action}
            />
            <RecordButton style={styles.action} />
          </Row>
        </>
      }>
      <SavedRoutes routes={routes} />
    </MapLayout>
  );
}

const styles = StyleSheet.create({
  notice: {alignSelf: 'stretch'},
  // Clears the raised Map tab.
  actions: {marginBottom: spacing.sm},
  action: {flexGrow: 1, flexBasis: '40%'},
});
