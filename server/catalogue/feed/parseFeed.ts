import {CATEGORIES, type Category} from '@roostline/core/catalogue/categories';
import type {Fitment, TireFacts} from '@roostline/core/catalogue/part';
import {TERRAINS, TIRE_POSITIONS, TIRE_USES} from '@roostline/core/tires/tireModel';
import {FeedError, RowError} from './FeedError';
import {
  createCellError,
  parseCurrency,
  parseOption,
  parseOptions,
  parsePrice,
  parseSize,
  parseSku,
  parseStock,
  parseText,
  parseYear,
} from './parseCells';
import {type FeedRow, PRODUCT_COLUMNS, readFeedRows} from './readFeedRows';

export interface FeedItem {
  sku: string;
  category: Category;
  brand: string;
  name: string;
  description: string;
  price: number;
  currency: string;
  isInStock: boolean;
  isUniversal: boolean;
  tireModelId?: string;
  tire?: TireFacts;
  fitments: Fitment[];
}

export interface Feed {
  currency: string;
  items: FeedItem[];
}

interface ItemEntry {
  item: FeedItem;
  /** The first row that has the item's SKU. */
  row: FeedRow;
  rowNumber: number;
}

function isUniversalRow(row: FeedRow): boolean {
  return row.make.toLowerCase() === 'universal';
}

function parseTireFacts(row: FeedRow): TireFacts {
  return {
    position: parseOption(row, 'position', TIRE_POSITIONS),
    size: parseSize(row),
    terrain: parseOptions(row, 'terrain', TERRAINS),
    use: parseOptions(row, 'use', TIRE_USES),
  };
}

function parseFitment(row: FeedRow): Fitment {
  if (row.make === '') {
    throw new RowError('make is empty; name a bike, or write "universal"');
  }
  const yearFrom = parseYear(row, 'year_from');
  const yearTo = parseYear(row, 'year_to');
  if (yearFrom && yearTo && yearTo < yearFrom) {
    throw createCellError(row, 'year_to', `is before year_from ${yearFrom}`);
  }
  return {make: parseText(row, 'make', 40), model: parseText(row, 'model', 60), yearFrom, yearTo};
}

function parseItem(row: FeedRow): FeedItem {
  const item: FeedItem = {
    sku: parseSku(row),
    category: parseOption(row, 'category', CATEGORIES),
    brand: parseText(row, 'brand', 40),
    name: parseText(row, 'name', 120),
    description: row.description && parseText(row, 'description', 2000),
    price: parsePrice(row),
    currency: parseCurrency(row),
    isInStock: parseStock(row),
    isUniversal: false,
    fitments: [],
  };
  if (item.category === 'tires') {
    item.tire = parseTireFacts(row);
    item.tireModelId = `${item.brand} ${item.name} ${item.tire.position}`
      .toLowerCase()
      .replaceAll(' ', '-');
  } else if (isUniversalRow(row)) {
    item.isUniversal = true;
  } else {
    item.fitments.push(parseFitment(row));
  }
  return item;
}

/**
 * A repeated SKU adds a bike to the item. Its product cells are empty or equal to the first row's.
 */
function addFitmentRow(entry: ItemEntry, row: FeedRow): void {
  const changedColumn = PRODUCT_COLUMNS.find(
    column => row[column] !== '' && row[column] !== entry.row[column],
  );
  if (changedColumn) {
    throw createCellError(row, changedColumn, `differs from row ${entry.rowNumber} of this sku`);
  }
  if (entry.item.fitments.length === 0 || isUniversalRow(row)) {
    throw createCellError(row, 'sku', `is already on row ${entry.rowNumber}`);
  }
  entry.item.fitments.push(parseFitment(row));
}

function hasSameValues(first: string[] = [], second: string[] = []): boolean {
  return first.length === second.length && first.every(value => second.includes(value));
}

/** The sizes of one tire model are distinct, and share their terrain and use. */
function validateTireSize({item, row}: ItemEntry, otherSizes: ItemEntry[]): void {
  for (const other of otherSizes) {
    if (other.item.tire?.size === item.tire?.size) {
      throw createCellError(row, 'size', `of this tire is already on row ${other.rowNumber}`);
    }
    for (const column of ['terrain', 'use'] as const) {
      if (!hasSameValues(other.item.tire?.[column], item.tire?.[column])) {
        throw createCellError(row, column, `differs from row ${other.rowNumber} of this tire`);
      }
    }
  }
}

/** Parses a partner's CSV feed, or throws a `FeedError` that names every faulty row. */
export function parseFeed(bytes: Uint8Array): Feed {
  const entriesBySku = new Map<string, ItemEntry>();
  const entriesByTireModel = new Map<string, ItemEntry[]>();
  const seenSkus = new Set<string>();
  let currency: string | undefined;

  function addEntry(entry: ItemEntry): void {
    const {item, row} = entry;
    currency ??= item.currency;
    if (item.currency !== currency) {
      throw createCellError(row, 'currency', `differs from ${currency} in the rows above`);
    }
    if (item.tireModelId) {
      const otherSizes = entriesByTireModel.get(item.tireModelId) ?? [];
      validateTireSize(entry, otherSizes);
      entriesByTireModel.set(item.tireModelId, [...otherSizes, entry]);
    }
    entriesBySku.set(item.sku, entry);
  }

  readFeedRows(bytes, (row, rowNumber) => {
    const sku = parseSku(row);
    const entry = entriesBySku.get(sku);
    if (entry) {
      addFitmentRow(entry, row);
    } else if (!seenSkus.has(sku)) {
      seenSkus.add(sku);
      addEntry({item: parseItem(row), row, rowNumber});
    } else if (row.model !== '') {
      // The item's first row was faulty. Only the fitment can add a new fault.
      parseFitment(row);
    }
  });
  if (currency === undefined) {
    throw new FeedError([{cause: 'The feed has no products, and would retire every item.'}]);
  }
  return {currency, items: Array.from(entriesBySku.values(), entry => entry.item)};
}
