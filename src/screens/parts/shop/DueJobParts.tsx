import {useNavigation} from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {ListRow} from '../../../components/ListRow';
import {useBikeSummary} from '../../../garage/hooks';
import {spacing} from '../../../theme';
import {StatusBadge} from '../../garage/shared/StatusBadge';

const MAX_JOB_COUNT = 3;

/** Links the bike's most urgent plans to their parts. */
export function DueJobParts({bikeId}: {bikeId: string | undefined}): ReactElement | null {
  const navigation = useNavigation();
  const plans = useBikeSummary(bikeId)?.plans ?? [];
  const duePlans = plans.filter(({status}) => status !== 'ok').slice(0, MAX_JOB_COUNT);
  if (duePlans.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Parts for due jobs" />
      <Card style={styles.card}>
        {duePlans.map(({plan, status}) => (
          <ListRow
            key={plan.id}
            icon={Wrench}
            label={plan.task}
            trailing={<StatusBadge status={status} />}
            onPress={() => navigation.navigate('PartSearch', {bikeId, task: plan.task})}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingVertical: spacing.xs}});
