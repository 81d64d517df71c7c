export type DecimalResult = {value: number} | {error: string};

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** `1,250` means 1250 or 1.25, depending on the locale. */
function resolveSeparator(text: string, isAllowed: (value: number) => boolean): DecimalResult {
  const grouped = Number(text.replace(/[.,]/, ''));
  const fractional = Number(text.replace(',', '.'));
  if (!isAllowed(grouped)) {
    return {value: fractional};
  }
  if (!isAllowed(fractional)) {
    return {value: grouped};
  }
  return {error: `${text} can be read two ways. Type ${grouped} or ${toDecimalText(fractional)}`};
}

/**
 * Returns text that `parseDecimal` reads back as `value`. A fourth decimal rules out digit
 * grouping.
 */
export function toDecimalText(value: number, decimals?: number): string {
  const text = decimals === undefined ? String(value) : value.toFixed(decimals);
  return SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(text) ? `${text}0` : text;
}

/**
 * Parses a non-negative number typed with either decimal mark and optional digit grouping.
 * Text such as `1,250` is an error only if `isAllowed` accepts both of its interpretations.
 * The caller still validates the result.
 */
export function parseDecimal(
  input: string,
  isAllowed: (value: number) => boolean = () => true,
): DecimalResult {
  const text = input.trim();
  if (text === '') {
    return {error: 'Enter a number'};
  }
  if (SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) {
    return resolveSeparator(text, isAllowed);
  }
  if (PLAIN_NUMBER.test(text)) {
    return {value: Number(text.replace(',', '.'))};
  }
  const [, integerPart, , fractionPart = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  if (integerPart) {
    return {value: Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`)};
  }
  return {error: 'Enter a number, such as 12.5'};
}
