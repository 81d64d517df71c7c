import type {Units} from '../records/settings';
import {type Quantity, displayUnits} from './conversions';
import {formatDate, formatDuration, formatStopwatch, formatTimeOfDay} from './formatTime';

/** A formatted quantity: `value` and `unit` for large figures, `text` for both in one string. */
export interface Measure {
  value: string;
  unit: string;
  text: string;
}

export interface Formatter {
  units: Units;
  getUnit(quantity: Quantity): string;
  /** Converts a stored value to the rider's unit, unrounded. */
  toDisplayValue(quantity: Quantity, storedValue: number): number;
  toStoredValue(quantity: Quantity, displayValue: number): number;
  formatQuantity(quantity: Quantity, storedValue: number): Measure;
  formatHours(hours: number): Measure;
  formatMoney(amount: number, currency: string): string;
  /** `1 ride` or `1,200 rides`. */
  formatCount(count: number, singular: string, plural?: string): string;
  formatTimeOfDay(instant: number | string, utcOffsetMin?: number): string;
  formatDate: typeof formatDate;
  formatDuration: typeof formatDuration;
  formatStopwatch: typeof formatStopwatch;
}

// Constructing an Intl.NumberFormat crosses into native code on Hermes, so instances are cached.
const numberFormats = new Map<string, Intl.NumberFormat>();

function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
  const key = JSON.stringify(options);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat('en-US', options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

function createMeasure(
  amount: number,
  unit: string,
  minDecimals: number,
  maxDecimals: number,
): Measure {
  const value = formatNumber(amount, {
    minimumFractionDigits: minDecimals,
    maximumFractionDigits: maxDecimals,
  });
  return {value, unit, text: `${value} ${unit}`};
}

export function createFormatter(units: Units, uses24HourClock = true): Formatter {
  return {
    units,
    getUnit: quantity => displayUnits[quantity][units].symbol,
    toDisplayValue: (quantity, storedValue) => storedValue / displayUnits[quantity][units].size,
    toStoredValue: (quantity, displayValue) => displayValue * displayUnits[quantity][units].size,
    formatQuantity(quantity, storedValue) {
      const {symbol, size, decimals} = displayUnits[quantity][units];
      const amount = storedValue / size;
      if (quantity !== 'distanceM') {
        return createMeasure(amount, symbol, 0, decimals);
      }
      // A fixed decimal count keeps a live distance from changing width.
      const distanceDecimals = amount >= 1000 ? 0 : decimals;
      return createMeasure(amount, symbol, distanceDecimals, distanceDecimals);
    },
    formatHours: hours => createMeasure(hours, 'h', 1, 1),
    formatMoney: (amount, currency) => formatNumber(amount, {style: 'currency', currency}),
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count, {})} ${count === 1 ? singular : plural}`,
    formatTimeOfDay: (instant, utcOffsetMin) =>
      formatTimeOfDay(instant, uses24HourClock, utcOffsetMin),
    formatDate,
    formatDuration,
    formatStopwatch,
  };
}
