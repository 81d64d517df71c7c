import Import from 'lucide-react-native/icons/import';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useFormatter} from '../../account/useSettings';
import {SearchField} from '../../components/forms/SearchField';
import {useToday} from '../../components/hooks/useClock';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/layout/Screen';
import {SplitPanes} from '../../components/layout/SplitPanes';
import {TabHeader} from '../../components/layout/TabHeader';
import {selectFilterBikes, selectFilteredRides} from '../../rides/rideList';
import {useAppSelector, useRecords} from '../../store/hooks';
import {spacing} from '../../theme';
import {useImportGpx} from './import/useImportGpx';
import {BikeFilter} from './list/BikeFilter';
import {MonthList} from './list/MonthList';
import {NoRides} from './list/NoRides';
import {TotalsCard} from './list/TotalsCard';

export function RidesScreen(): ReactElement {
  const {formatCount} = useFormatter();
  const isLandscape = useIsLandscape();
  const today = useToday();
  const importGpx = useImportGpx();
  const rideCount = useRecords('rides').length;
  const bikes = useAppSelector(selectFilterBikes, shallowEqual);
  /** Undefined while the search field is closed. */
  const [query, setQuery] = useState<string>();
  const [chosenYear, setChosenYear] = useState<string>();
  const [chosenBikeId, setChosenBikeId] = useState<string>();
  const bikeId = bikes.find(bike => bike.id === chosenBikeId)?.id;
  const rides = useAppSelector(
    state => selectFilteredRides(state, {query: query ?? '', bikeId}),
    shallowEqual,
  );
  const isSearching = query !== undefined;

  const importButton = <IconButton icon={Import} label="Import GPX" onPress={importGpx} />;
  if (rideCount === 0) {
    return (
      <Screen header={<TabHeader title="Rides" caption="Your riding log" actions={importButton} />}>
        <NoRides onImport={importGpx} />
      </Screen>
    );
  }

  const actions = (
    <>
      <IconButton
        icon={isSearching ? X : Search}
        label={isSearching ? 'Close search' : 'Search'}
        onPress={() => setQuery(isSearching ? undefined : '')}
      />
      {importButton}
    </>
  );
  const totals = (
    <View style={styles.block}>
      <TotalsCard
        rides={rides}
        today={today}
        chosenYear={chosenYear}
        onYearChange={setChosenYear}
      />
    </View>
  );
  const bikeFilter = bikes.length > 0 && (
    <View style={styles.block}>
      <BikeFilter bikes={bikes} bikeId={bikeId} onChange={setChosenBikeId} />
    </View>
  );
  const listHeader = isLandscape ? undefined : (
    <View>
      {!isSearching && totals}
      {bikeFilter}
    </View>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader
          title="Rides"
          caption={`${formatCount(rideCount, 'ride')} logged`}
          actions={actions}
        />
      }>
      <SplitPanes
        side={
          <View>
            {totals}
            {bikeFilter}
          </View>
        }
        sideStyle={styles.totalsPane}>
        {isSearching && (
          <View style={styles.search}>
            <SearchField label="Search rides" value={query} onChangeText={setQuery} autoFocus />
          </View>
        )}
        <MonthList rides={rides} today={today} header={listHeader} />
      </SplitPanes>
    </Screen>
  );
}

const styles = StyleSheet.create({
  totalsPane: {width: '48%', maxWidth: 420},
  block: {paddingBottom: spacing.md},
  search: {paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.sm},
});
