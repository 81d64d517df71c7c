import type {PlanProgress} from '@roostline/core/garage/planStatus';
import Check from 'lucide-react-native/icons/check';
import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';
import {Button} from '../../../components/Button';
import {Chip} from '../../../components/Chip';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {Row} from '../../../components/layout/Row';
import {STATUS_ICONS} from '../shared/StatusBadge';
import type {ServiceForm} from './useServiceForm';

const COLLAPSED_PLAN_COUNT = 5;

/** Shows the most urgent plans and those ticked at the start; the others are one tap away. */
export function ServicePlansField({
  control,
  plans,
}: Pick<ServiceForm, 'control'> & {plans: PlanProgress[]}): ReactElement {
  const {field, fieldState} = useController({control, name: 'planIds'});
  const selectedIds = field.value;
  const [initialIds] = useState(selectedIds);
  const [isExpanded, setIsExpanded] = useState(false);
  const visiblePlans = plans.filter(
    ({plan}, index) => isExpanded || index < COLLAPSED_PLAN_COUNT || initialIds.includes(plan.id),
  );
  const hiddenCount = plans.length - visiblePlans.length;

  function renderChip({plan, status}: PlanProgress): ReactElement {
    const isSelected = selectedIds.includes(plan.id);
    const statusIcon = status === 'ok' ? undefined : STATUS_ICONS[status];
    return (
      <Chip
        key={plan.id}
        role="checkbox"
        label={plan.task}
        icon={isSelected ? Check : statusIcon}
        isSelected={isSelected}
        onPress={() =>
          field.onChange(
            isSelected ? selectedIds.filter(id => id !== plan.id) : [...selectedIds, plan.id],
          )
        }
      />
    );
  }

  return (
    <FieldFrame
      label="Jobs done"
      error={fieldState.error?.message}
      hint={
        plans.length === 0
          ? 'This bike has no plans yet. Say what you did in the notes.'
          : undefined
      }>
      <Row role="group" aria-label="Jobs done" isWrapping>
        {visiblePlans.map(renderChip)}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={`Show ${hiddenCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}
