import fc from 'fast-check';
import {addItem, calculateTotal, subtractItems} from './cartItems';
import {priceCart} from './priceCart';

const oil = {sku: 'OIL', qty: 2, price: 14.1, name: 'Lubrix Oil'};
const cataloguePart = {
  sku: 'OIL',
  brand: 'Lubrix',
  name: 'Oil',
  price: 15,
  availability: 'inStock',
};

test('a total has no floating-point error', () => {
  fc.assert(
    fc.property(fc.integer({min: 1, max: 1e7}), fc.integer({min: 1, max: 99}), (cents, qty) => {
      expect(calculateTotal([{price: cents / 100, qty}], 'EUR')).toBe((cents * qty) / 100);
    }),
  );
});

test('adding an item again raises its quantity', () => {
  expect(addItem([oil], oil)).toEqual([{...oil, qty: 4}]);
});

test('adding past the quantity limit is refused', () => {
  expect(addItem([{...oil, qty: 98}], oil)).toBeUndefined();
});

test('subtracting an order keeps what was added after it', () => {
  const plug = {sku: 'PLUG', qty: 1, price: 9};
  expect(subtractItems([{...oil, qty: 3}, plug], [oil])).toEqual([{...oil, qty: 1}, plug]);
});

test('a priced cart takes the catalogue price and reports the change', () => {
  expect(priceCart({items: [oil]}, [cataloguePart])).toMatchObject({
    total: 30,
    items: [{price: 15, hasPriceChanged: true}],
  });
});

test('an item that the catalogue lacks is unavailable', () => {
  expect(priceCart({items: [oil]}, []).hasUnavailableItem).toBe(true);
});
