import {splitIntoWords} from '../text/words';
import {parseTireSize} from '../tires/tireSize';

/** Returns the terms of `text`, each after a space. "10W-40" yields " 10w 40 10w40". */
export function createSearchText(text: string): string {
  const joinedWords = splitIntoWords(text.replace(/[-./_]/g, ''));
  return ['', ...new Set([...splitIntoWords(text), ...joinedWords])].join(' ');
}

/**
 * Returns the substrings that a search text must all contain to match `query`. Each matches the
 * start of a term.
 */
export function listSearchSubstrings(query: string): string[] {
  const tireSize = parseTireSize(query);
  if (tireSize) {
    // As separate terms, 100/90-19 would also match 90/100-19.
    return [` ${tireSize.replace(/\D/g, '')}`];
  }
  // Without its "s", a plural also finds the singular.
  return splitIntoWords(query).map(word => ` ${word.length > 3 ? word.replace(/s$/, '') : word}`);
}
