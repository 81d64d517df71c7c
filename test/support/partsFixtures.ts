import {randomUUID} from 'node:crypto';
import Papa from 'papaparse';
import {parseFeed} from '../../server/catalogue/feed/parseFeed';
import {importCatalogue} from '../../server/catalogue/importCatalogue';

export const SHIP_TO = {
  name: 'Sam Rider',
  line1: '12 Quarry Lane',
  line2: '',
  city: 'Wicklow',
  region: '',
  postalCode: 'A67 X000',
  country: 'IE',
  phone: '',
};

export function buildPartRow(overrides = {}) {
  return {
    sku: 'FILTER',
    category: 'filters',
    brand: 'Airwell',
    name: 'Oil filter',
    price: '8.50',
    currency: 'EUR',
    in_stock: 'yes',
    make: 'Yamaha',
    model: 'YZ250F',
    year_from: '2019',
    year_to: '2024',
    position: '',
    size: '',
    terrain: '',
    use: '',
    description: '',
    ...overrides,
  };
}

export function buildUniversalRow(overrides = {}) {
  const fitment = {make: 'universal', model: '', year_from: '', year_to: ''};
  const product = {sku: 'OIL', category: 'oils', brand: 'Lubrix', name: 'Engine oil 10W-40'};
  return buildPartRow({...product, price: '14.10', ...fitment, ...overrides});
}

export function buildTireRow(overrides = {}) {
  const product = {sku: 'TIRE', category: 'tires', brand: 'Tarn', name: 'Loam', price: '89.90'};
  const facts = {position: 'rear', size: '110/100-18', terrain: 'soft|mud', use: 'enduro'};
  return buildUniversalRow({...product, make: '', ...facts, ...overrides});
}

export function encodeFeed(rows, options = {}) {
  return Buffer.from(Papa.unparse(rows, options));
}

export function importRows(stack, rows) {
  return importCatalogue(stack.context.database, parseFeed(encodeFeed(rows)), new Date());
}

export function buildOrderRequest(sku, overrides = {}) {
  return {id: randomUUID(), items: [{sku, qty: 1}], shipTo: SHIP_TO, ...overrides};
}

export function buildTireSetup(bikeId, overrides = {}) {
  return {
    id: randomUUID(),
    updatedAt: '2026-03-01T12:00:00.000Z',
    bikeId,
    position: 'rear',
    tireModelId: 'tarn-loam-rear',
    fittedAt: '2026-03-01',
    fittedHours: 0,
    ...overrides,
  };
}
