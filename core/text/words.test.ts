import {filterByWords, normalizeWords} from './words';

const NAMES = ['Forêt d’Écouves', 'Rear tyre', 'Ridge loop'];

test.each([
  ['ECOUVES foret', ['Forêt d’Écouves']],
  ['tire', ['Rear tyre']],
  ['ridge tyre', []],
  ['.*', []],
  [' ', NAMES],
])('the query "%s" finds %j', (query, expected) => {
  expect(filterByWords(NAMES, query, normalizeWords)).toEqual(expected);
});
