import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {useSettings} from '../../account/useSettings';
import {useNow} from '../../components/hooks/useClock';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {IconButton} from '../../components/IconButton';
import {cardListProps} from '../../components/layout/cardListProps';
import {Screen, screenContentStyle} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {useActiveSummaries} from '../../garage/hooks';
import {ArchivedBikes} from './home/ArchivedBikes';
import {BikeCard} from './home/BikeCard';
import {EmptyGarage} from './home/EmptyGarage';
import {useLogHoursSheet} from './hours/useLogHoursSheet';
import {NextRideBanner} from './nextRide/NextRideBanner';
import {BellButton} from './reminders/BellButton';

const GREETING_REFRESH_MS = 300_000;

function getGreeting(hourOfDay: number): string {
  if (hourOfDay < 12) {
    return 'Good morning';
  }
  return hourOfDay < 18 ? 'Good afternoon' : 'Good evening';
}

function GarageHeader(): ReactElement {
  const navigation = useNavigation();
  const greeting = getGreeting(new Date(useNow(GREETING_REFRESH_MS)).getHours());
  const [firstName] = useSettings().displayName.split(' ');
  return (
    <TabHeader
      title="Garage"
      caption={firstName ? `${greeting}, ${firstName}` : greeting}
      actions={
        <>
          <BellButton />
          <IconButton
            icon={Plus}
            label="Add bike"
            onPress={() => navigation.navigate('BikeForm')}
          />
        </>
      }
    />
  );
}

export function GarageScreen(): ReactElement {
  const summaries = useActiveSummaries();
  const isLandscape = useIsLandscape();
  const logHours = useLogHoursSheet();
  const columnCount = isLandscape ? 2 : 1;
  return (
    <Screen header={<GarageHeader />} isScrollable={false}>
      <FlatList
        // A FlatList cannot change its column count while mounted.
        key={columnCount}
        tabIndex={0}
        data={summaries}
        keyExtractor={summary => summary.bike.id}
        numColumns={columnCount}
        {...cardListProps}
        initialNumToRender={4}
        columnWrapperStyle={isLandscape ? styles.columns : undefined}
        contentContainerStyle={screenContentStyle}
        renderItem={({item}) => (
          <BikeCard
            summary={item}
            onLogHours={logHours.open}
            style={isLandscape && styles.halfWidth}
          />
        )}
        ListHeaderComponent={summaries.length > 0 ? <NextRideBanner summaries={summaries} /> : null}
        ListEmptyComponent={<EmptyGarage />}
        ListFooterComponent={<ArchivedBikes />}
      />
      {logHours.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {justifyContent: 'space-between'},
  halfWidth: {width: '49.2%'},
});
