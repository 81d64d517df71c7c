import {moneyField} from '../records/fields';
import {getCurrencyDecimals, roundMoney} from '../units/money';
import {type DecimalResult, parseDecimal, toDecimalText} from './parseDecimal';

/** Parses a typed amount. `1,250` is 1250, unless `currency` has three decimals. */
export function parseMoney(text: string, currency: string): DecimalResult {
  const decimals = getCurrencyDecimals(currency);
  const result = parseDecimal(text, value => decimals >= 3 || value >= 1000);
  if ('error' in result) {
    return result;
  }
  const [issue] = moneyField.safeParse(result.value).error?.issues ?? [];
  if (issue) {
    return {error: issue.message};
  }
  if (roundMoney(result.value, currency) !== result.value) {
    return {error: decimals > 0 ? `Use ${decimals} decimals at most` : 'Use a whole amount'};
  }
  return result;
}

/** Returns text that `parseMoney` reads back as `amount`. */
export function toMoneyText(amount: number, currency: string): string {
  return toDecimalText(amount, getCurrencyDecimals(currency));
}
