import {MAX_SKU_LENGTH} from '@roostline/core/catalogue/part';
import {parseDecimal} from '@roostline/core/input/parseDecimal';
import {currencyField} from '@roostline/core/records/fields';
import {normalizeWords, splitIntoWords} from '@roostline/core/text/words';
import {parseTireSize} from '@roostline/core/tires/tireSize';
import {roundMoney, toMajorUnits} from '@roostline/core/units/money';
import {RowError} from './FeedError';
import type {Column, FeedRow} from './readFeedRows';

const MAX_PRICE = 9_999_999;
const MAX_QUOTED_LENGTH = 60;
/** Spreadsheets save 12.3 as 12.299999999999999. */
const PRICE_TOLERANCE = 1e-6;
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?e\+\d+$/i;

export function createCellError(row: FeedRow, column: Column, problem: string): RowError {
  const cell = row[column].slice(0, MAX_QUOTED_LENGTH);
  return new RowError(
    cell === '' ? `${column} is empty` : `${column} ${JSON.stringify(cell)} ${problem}`,
  );
}

export function parseText(row: FeedRow, column: Column, maxLength: number): string {
  const text = row[column].replace(/\s+/g, ' ').normalize();
  if (text === '' || text.length > maxLength) {
    throw createCellError(row, column, `is longer than ${maxLength} characters`);
  }
  return text;
}

export function parseSku(row: FeedRow): string {
  if (SCIENTIFIC_NOTATION.test(row.sku)) {
    throw createCellError(row, 'sku', 'was rounded by a spreadsheet; format the column as text');
  }
  if (row.sku.includes(',')) {
    throw createCellError(row, 'sku', 'contains a comma');
  }
  return parseText(row, 'sku', MAX_SKU_LENGTH);
}

function findOption<Option extends string>(
  options: readonly Option[],
  word: string,
): Option | undefined {
  return options.find(option => option === word || option === `${word}s`);
}

/** Parses a list with any separator. A singular is accepted for a plural option. */
export function parseOptions<Option extends string>(
  row: FeedRow,
  column: Column,
  options: readonly Option[],
): Option[] {
  const values = splitIntoWords(row[column]).map(word => findOption(options, word));
  if (values.length === 0 || !values.every(value => value !== undefined)) {
    throw createCellError(row, column, `is not among: ${options.join(', ')}`);
  }
  return [...new Set(values)];
}

export function parseOption<Option extends string>(
  row: FeedRow,
  column: Column,
  options: readonly Option[],
): Option {
  const value = findOption(options, normalizeWords(row[column]));
  if (value === undefined) {
    throw createCellError(row, column, `is not one of: ${options.join(', ')}`);
  }
  return value;
}

export function parsePrice(row: FeedRow): number {
  const result = parseDecimal(row.price.replace(row.currency, '').replace(/\p{Sc}/u, ''));
  if ('error' in result) {
    throw createCellError(row, 'price', `is not a price. ${result.error}`);
  }
  const currency = parseCurrency(row);
  const price = roundMoney(result.value, currency);
  if (Math.abs(price - result.value) > PRICE_TOLERANCE) {
    throw createCellError(row, 'price', `has more decimals than ${currency} allows`);
  }
  if (price === 0 || price > MAX_PRICE) {
    throw createCellError(row, 'price', `is not from ${toMajorUnits(1, currency)} to ${MAX_PRICE}`);
  }
  return price;
}

export function parseCurrency(row: FeedRow): string {
  const currency = currencyField.safeParse(row.currency).data;
  if (currency === undefined) {
    throw createCellError(row, 'currency', 'is not a three-letter code such as EUR');
  }
  return currency;
}

/** Accepts yes or no, true or false, or a quantity. An empty cell means in stock. */
export function parseStock(row: FeedRow): boolean {
  if (/^(no?|false|0+([.,]0+)?)$/i.test(row.in_stock)) {
    return false;
  }
  if (/^(y|yes|true|\d+([.,]0+)?|)$/i.test(row.in_stock)) {
    return true;
  }
  throw createCellError(row, 'in_stock', 'is not yes, no or a quantity');
}

export function parseYear(row: FeedRow, column: Column): number | undefined {
  if (row[column] === '') {
    return undefined;
  }
  // A spreadsheet's number format can turn 2024 into 2,024 or 2024.00.
  const [, thousands, rest] = /^([12])[.,\s'’]?(\d{3})([.,]00?)?$/.exec(row[column]) ?? [];
  const year = Number(`${thousands}${rest}`);
  if (!(year >= 1950 && year <= 2100)) {
    throw createCellError(row, column, 'is not a year from 1950 to 2100');
  }
  return year;
}

export function parseSize(row: FeedRow): string {
  const size = parseTireSize(row.size);
  if (size === undefined) {
    throw createCellError(row, 'size', 'is not one tire size such as 110/100-18 or 4.00-18');
  }
  return size;
}
