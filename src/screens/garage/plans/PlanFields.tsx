import type {ReactElement} from 'react';
import {Notice} from '../../../components/feedback/Notice';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormDateField, FormTextField} from '../../../components/forms/formFields';
import {useToday} from '../../../components/hooks/useClock';
import {Columns} from '../../../components/layout/Columns';
import {Text} from '../../../components/Text';
import type {PlanForm} from './usePlanForm';

interface PlanFieldsProps {
  form: PlanForm;
  /** A service record overrides a typed last-done, so its fields are then hidden. */
  hasService?: boolean;
}

export function PlanFields({form: {control}, hasService}: PlanFieldsProps): ReactElement {
  const today = useToday();
  return (
    <Columns>
      <>
        <FormTextField control={control} name="task" label="Job" />
        <FieldRow>
          <FormTextField
            control={control}
            name="intervalHours"
            label="Every (hours)"
            unit="h"
            inputMode="decimal"
          />
          <FormTextField
            control={control}
            name="intervalDays"
            label="Every (days)"
            inputMode="numeric"
          />
        </FieldRow>
        <Text variant="caption" color="muted">
          With both, the job is due at whichever comes first.
        </Text>
      </>
      {hasService ? (
        <Notice message="Last done comes from this job’s latest service. Edit that service in History to change it." />
      ) : (
        <>
          <FormTextField
            control={control}
            name="baselineHours"
            label="Last done at (optional)"
            unit="h"
            inputMode="decimal"
          />
          <FormDateField
            control={control}
            name="baselineDate"
            label="Last done on (optional)"
            hint="Left empty, the job counts from when you added the bike."
            maximum={today}
            isClearable
          />
        </>
      )}
    </Columns>
  );
}
