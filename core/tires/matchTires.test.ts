import fc from 'fast-check';
import {matchTires} from './matchTires';
import {TERRAINS, TIRE_POSITIONS} from './tireModel';

const CRITERIA = {
  position: 'rear',
  size: '110/100-18',
  terrain: 'soft',
  includesEquivalents: false,
};
const SIZES = [
  '110/100-18',
  '4.50-18',
  '130/90-18',
  '4.50-19',
  '110/90-19',
  '80/100-21',
  '3.00-21',
];

function buildModel({sizes = ['110/100-18'], price = 80, ...overrides} = {}) {
  const offers = sizes.map(size => ({size, sku: `SKU ${size}`, price, isInStock: true}));
  return {position: 'rear', terrain: ['soft'], use: ['enduro'], sizes, offers, ...overrides};
}

const position = fc.constantFrom(...TIRE_POSITIONS);
const models = fc.array(
  fc
    .record({
      position,
      sizes: fc.subarray(SIZES),
      terrain: fc.shuffledSubarray([...TERRAINS], {minLength: 1}),
    })
    .map(buildModel),
);
const criteria = fc.record({
  position,
  size: fc.constantFrom(...SIZES),
  terrain: fc.constantFrom(...TERRAINS),
});

test('matches exactly the models that list the position, size and terrain', () => {
  fc.assert(
    fc.property(models, criteria, (catalogue, query) => {
      const expected = catalogue.filter(
        model =>
          model.position === query.position &&
          model.sizes.includes(query.size) &&
          model.terrain.includes(query.terrain),
      );
      const matches = matchTires(catalogue, {...query, includesEquivalents: false});
      expect(new Set(matches.map(match => match.model))).toEqual(new Set(expected));
    }),
  );
});

test('an equivalent size is never on another rim', () => {
  fc.assert(
    fc.property(models, criteria, (catalogue, query) => {
      const matches = matchTires(catalogue, {...query, includesEquivalents: true});
      const rim = query.size.slice(-3);
      expect(matches.filter(match => !match.offer.size.endsWith(rim))).toEqual([]);
    }),
  );
});

test('a match has the SKU of the requested size', () => {
  const [match] = matchTires([buildModel({sizes: ['110/90-19', '110/100-18']})], CRITERIA);
  expect(match.offer.sku).toBe('SKU 110/100-18');
});

test('equivalent sizes are labelled and follow the exact size', () => {
  const model = buildModel({sizes: ['4.50-18', '110/100-18']});
  const matches = matchTires([model], {...CRITERIA, includesEquivalents: true});
  expect(matches.map(match => match.fitReason)).toEqual([
    'Your exact size. Made for soft terrain.',
    'Close to 110/100-18, on the same rim. Made for soft terrain.',
  ]);
});

test('a use excludes models that do not list it', () => {
  expect(matchTires([buildModel()], {...CRITERIA, use: 'motocross'})).toEqual([]);
});

test('a tread designed for the terrain ranks above a cheaper one that is only rated for it', () => {
  const catalogue = [buildModel({terrain: ['mud', 'soft'], price: 50}), buildModel({price: 90})];
  expect(matchTires(catalogue, CRITERIA).map(match => match.offer.price)).toEqual([90, 50]);
});
