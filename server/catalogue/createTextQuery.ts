import {listQueryPrefixes} from '@roostline/core/catalogue/searchTerms';
import {parseTireSize} from '@roostline/core/tires/tireSize';

function createPhraseQuery(phrase: string): string {
  const tireSize = parseTireSize(phrase);
  if (tireSize) {
    // As separate terms, 100/90-19 would also match 90/100-19.
    return tireSize.replace(/\D/g, '');
  }
  return listQueryPrefixes(phrase)
    .map(prefix => `${prefix}:*`)
    .join(' & ');
}

/**
 * Returns a PostgreSQL tsquery that matches any one of `phrases`, or undefined if none has a word.
 * Terms contain only letters and digits, so the input cannot add operators.
 */
export function createTextQuery(phrases: string[]): string | undefined {
  return phrases.map(createPhraseQuery).filter(Boolean).join(' | ') || undefined;
}
