import type {ICurrency} from 'countries-list';
import {currencies} from 'countries-list/currencies';

const CURRENCIES: Record<string, ICurrency | undefined> = currencies;

/** The ISO 4217 decimal count: 2 for EUR and unknown codes, 0 for JPY, 3 for KWD. */
export function getCurrencyDecimals(currency: string): number {
  return CURRENCIES[currency]?.decimals ?? 2;
}

/** Sums in whole minor units have no floating-point error. */
export function toMinorUnits(amount: number, currency: string): number {
  return Math.round(amount * 10 ** getCurrencyDecimals(currency));
}

export function toMajorUnits(minorUnits: number, currency: string): number {
  return minorUnits / 10 ** getCurrencyDecimals(currency);
}

export function roundMoney(amount: number, currency: string): number {
  return toMajorUnits(toMinorUnits(amount, currency), currency);
}
