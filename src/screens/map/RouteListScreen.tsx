import {filterByWords, normalizeWords} from '@roostline/core/text/words';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Import from 'lucide-react-native/icons/import';
import RouteIcon from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/forms/SearchField';
import {IconButton} from '../../components/IconButton';
import {CardGrid} from '../../components/layout/CardGrid';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../navigation/params';
import {selectRoutes} from '../../routes/selectors';
import {useAppSelector} from '../../store/hooks';
import {useImportGpx} from '../rides/import/useImportGpx';
import {RouteCard} from './shared/RouteCard';

export function RouteListScreen({navigation}: ScreenProps<'RouteList'>): ReactElement {
  const routes = useAppSelector(selectRoutes);
  const importGpx = useImportGpx();
  const [query, setQuery] = useState('');
  const matches = filterByWords(routes, query, route => normalizeWords(route.name));

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Saved routes"
          actions={
            <>
              <IconButton
                icon={CloudDownload}
                label="Offline maps"
                onPress={() => navigation.navigate('OfflineMaps')}
              />
              <IconButton icon={Import} label="Import GPX" onPress={importGpx} />
            </>
          }
        />
      }
      footer={
        <Button
          icon={Waypoints}
          label="Plan a route"
          onPress={() => navigation.navigate('RoutePlanner')}
        />
      }>
      <CardGrid
        data={matches}
        renderCard={route => <RouteCard route={route} style={styles.card} />}
        ListHeaderComponent={
          routes.length > 0 ? (
            <SearchField label="Search routes" value={query} onChangeText={setQuery} />
          ) : null
        }
        ListEmptyComponent={
          routes.length > 0 ? (
            <EmptyState
              icon={SearchX}
              title="No route has that name"
              message="Check the spelling, or clear the search."
            />
          ) : (
            <EmptyState
              icon={RouteIcon}
              title="No routes yet"
              message="Plan one on the map, import a GPX file, or save a ride as a route."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
