import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Import from 'lucide-react-native/icons/import';
import RouteIcon from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import Waypoints from 'lucide-react-native/icons/waypoints';
import {type ReactElement, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {SearchField} from '../../components/forms/SearchField';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {IconButton} from '../../components/IconButton';
import {cardListProps} from '../../components/layout/cardListProps';
import {Screen, screenContentStyle} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../navigation/params';
import {selectRoutes} from '../../routes/selectors';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {useImportGpx} from '../rides/import/useImportGpx';
import {RouteCard} from './shared/RouteCard';

export function RouteListScreen({navigation}: ScreenProps<'RouteList'>): ReactElement {
  const routes = useAppSelector(selectRoutes);
  const importGpx = useImportGpx();
  const [query, setQuery] = useState('');
  const columnCount = useIsLandscape() ? 2 : 1;
  const words = query.toLowerCase().split(/\s+/);
  const matches = routes.filter(route =>
    words.every(word => route.name.toLowerCase().includes(word)),
  );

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
      <FlatList
        // A list cannot change its column count while mounted.
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 && styles.columns}
        {...cardListProps}
        data={matches}
        renderItem={({item}) => (
          <RouteCard route={item} style={columnCount > 1 && styles.halfWidth} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenContentStyle}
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

const styles = StyleSheet.create({
  columns: {gap: spacing.md},
  halfWidth: {flex: 1, maxWidth: '49.3%'},
});
