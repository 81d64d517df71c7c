import {MAX_ITEM_QUANTITY} from '@roostline/core/records/parts';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, radii} from '../../../theme';

interface QuantityStepperProps {
  itemName: string;
  quantity: number;
  onChange: (quantity: number) => void;
  /** Replaces the minus button at a quantity of 1. */
  onRemove?: () => void;
}

const buttonColors = {color: 'accent', backgroundColor: 'transparent'} as const;

export function QuantityStepper({
  itemName,
  quantity,
  onChange,
  onRemove,
}: QuantityStepperProps): ReactElement {
  return (
    <Row style={styles.stepper}>
      {onRemove && quantity === 1 ? (
        <IconButton
          icon={Trash}
          label={`Remove ${itemName}`}
          onPress={onRemove}
          {...buttonColors}
        />
      ) : (
        <IconButton
          icon={Minus}
          label={`One fewer ${itemName}`}
          isDisabled={quantity === 1}
          onPress={() => onChange(quantity - 1)}
          {...buttonColors}
        />
      )}
      <Text variant="subheading" align="center" aria-live="polite" style={styles.quantity}>
        {quantity}
      </Text>
      <IconButton
        icon={Plus}
        label={`One more ${itemName}`}
        isDisabled={quantity === MAX_ITEM_QUANTITY}
        onPress={() => onChange(quantity + 1)}
        {...buttonColors}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    gap: 0,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  quantity: {minWidth: 22},
});
