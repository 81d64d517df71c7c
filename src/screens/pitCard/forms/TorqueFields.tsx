import type {BikeSpecFields, BikeSpecValues} from '@roostline/core/pitCard/bikeSpecForm';
import {MAX_TORQUES} from '@roostline/core/records/pitCard';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {type Control, useFieldArray} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldListRow} from '../../../components/forms/FieldListRow';
import {FormTextField} from '../../../components/forms/formFields';
import {IconButton} from '../../../components/IconButton';

export interface TorqueFieldsProps {
  control: Control<BikeSpecValues, unknown, BikeSpecFields>;
  unit: string;
}

export function TorqueFields({control, unit}: TorqueFieldsProps): ReactElement {
  const {fields, append, remove} = useFieldArray({control, name: 'torques'});
  return (
    <>
      {fields.map((row, index) => (
        <FieldListRow
          key={row.id}
          buttons={
            <IconButton icon={X} label={`Remove bolt ${index + 1}`} onPress={() => remove(index)} />
          }>
          <FormTextField
            control={control}
            name={`torques.${index}.fastener`}
            label={`Bolt ${index + 1}`}
            style={styles.fastener}
          />
          <FormTextField
            control={control}
            name={`torques.${index}.torqueText`}
            label="Torque"
            aria-label={`Torque ${index + 1}`}
            unit={unit}
            inputMode="decimal"
            style={styles.torque}
          />
        </FieldListRow>
      ))}
      <Button
        variant="pill"
        icon={Plus}
        label={fields.length < MAX_TORQUES ? 'Add a torque' : `${MAX_TORQUES} torques at most`}
        isDisabled={fields.length >= MAX_TORQUES}
        onPress={() => append({fastener: '', torqueText: ''})}
      />
    </>
  );
}

const styles = StyleSheet.create({fastener: {flex: 5}, torque: {flex: 4}});
