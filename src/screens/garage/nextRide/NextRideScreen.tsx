import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {DateField} from '../../../components/forms/DateField';
import {useToday} from '../../../components/hooks/useClock';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {Text} from '../../../components/Text';
import {useActiveSummaries} from '../../../garage/hooks';
import {useAppDispatch} from '../../../store/hooks';
import {plannedRideChanged} from '../../../store/slices/garageSlice';
import {OverviewList} from '../shared/OverviewList';
import {BikeJobsCard} from './BikeJobsCard';
import {usePlannedRide} from './usePlannedRide';

/** From one moto to a week's trip. */
const PLANNED_HOURS_STEPS = [0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 7, 8, 10, 12, 15, 20, 25, 30, 40];

function PlannedRideCard(): ReactElement {
  const dispatch = useAppDispatch();
  const {formatHours} = useFormatter();
  const today = useToday();
  const ride = usePlannedRide();
  const fewerHours = PLANNED_HOURS_STEPS.filter(hours => hours < ride.hours).at(-1);
  const moreHours = PLANNED_HOURS_STEPS.find(hours => hours > ride.hours);
  return (
    <Card>
      <DateField
        label="Ride day"
        value={ride.date}
        minimum={today}
        onChange={date => dispatch(plannedRideChanged({date}))}
      />
      <Row>
        <Fill>
          <Text variant="bodyMedium">Hours planned</Text>
        </Fill>
        <IconButton
          icon={Minus}
          label="Fewer hours"
          backgroundColor="inset"
          isDisabled={!fewerHours}
          onPress={() => dispatch(plannedRideChanged({hours: fewerHours}))}
        />
        <Figure {...formatHours(ride.hours)} style={styles.hours} />
        <IconButton
          icon={Plus}
          label="More hours"
          backgroundColor="inset"
          isDisabled={!moreHours}
          onPress={() => dispatch(plannedRideChanged({hours: moreHours}))}
        />
      </Row>
    </Card>
  );
}

export function NextRideScreen(): ReactElement {
  const ride = usePlannedRide();
  return (
    <Screen header={<ScreenHeader title="Before your next ride" />} isScrollable={false}>
      <OverviewList
        overview={<PlannedRideCard />}
        data={useActiveSummaries()}
        // One bike's jobs can fill the screen.
        initialNumToRender={1}
        maxToRenderPerBatch={1}
        keyExtractor={summary => summary.bike.id}
        renderItem={({item}) => <BikeJobsCard summary={item} ride={ride} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({hours: {minWidth: 60, alignItems: 'center'}});
