export type DecimalResult = {value: number} | {error: string};

const PLAIN_NUMBER = /^(\d+[.,]?\d*|[.,]\d+)$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Parses a non-negative number typed with either decimal mark and optional digit grouping.
 * `1,250` is reported as ambiguous, since it means 1250 or 1.25 depending on the locale.
 */
export function parseDecimal(input: string): DecimalResult {
  const text = input.trim();
  if (text === '') {
    return {error: 'Enter a number'};
  }
  if (SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(text)) {
    const grouped = text.replace(/[.,]/, '');
    const fractional = Number(text.replace(',', '.'));
    return {error: `${text} can be read two ways. Type ${grouped} or ${fractional}`};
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
