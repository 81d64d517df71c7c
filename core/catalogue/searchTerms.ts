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

/** The terms under which `text` is indexed. "10W-40" yields "10w", "40" and "10w40". */
export function listIndexTerms(text: string): string[] {
  const joinedWords = splitIntoWords(text.replace(/[-./_]/g, ''));
  return [...new Set([...splitIntoWords(text), ...joinedWords])];
}

/** The prefixes that a search for `text` requires. A plural loses its "s", so that it also finds the singular. */
export function listQueryPrefixes(text: string): string[] {
  return splitIntoWords(text).map(word => (word.length > 3 ? word.replace(/s$/, '') : word));
}
