import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {Chip} from '../Chip';
import {Row} from '../layout/Row';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

export interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: readonly {value: Value; label: string; icon?: LucideIcon}[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One choice among a few, as chips: no drop-down to operate with gloves. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...frameProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Row role="radiogroup" aria-label={frameProps.label} isWrapping>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
