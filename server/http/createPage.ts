import type {Page} from '@roostline/core/api/page';

/** Builds a page from the result of a query for `limit + 1` rows. */
export function createPage<Item>(
  rows: Item[],
  limit: number,
  getCursor: (item: Item) => string,
): Page<Item> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {items, next: lastItem && rows.length > limit ? getCursor(lastItem) : null};
}
