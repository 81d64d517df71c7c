import {useNavigation} from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {type FieldValues, type UseFormReturn, useFormState} from 'react-hook-form';
import {Button} from '../Button';
import {Deferred} from '../Deferred';
import {ConfirmDialog} from '../feedback/ConfirmDialog';
import {useSaveAction} from '../hooks/useSaveAction';
import {Screen} from '../layout/Screen';
import {ScreenHeader} from '../layout/ScreenHeader';
import {FormFooter} from './FormFooter';
import {useDiscardGuard} from './useDiscardGuard';

export interface FormScreenProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  /** Stores the validated values. Return false to stay on the form, as after `form.setError`. */
  onSave: (values: Output) => void | false | Promise<void | false>;
  /** Navigates after a save; goes back by default. */
  onSaved?: () => void;
  /** Adds a delete button with a confirmation. `onDelete` also navigates. */
  deletion?: {label: string; title: string; message: string; onDelete: () => void};
  children: ReactNode;
}

/** A form with its save button at the foot. It saves once, and asks before dropping changes. */
export function FormScreen<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel = 'Save',
  onSave,
  onSaved,
  deletion,
  children,
}: FormScreenProps<Values, Output>): ReactElement | null {
  const navigation = useNavigation();
  const {isDirty, errors} = useFormState({control: form.control});
  const guard = useDiscardGuard(isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  // By itself the form revalidates only the edited field, which leaves errors that involve two
  // fields.
  const hasErrors = Object.keys(errors).length > 0;
  useEffect(() => {
    const subscription = hasErrors ? form.watch(() => form.trigger()) : undefined;
    return () => subscription?.unsubscribe();
  }, [form, hasErrors]);

  const save = useSaveAction(onSave, () => {
    guard.allowLeaving();
    (onSaved ?? navigation.goBack)();
  });

  // useForm renders again before the first frame, which would render every field twice.
  if (!form.formState.isReady) {
    return null;
  }
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <FormFooter
          hasErrors={hasErrors}
          label={submitLabel}
          isBusy={save.isRunning}
          onPress={form.handleSubmit(save.run)}
        />
      }>
      {children}
      {deletion && (
        // Otherwise the button would first show in the place of deferred fields.
        <Deferred>
          <Button
            variant="danger"
            icon={Trash}
            label={deletion.label}
            onPress={() => setIsConfirmingDeletion(true)}
          />
          <ConfirmDialog
            isVisible={isConfirmingDeletion}
            icon={Trash}
            title={deletion.title}
            message={deletion.message}
            confirmLabel="Delete"
            isDestructive
            onConfirm={() => {
              setIsConfirmingDeletion(false);
              guard.allowLeaving();
              deletion.onDelete();
            }}
            onCancel={() => setIsConfirmingDeletion(false)}
          />
        </Deferred>
      )}
      {guard.dialog}
    </Screen>
  );
}
