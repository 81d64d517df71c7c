import {groupBy} from './groupBy';
import {splitIntoBatches} from './splitIntoBatches';

test.each([
  [[], []],
  [[1, 2], [[1, 2]]],
  [
    [1, 2, 3],
    [[1, 2], [3]],
  ],
])('splits %j into batches of two', (items, expected) => {
  expect(splitIntoBatches(items, 2)).toEqual(expected);
});

test('groups items in order of first appearance', () => {
  expect([...groupBy([3, 2, 1], value => value % 2)]).toEqual([
    [1, [3, 1]],
    [0, [2]],
  ]);
});
