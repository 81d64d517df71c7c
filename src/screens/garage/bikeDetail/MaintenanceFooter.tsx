import {useNavigation} from '@react-navigation/native';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactElement} from 'react';
import {Button} from '../../../components/Button';
import {Deferred} from '../../../components/Deferred';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {FieldRow} from '../../../components/forms/FieldRow';

export function MaintenanceFooter({summary}: {summary: BikeSummary}): ReactElement {
  const navigation = useNavigation();
  const bikeId = summary.bike.id;
  const buttons = (
    <FieldRow>
      <Button
        variant="pill"
        icon={Plus}
        label="Add plan"
        onPress={() => navigation.navigate('PlanForm', {bikeId})}
      />
      <Button
        variant="pill"
        icon={Lightbulb}
        label="Suggestions"
        onPress={() => navigation.navigate('SuggestedPlans', {bikeId})}
      />
    </FieldRow>
  );
  if (summary.plans.length > 0) {
    return <Deferred>{buttons}</Deferred>;
  }
  return (
    <EmptyState
      title="No service plans yet"
      message="A plan counts the hours or days to a job, and reminds you when it is due.">
      {buttons}
    </EmptyState>
  );
}
