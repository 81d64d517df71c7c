import {MAX_PARTS_PER_SERVICE} from '@roostline/core/records/garage';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useFieldArray} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {FieldListRow} from '../../../components/forms/FieldListRow';
import {FormTextField} from '../../../components/forms/formFields';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {DeliveredPartsPicker} from '../../parts/orders/DeliveredPartsPicker';
import type {ServiceForm} from './useServiceForm';

export function ServicePartsField({control}: Pick<ServiceForm, 'control'>): ReactElement {
  const {fields, append, remove} = useFieldArray({control, name: 'parts'});
  return (
    <View style={styles.field}>
      {fields.length === 0 && <Text variant="bodyMedium">Parts used</Text>}
      {fields.map((row, index) => (
        <FieldListRow
          key={row.id}
          buttons={
            <IconButton icon={X} label={`Remove part ${index + 1}`} onPress={() => remove(index)} />
          }>
          <FormTextField
            control={control}
            name={`parts.${index}.name`}
            label={`Part ${index + 1}`}
            style={styles.name}
          />
          <FormTextField
            control={control}
            name={`parts.${index}.qty`}
            label="Qty"
            aria-label={`Qty of part ${index + 1}`}
            inputMode="numeric"
            selectTextOnFocus
            style={styles.quantity}
          />
        </FieldListRow>
      ))}
      {fields.length < MAX_PARTS_PER_SERVICE && (
        <Row isWrapping>
          <Button
            variant="pill"
            icon={Plus}
            label="Add part"
            onPress={() => append({name: '', qty: '1'})}
          />
          <DeliveredPartsPicker
            onPick={({name, qty}) => append({name, qty: String(qty)}, {shouldFocus: false})}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  name: {flex: 1},
  quantity: {width: 84},
});
