import {useNavigation} from '@react-navigation/native';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {describeRideJobs} from '@roostline/core/garage/nextRide';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {getRideJobs} from '../../../garage/selectors';
import {colors} from '../../../theme';
import {usePlannedRide} from './usePlannedRide';

export function NextRideBanner({summaries}: {summaries: BikeSummary[]}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const ride = usePlannedRide();
  const jobs = summaries.flatMap(summary => getRideJobs(summary, ride.date, ride.hours));
  return (
    <Card onPress={() => navigation.navigate('NextRide')} style={styles.banner}>
      <Row gap="md">
        <Wrench size={28} color={colors.onAccent} />
        <Fill>
          <Text variant="subheading" color="onAccent">
            Before your next ride
          </Text>
          <Text variant="caption" color="onAccent">
            {describeRideJobs(jobs, ride, formatter)}
          </Text>
        </Fill>
        <ChevronRight size={22} color={colors.onAccent} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({banner: {backgroundColor: colors.accent}});
