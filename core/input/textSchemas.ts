import {z} from 'zod';
import {parseDecimal} from './parseDecimal';

function convertDecimal(text: string, field: z.ZodType, context: z.RefinementCtx): number {
  const result = parseDecimal(text, value => field.safeParse(value).success);
  if ('error' in result) {
    context.addIssue({code: 'custom', message: result.error});
    return z.NEVER;
  }
  return result.value;
}

/** Adapts a record's number field to a text input, so form and server share one rule. */
export function acceptDecimalText<Output>(
  field: z.ZodType<Output, number>,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text, context) => convertDecimal(text, field, context))
    .pipe(field);
}

/** As `acceptDecimalText`, for an optional field: blank text yields undefined. */
export function acceptOptionalDecimalText<Output>(
  field: z.ZodType<Output, number | undefined>,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform((text, context) =>
      text.trim() === '' ? undefined : convertDecimal(text, field, context),
    )
    .pipe(field);
}

/** Adapts an optional text field to a text input: blank text yields undefined. */
export function acceptOptionalText<Output>(
  field: z.ZodType<Output, string | undefined>,
): z.ZodType<Output, string> {
  return z
    .string()
    .transform(text => text.trim() || undefined)
    .pipe(field);
}
