import {splitIntoWords} from '../text/words';

/**
 * Returns the same key for every spelling of a bike. Letters and digits are compared separately,
 * so "YZ 250F", "yz250f" and "YZF 250" are one model, as are "300 EXC" and "EXC 300".
 */
export function createBikeKey(make: string, model: string): string {
  const makeKey = splitIntoWords(make).join('');
  const modelText = splitIntoWords(model).join('');
  const modelKey = modelText.startsWith(makeKey) ? modelText.slice(makeKey.length) : modelText;
  return `${makeKey}:${modelKey.replace(/\d/g, '')}:${modelKey.replace(/\D/g, '')}`;
}
