import {type ICountry, countries, getCountryDataList} from 'countries-list';
import {z} from 'zod';
import {splitIntoWords} from '../text/words';

const COUNTRIES: Record<string, ICountry | undefined> = countries;
/** Common in addresses, but not ISO 3166-1 countries. */
const EXTRA_NAMES: Record<string, string[]> = {
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland'],
};

function normalizeName(name: string): string {
  return splitIntoWords(name).join('');
}

function findCountryCode(text: string): string | undefined {
  const typedName = normalizeName(text);
  return getCountryDataList().find(({iso2, iso3, name, native, alias = []}) =>
    [iso2, iso3, name, native, ...alias, ...(EXTRA_NAMES[iso2] ?? [])]
      .map(normalizeName)
      .includes(typedName),
  )?.iso2;
}

export function getCountryName(code: string): string {
  return COUNTRIES[code]?.name ?? code;
}

/**
 * Transforms an English or native name, an abbreviation or a code to the ISO 3166-1 alpha-2 code.
 */
export const countryTextSchema = z
  .string()
  .transform(findCountryCode)
  .pipe(z.string('Enter a country, such as Germany or USA'));
