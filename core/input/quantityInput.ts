import {z} from 'zod';
import type {Units} from '../records/settings';
import {type Quantity, displayUnits} from '../units/conversions';
import {acceptOptionalDecimalText} from './textSchemas';

/** What a form needs for one quantity that is stored in metric and typed in the rider's units. */
export interface QuantityInput<Output> {
  unit: string;
  initialText: string;
  /**
   * Converts the text to the stored unit, then applies the record's rule. Blank text is undefined.
   */
  schema: z.ZodType<Output, string>;
}

/** The displayed number is rounded, so text that still equals it yields `storedValue` itself. */
export function createQuantityInput<Output>(
  units: Units,
  quantity: Quantity,
  field: z.ZodType<Output, number | undefined>,
  storedValue: number | undefined,
): QuantityInput<Output> {
  const {symbol, size, decimals} = displayUnits[quantity][units];
  const initialValue =
    storedValue === undefined ? undefined : Number((storedValue / size).toFixed(decimals));

  function toStoredValue(typedValue: number | undefined): number | undefined {
    if (typedValue === undefined) {
      return undefined;
    }
    return typedValue === initialValue ? storedValue : typedValue * size;
  }

  return {
    unit: symbol,
    initialText: initialValue?.toString() ?? '',
    schema: acceptOptionalDecimalText(z.number().optional().transform(toStoredValue).pipe(field)),
  };
}
