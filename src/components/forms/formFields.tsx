import type {ReactElement} from 'react';
import {type Control, type FieldPath, type FieldValues, useController} from 'react-hook-form';
import {ChoiceField, type ChoiceFieldProps} from './ChoiceField';
import {DateField, type DateFieldProps} from './DateField';
import {TextField, type TextFieldProps} from './TextField';

// The kit's fields, bound to react-hook-form.

type BoundProps<Values extends FieldValues, Output, Props> = Omit<Props, 'value' | 'onChange'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, TextFieldProps>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, ChoiceFieldProps<Value>>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <ChoiceField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<Values, Output, DateFieldProps>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
