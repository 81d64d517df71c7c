import {createBikeKey} from './bikeKey';

test.each([
  [
    ['Yamaha', 'YZ 250F'],
    ['yamaha', 'yz250f'],
  ],
  [
    ['Yamaha', 'YZ250F'],
    ['YAMAHA ', 'Yamaha YZF-250'],
  ],
  [
    ['KTM', '300 EXC'],
    ['ktm', 'EXC 300'],
  ],
  [
    ['GasGas', 'EC 300'],
    ['Gas Gas', 'ec300'],
  ],
])('%j and %j are the same bike', (first, second) => {
  expect(createBikeKey(...first)).toBe(createBikeKey(...second));
});

test.each([
  ['YZ250', 'YZ250F'],
  ['YZ250F', 'YZ250FX'],
  ['YZ250F', 'YZ450F'],
])('%s and %s are different models', (first, second) => {
  expect(createBikeKey('Yamaha', first)).not.toBe(createBikeKey('Yamaha', second));
});
