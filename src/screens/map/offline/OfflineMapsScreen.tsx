import type {Route} from '@roostline/core/records/routes';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {ConfirmDialog} from '../../../components/feedback/ConfirmDialog';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {CardList} from '../../../components/layout/CardList';
import {Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import {selectRoutes} from '../../../routes/selectors';
import {useAppSelector} from '../../../store/hooks';
import {RouteThumbnail} from '../shared/RouteThumbnail';
import {OfflineMapCard} from './OfflineMapCard';
import {TileUsageCards} from './TileUsageCards';

export function OfflineMapsScreen(): ReactElement {
  const {offlineMaps} = useAccount().routes;
  const mapsByRouteId = useAppSelector(state => state.routes.offlineMaps);
  const routes = useAppSelector(selectRoutes).filter(route => route.id in mapsByRouteId);
  const [routeIdToRemove, setRouteIdToRemove] = useState<string>();

  function renderMap({item: route}: {item: Route}): ReactElement {
    const header = (
      <Row gap="md">
        <RouteThumbnail route={route} size={56} />
        <Text variant="subheading" numberOfLines={2} style={styles.name}>
          {route.name}
        </Text>
        <IconButton
          icon={Trash}
          label={`Delete the map of ${route.name}`}
          color="danger"
          backgroundColor="inset"
          onPress={() => setRouteIdToRemove(route.id)}
        />
      </Row>
    );
    return <OfflineMapCard route={route} header={header} />;
  }

  return (
    <Screen isScrollable={false} header={<ScreenHeader title="Offline maps" />}>
      <CardList
        data={routes}
        renderItem={renderMap}
        ListHeaderComponent={TileUsageCards}
        ListEmptyComponent={
          <EmptyState
            icon={CloudDownload}
            title="No offline maps yet"
            message="Open a route and tap Download to see its map with no signal."
          />
        }
      />
      <ConfirmDialog
        isVisible={routeIdToRemove !== undefined}
        icon={Trash}
        title="Delete this offline map?"
        message="The route stays, and so do the parts of the map that other routes use."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => {
          void offlineMaps.removeMap(routeIdToRemove!);
          setRouteIdToRemove(undefined);
        }}
        onCancel={() => setRouteIdToRemove(undefined)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({name: {flex: 1}});
