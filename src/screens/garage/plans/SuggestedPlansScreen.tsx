import {findTaskKey} from '@roostline/core/garage/guidance/findTaskKey';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type {ReactElement} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {useDiscardGuard} from '../../../components/forms/useDiscardGuard';
import {useSaveAction} from '../../../components/hooks/useSaveAction';
import {Screen} from '../../../components/layout/Screen';
import {ScreenHeader} from '../../../components/layout/ScreenHeader';
import {useBikeSummary} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch} from '../../../store/hooks';
import {editRecords} from '../../../store/records/edits';
import {SuggestionList} from './SuggestionList';
import {toPlanEdits, useSuggestions} from './useSuggestions';

export function SuggestedPlansScreen({
  route,
  navigation,
}: ScreenProps<'SuggestedPlans'>): ReactElement {
  const {bikeId} = route.params;
  const dispatch = useAppDispatch();
  const {formatCount} = useFormatter();
  const summary = useBikeSummary(bikeId);
  const suggestions = useSuggestions(
    summary?.bike,
    summary?.plans.map(({plan}) => findTaskKey(plan)),
  );
  const guard = useDiscardGuard(suggestions.isEdited && summary !== undefined);
  const selectedCount = suggestions.selectedDrafts.length;
  const addPlans = useSaveAction(
    (meterId: string) =>
      dispatch(editRecords(toPlanEdits(suggestions.selectedDrafts, bikeId, meterId))),
    () => {
      guard.allowLeaving();
      navigation.goBack();
    },
  );
  if (!summary) {
    return <DeletedRecordScreen noun="bike" />;
  }
  const hasSuggestions = suggestions.drafts.length > 0;
  return (
    <Screen
      header={<ScreenHeader title="Suggested plans" />}
      footer={
        hasSuggestions && (
          <Button
            label={
              selectedCount > 0
                ? `Add ${formatCount(selectedCount, 'plan')}`
                : 'Tick the plans to add'
            }
            isDisabled={selectedCount === 0}
            isBusy={addPlans.isRunning}
            onPress={() => addPlans.run(summary.ledger.meterId)}
          />
        )
      }>
      {hasSuggestions ? (
        <SuggestionList suggestions={suggestions} currentHours={summary.ledger.currentHours} />
      ) : (
        <EmptyState
          icon={ListChecks}
          title="Nothing more to suggest"
          message="This bike has every plan that we would suggest.">
          <Button
            label="Add your own plan"
            onPress={() => navigation.replace('PlanForm', {bikeId})}
          />
        </EmptyState>
      )}
      {guard.dialog}
    </Screen>
  );
}
