import {type CSSProperties, type ReactElement, useState} from 'react';
import {Button} from '../../src/components/Button';
import {Sheet} from '../../src/components/feedback/Sheet';
import type {DatePickerProps} from '../../src/device/pickers';
import {colors, fonts, radii, spacing} from '../../src/theme';

const inputStyle: CSSProperties = {
  padding: spacing.lg,
  border: `1.5px solid ${colors.outline}`,
  borderRadius: radii.card,
  background: colors.field,
  color: colors.text,
  font: `18px ${fonts.regular}`,
};

export function BrowserDatePicker({
  title,
  value,
  minimum = '1950-01-01',
  maximum = '2199-12-31',
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <Sheet
      isVisible
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label="Done"
          isDisabled={date < minimum || date > maximum}
          onPress={() => onSelect(date)}
        />
      }>
      <input
        type="date"
        aria-label="Date picker"
        value={date}
        min={minimum}
        max={maximum}
        style={inputStyle}
        onChange={event => setDate(event.target.value)}
      />
    </Sheet>
  );
}
