import {legacyHookDecode} from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import {FeedError, type FeedFault, RowError} from './FeedError';

const REQUIRED_COLUMNS = ['sku', 'category', 'brand', 'name', 'price', 'currency'] as const;
export const PRODUCT_COLUMNS = [
  ...REQUIRED_COLUMNS,
  'description',
  'in_stock',
  'position',
  'size',
  'terrain',
  'use',
] as const;
const COLUMNS = [...PRODUCT_COLUMNS, 'make', 'model', 'year_from', 'year_to'] as const;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_384;

export type Column = (typeof COLUMNS)[number];

/** Trimmed cells. A column that the file lacks is the empty string. */
export type FeedRow = Record<Column, string>;

interface Header {
  delimiter: string;
  rowNumber: number;
  names: string[];
}

function normalizeColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The header is the first row with a `sku` cell; title rows may precede it. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), {delimiter}).data;
    for (const [index, cells] of rows.entries()) {
      const names = cells.map(normalizeColumnName);
      if (names.includes('sku')) {
        return {delimiter, rowNumber: index + 1, names};
      }
    }
  }
  throw new FeedError([
    {cause: `Found no header row. Expected CSV with the columns ${REQUIRED_COLUMNS.join(', ')}.`},
  ]);
}

function validateHeader({rowNumber, names}: Header): void {
  const countColumn = (column: Column): number =>
    names.filter(name => name === normalizeColumnName(column)).length;
  const causes = [
    ...REQUIRED_COLUMNS.filter(column => countColumn(column) === 0).map(
      column => `the header has no ${column} column`,
    ),
    ...COLUMNS.filter(column => countColumn(column) > 1).map(
      column => `the header has more than one ${column} column`,
    ),
  ];
  if (causes.length > 0) {
    throw new FeedError(causes.map(cause => ({rowNumber, cause})));
  }
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

function validateCells(
  {data: cells, errors}: Papa.ParseStepResult<string[]>,
  header: Header,
): void {
  if (errors.length > 0) {
    throw new RowError('a quoted cell is not closed, or has text after its closing quote');
  }
  if (!cells.slice(header.names.length).every(isBlank)) {
    throw new RowError(
      `found ${cells.length} cells for ${header.names.length} columns; quote any cell that contains the delimiter`,
    );
  }
}

function readCell(cells: string[], column: Column, index: number): string {
  const cell = index < 0 ? '' : (cells[index] ?? '').trim();
  if (/[\0\uFFFD]/.test(cell)) {
    throw new RowError(`${column} is not valid UTF-8 text; save the file as "CSV UTF-8"`);
  }
  return cell;
}

/**
 * Calls `handleRow` for each non-empty data row, then throws a `FeedError` listing every
 * `RowError`.
 */
export function readFeedRows(
  bytes: Uint8Array,
  handleRow: (row: FeedRow, rowNumber: number) => void,
): void {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const header = findHeader(text);
  validateHeader(header);
  const columnIndexes = COLUMNS.map(
    column => [column, header.names.indexOf(normalizeColumnName(column))] as const,
  );

  function toFeedRow(cells: string[]): FeedRow {
    const row = {} as FeedRow;
    for (const [column, index] of columnIndexes) {
      row[column] = readCell(cells, column, index);
    }
    return row;
  }

  const faults: FeedFault[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step(result) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber || result.data.every(isBlank)) {
        return;
      }
      try {
        validateCells(result, header);
        handleRow(toFeedRow(result.data), rowNumber);
      } catch (error) {
        if (!(error instanceof RowError)) {
          throw error;
        }
        faults.push({rowNumber, cause: error.message});
      }
    },
  });
  if (faults.length > 0) {
    throw new FeedError(faults);
  }
}
