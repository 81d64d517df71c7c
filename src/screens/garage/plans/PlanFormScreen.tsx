import {StackActions, useNavigation} from '@react-navigation/native';
import type {HourLedger} from '@roostline/core/garage/hourLedger';
import type {PlanValues} from '@roostline/core/garage/planForm';
import {type PlanProgress, findLastDone} from '@roostline/core/garage/planStatus';
import type {ReactElement} from 'react';
import {v4 as createId} from 'uuid';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {FormScreen} from '../../../components/forms/FormScreen';
import {useBikeSummary} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch} from '../../../store/hooks';
import {deleteRecord, saveRecord} from '../../../store/records/edits';
import {PlanFields} from './PlanFields';
import {usePlanForm} from './usePlanForm';

function PlanEditor({
  ledger,
  progress,
}: {
  ledger: HourLedger;
  progress: PlanProgress | undefined;
}): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const plan = progress?.plan;
  const form = usePlanForm(plan ?? {}, ledger.currentHours);

  function savePlan(values: PlanValues): void {
    const isBaselineUnchanged = plan !== undefined && values.baselineHours === plan.baselineHours;
    const baselineMeterId = isBaselineUnchanged
      ? findLastDone(ledger, plan, []).meterId
      : ledger.meterId;
    dispatch(
      saveRecord('servicePlans', {
        id: createId(),
        bikeId: ledger.bike.id,
        ...plan,
        ...values,
        baselineMeterId,
      }),
    );
  }

  const deletion = plan && {
    label: 'Delete plan',
    title: 'Delete this plan?',
    message: 'Its reminders stop. Services already recorded stay in the history.',
    onDelete() {
      // Closes this form and the plan's detail screen beneath it.
      navigation.dispatch(StackActions.pop(2));
      dispatch(deleteRecord('servicePlans', plan.id));
    },
  };
  return (
    <FormScreen
      title={plan ? 'Edit plan' : 'New plan'}
      form={form}
      submitLabel="Save plan"
      onSave={savePlan}
      deletion={deletion}>
      <PlanFields form={form} hasService={progress?.lastDone.source === 'service'} />
    </FormScreen>
  );
}

export function PlanFormScreen({route}: ScreenProps<'PlanForm'>): ReactElement {
  const {bikeId, planId} = route.params;
  const summary = useBikeSummary(bikeId);
  const progress = summary?.plans.find(({plan}) => plan.id === planId);
  if (!summary || (planId && !progress)) {
    return <DeletedRecordScreen noun={summary ? 'plan' : 'bike'} />;
  }
  return <PlanEditor ledger={summary.ledger} progress={progress} />;
}
