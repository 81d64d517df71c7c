import {
  findPhoneNumbersInText,
  isSupportedCountry,
  parseIncompletePhoneNumber,
} from 'libphonenumber-js/min';

/** Shorter runs of digits are house numbers and postcodes, which some countries' rules accept. */
const MIN_DIGIT_COUNT = 7;
const DIGIT_RUN = /\+?\(?\d[\d ()./-]*\d/g;
const DATE = /^(\d{1,2}([./-])\d{1,2}\2\d{4}|\d{4}-\d\d-\d\d)$/;
const SHORT_CODE = /^\d{3,6}$/;

/**
 * Returns the first phone number in free `text`, ready to dial. `country` only helps to locate it.
 * It comes from the phone's region setting, which can differ from the rider's home, so a national
 * number is dialled as typed and never given that country's calling code.
 */
export function findPhoneNumber(text: string, country: string): string | undefined {
  if (SHORT_CODE.test(text.trim())) {
    return text.trim();
  }
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  const validNumbers = findPhoneNumbersInText(text, {defaultCountry}).map(match => {
    const typedNumber = parseIncompletePhoneNumber(text.slice(match.startsAt, match.endsAt));
    return typedNumber.startsWith('+') ? match.number.number : typedNumber;
  });
  // The library rejects a national number from any country but `country`.
  const foreignNumbers = (text.match(DIGIT_RUN) ?? [])
    .filter(run => !DATE.test(run))
    .map(run => parseIncompletePhoneNumber(run));
  return [...validNumbers, ...foreignNumbers].find(number => number.length >= MIN_DIGIT_COUNT);
}
