import {
  buildPartRow,
  buildTireRow,
  buildUniversalRow,
  encodeFeed,
} from '../../../test/support/partsFixtures';
import {parseFeed} from './parseFeed';

const ROWS = [buildPartRow({name: 'Ölfilter, "race"'}), buildUniversalRow(), buildTireRow()];
const CLEAN_TEXT = encodeFeed(ROWS, {newline: '\n'}).toString();

function parseText(text) {
  return parseFeed(Buffer.from(text));
}

test('reads a fitted part, a universal part and a tire', () => {
  expect(parseText(CLEAN_TEXT)).toMatchObject({
    currency: 'EUR',
    items: [
      {
        name: 'Ölfilter, "race"',
        price: 8.5,
        isUniversal: false,
        fitments: [{make: 'Yamaha', model: 'YZ250F', yearFrom: 2019, yearTo: 2024}],
      },
      {sku: 'OIL', price: 14.1, isUniversal: true, fitments: []},
      {tireModelId: 'tarn-loam-rear', tire: {size: '110/100-18', terrain: ['soft', 'mud']}},
    ],
  });
});

test.each([
  ['a BOM and CRLF', Buffer.from(`\uFEFF${encodeFeed(ROWS)}`)],
  ['UTF-16 and tabs', Buffer.from(`\uFEFF${encodeFeed(ROWS, {delimiter: '\t'})}`, 'utf16le')],
  ['semicolons and a sep line', Buffer.from(`sep=;\n${encodeFeed(ROWS, {delimiter: ';'})}`)],
  ['title and empty rows', Buffer.from(`Price list,,\n\n${CLEAN_TEXT}\n,,,\n\n`)],
  ['capitalised headers', Buffer.from(CLEAN_TEXT.replace('year_from', ' Year From'))],
  ['a decimal comma and a symbol', Buffer.from(CLEAN_TEXT.replace('8.50', '"8,50 €"'))],
  ['a formatted year', Buffer.from(CLEAN_TEXT.replace('2019', '"2,019"'))],
  ['British spelling', Buffer.from(CLEAN_TEXT.replace('tires', 'Tyre'))],
  ['a sidewall size', Buffer.from(CLEAN_TEXT.replace('110/100-18', '110/100 x 18 64M'))],
])('a file with %s equals the clean file', (_description, bytes) => {
  expect(parseFeed(bytes)).toEqual(parseText(CLEAN_TEXT));
});

test('a repeated SKU adds a fitment', () => {
  const rows = [buildPartRow(), buildUniversalRow(), {sku: 'FILTER', make: 'Fantic', model: 'XXF'}];
  const [item] = parseFeed(encodeFeed(rows)).items;
  expect(item.fitments.map(fitment => fitment.model)).toEqual(['YZ250F', 'XXF']);
});

test.each([
  [buildPartRow({sku: ''}), 'sku is empty'],
  [buildPartRow({sku: '4.00638E+12'}), 'sku "4.00638E+12" was rounded by a spreadsheet'],
  [buildPartRow({price: '1,250'}), 'price "1,250" is not a price. 1,250 can be read two ways'],
  [buildPartRow({price: '0.125'}), 'price "0.125" has more decimals than EUR'],
  [buildPartRow({price: '-5'}), 'price "-5" is not a price'],
  [buildPartRow({price: '0'}), 'price "0" is not from 0.01'],
  [buildPartRow({currency: 'USD'}), 'currency "USD" differs from EUR'],
  [buildPartRow({category: 'helmets'}), 'category "helmets" is not one of'],
  [buildPartRow({in_stock: 'soon'}), 'in_stock "soon" is not yes, no or a quantity'],
  [buildPartRow({make: ''}), 'make is empty'],
  [buildPartRow({year_to: '2018'}), 'year_to "2018" is before year_from 2019'],
  [buildUniversalRow({price: '15'}), 'price "15" differs from row 2'],
  [buildUniversalRow(), 'sku "OIL" is already on row 2'],
  [buildTireRow({sku: 'B', size: '18 inch'}), 'size "18 inch" is not one tire size'],
  [buildTireRow({sku: 'B'}), 'size "110/100-18" of this tire is already on row 3'],
  [buildTireRow({sku: 'B', size: '4.00-18', terrain: 'hard'}), 'terrain "hard" differs from row 3'],
])('names the row and cause of fault %#', (row, cause) => {
  const bytes = encodeFeed([buildUniversalRow(), buildTireRow(), row]);
  expect(() => parseFeed(bytes)).toThrow(`Row 4: ${cause}`);
});

test('reports every faulty row, numbered as in a spreadsheet', () => {
  const rows = [buildPartRow({description: 'Two\nlines', price: ''}), buildTireRow({brand: ''})];
  expect(() => parseText(`Title\n\n${encodeFeed(rows)}`)).toThrow(
    'Row 4: price is empty\nRow 5: brand is empty',
  );
});

test.each([
  ['an empty file', '', 'Found no header row'],
  ['a header alone', CLEAN_TEXT.split('\n')[0], 'The feed has no products'],
  [
    'a missing column',
    CLEAN_TEXT.replace('price', 'cost'),
    'Row 1: the header has no price column',
  ],
  ['an unquoted delimiter', `${CLEAN_TEXT}Soft, tall`, 'Row 4: found 17 cells for 16 columns'],
  ['an unclosed quote', `${CLEAN_TEXT}"Soft`, 'Row 4: a quoted cell is not closed'],
])('rejects %s', (_description, text, message) => {
  expect(() => parseText(text)).toThrow(message);
});

test('rejects a legacy encoding instead of garbling it', () => {
  expect(() => parseFeed(Buffer.from(CLEAN_TEXT, 'latin1'))).toThrow(
    'Row 2: name is not valid UTF-8 text',
  );
});

test('a price may have as many decimals as its currency', () => {
  const {items} = parseFeed(encodeFeed([buildPartRow({price: '0.125', currency: 'KWD'})]));
  expect(items[0].price).toBe(0.125);
});
