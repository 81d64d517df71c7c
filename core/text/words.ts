const US_SPELLINGS = new Map([
  ['tyre', 'tire'],
  ['tyres', 'tires'],
]);

/** Returns the runs of letters and digits in `text`, in lower case and without accents. */
export function splitIntoWords(text: string): string[] {
  const words = text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu);
  return words?.map(word => US_SPELLINGS.get(word) ?? word) ?? [];
}

export function normalizeWords(text: string): string {
  return splitIntoWords(text).join(' ');
}

/** Keeps the `items` whose text, from `normalizeWords`, contains every word of `query`. */
export function filterByWords<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item, index: number) => string,
): readonly Item[] {
  const words = splitIntoWords(query);
  if (words.length === 0) {
    return query.trim() === '' ? items : [];
  }
  return items.filter((item, index) => {
    const text = getText(item, index);
    return words.every(word => text.includes(word));
  });
}
