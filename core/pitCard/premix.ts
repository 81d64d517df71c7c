import {z} from 'zod';
import {acceptOptionalDecimalText} from '../input/textSchemas';
import {parseDecimal} from '../input/parseDecimal';
import {bikeSpecSchema} from '../records/pitCard';

/** Returns the oil to add to `fuelL` for a mix of `ratio` parts fuel to one part oil. */
export function computeOilMl(fuelL: number, ratio: number): number {
  return (fuelL * 1000) / ratio;
}

/** Reduces `50:1`, `1:50` and `2%` to `50`. Other text is returned unchanged. */
function normalizeRatioText(input: string): string {
  const text = input.trim();
  if (!text.endsWith('%')) {
    return text.replace(/^1\s*:(?=.)|:\s*1$/, '');
  }
  const percent = parseDecimal(text.slice(0, -1));
  return 'value' in percent ? (100 / percent.value).toFixed(1) : text;
}

/** Blank text yields undefined. */
export const premixRatioTextSchema = z
  .string()
  .transform(normalizeRatioText)
  .pipe(acceptOptionalDecimalText(bikeSpecSchema.shape.premixRatio));

/** In litres or gallons. Blank text yields undefined. */
export const fuelAmountTextSchema = acceptOptionalDecimalText(
  z.number().max(250, 'Enter 250 at most').optional(),
);
