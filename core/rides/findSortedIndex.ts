/**
 * Binary search: the index of the first item whose `key` is at least `value`, else the last index.
 */
export function findSortedIndex<Key extends string>(
  items: readonly Record<Key, number>[],
  key: Key,
  value: number,
): number {
  let low = 0;
  let high = items.length - 1;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (items[middle]![key] < value) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
