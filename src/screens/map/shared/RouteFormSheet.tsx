import {zodResolver} from '@hookform/resolvers/zod';
import {getBikeName} from '@roostline/core/garage/bikeName';
import {acceptOptionalText} from '@roostline/core/input/textSchemas';
import {MAX_ROUTE_NAME_LENGTH, routeSchema} from '@roostline/core/records/routes';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/feedback/Sheet';
import {FormChoiceField, FormTextField} from '../../../components/forms/formFields';
import {useActionAfterClose} from '../../../components/hooks/useActionAfterClose';
import {useSaveAction} from '../../../components/hooks/useSaveAction';
import {useActiveBikes} from '../../../garage/hooks';

const formSchema = z.object({
  name: routeSchema.shape.name,
  bikeId: acceptOptionalText(routeSchema.shape.bikeId),
});

export interface RouteFormValues {
  name: string;
  bikeId?: string;
}

export interface RouteFormSheetProps<Result> {
  title: string;
  isVisible: boolean;
  initialValues: RouteFormValues;
  onSave: (values: RouteFormValues) => Result | Promise<Result>;
  onClose: () => void;
  /** Called once the sheet has closed after a save, when it is safe to navigate. */
  onSaved?: (result: Result) => void;
}

/**
 * Asks for a route's name and bike. What was typed stays if the sheet is closed and opened again.
 */
export function RouteFormSheet<Result>({
  initialValues: {name, bikeId = ''},
  onSave,
  onSaved,
  ...sheetProps
}: RouteFormSheetProps<Result>): ReactElement {
  const bikes = useActiveBikes();
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: {name, bikeId},
  });
  const {closeAndRun, runPendingAction} = useActionAfterClose(sheetProps.onClose);
  const save = useSaveAction(onSave, result => closeAndRun(() => onSaved?.(result)));

  return (
    <Sheet
      {...sheetProps}
      onClose={() => !save.isRunning && sheetProps.onClose()}
      onClosed={runPendingAction}
      footer={
        <Button label="Save route" isBusy={save.isRunning} onPress={form.handleSubmit(save.run)} />
      }>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        placeholder="Sunday forest loop"
        maxLength={MAX_ROUTE_NAME_LENGTH}
        autoCapitalize="sentences"
        enterKeyHint="done"
      />
      {bikes.length > 0 && (
        <FormChoiceField
          control={form.control}
          name="bikeId"
          label="Bike (optional)"
          options={[
            {value: '', label: 'Any bike'},
            ...bikes.map(bike => ({value: bike.id, label: getBikeName(bike)})),
          ]}
        />
      )}
    </Sheet>
  );
}
