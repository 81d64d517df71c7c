import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {type ReactElement, memo} from 'react';
import {StyleSheet} from 'react-native';
import {useSettings} from '../../account/useSettings';
import {useNow} from '../../components/hooks/useClock';
import {IconButton} from '../../components/IconButton';
import {CardGrid} from '../../components/layout/CardGrid';
import {Screen} from '../../components/layout/Screen';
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

const GarageHeader = memo(function GarageHeaderView(): ReactElement {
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
});

/** Memoized, so that opening the sheet renders only the sheet. */
const BikeList = memo(function BikeListView({
  onLogHours,
}: {
  onLogHours: (bikeId: string) => void;
}): ReactElement {
  const summaries = useActiveSummaries();
  return (
    <Screen header={<GarageHeader />} isScrollable={false}>
      <CardGrid
        tabIndex={0}
        data={summaries}
        keyExtractor={summary => summary.bike.id}
        initialNumToRender={4}
        renderCard={summary => (
          <BikeCard summary={summary} onLogHours={onLogHours} style={styles.card} />
        )}
        ListHeaderComponent={summaries.length > 0 ? <NextRideBanner summaries={summaries} /> : null}
        ListEmptyComponent={<EmptyGarage />}
        ListFooterComponent={<ArchivedBikes />}
      />
    </Screen>
  );
});

export function GarageScreen(): ReactElement {
  const logHours = useLogHoursSheet();
  return (
    <>
      <BikeList onLogHours={logHours.open} />
      {logHours.sheet}
    </>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
