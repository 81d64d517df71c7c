import {z} from 'zod';

export const TIRE_SIZE_MESSAGE = 'Enter a size such as 110/100-18 or 4.00-18';

const MAX_TEXT_LENGTH = 60;
/** A hyphen, an x or a space, with an optional construction letter (R is radial). */
const RIM = String.raw`(?: ?[-x/] ?[rb]? ?| ?[rb] ?| )(\d{2})(?!\d)"?`;
/** Load index, speed symbol and type markings, none of which affects the size. */
const MARKINGS = String.raw`(?:[ ,(/]*(?:\d{2} ?[a-z]|m/?c|tt|tl|nhs|m\+s|mst|dot|fim|\d ?pr)\)?)*`;
const METRIC_SIZE = new RegExp(String.raw`^(\d{2,3})(?: ?[-x/] ?| )(\d{2,3})${RIM}${MARKINGS}$`);
const INCH_SIZE = new RegExp(String.raw`^(\d[.,]\d{1,2})${RIM}${MARKINGS}$`);

function isInRange(value: number, minimum: number, maximum: number): boolean {
  return value >= minimum && value <= maximum;
}

function isRimDiameter(inches: number): boolean {
  return isInRange(inches, 10, 23);
}

function parseMetricSize(text: string): string | undefined {
  const [, width = 0, aspect = 0, rim = 0] = METRIC_SIZE.exec(text)?.map(Number) ?? [];
  const isPlausible = isInRange(width, 50, 200) && isInRange(aspect, 50, 110) && isRimDiameter(rim);
  return isPlausible ? `${width}/${aspect}-${rim}` : undefined;
}

function parseInchSize(text: string): string | undefined {
  const [, width = 0, rim = 0] =
    INCH_SIZE.exec(text)?.map(group => Number(group.replace(',', '.'))) ?? [];
  return isInRange(width, 2, 6) && isRimDiameter(rim) ? `${width.toFixed(2)}-${rim}` : undefined;
}

/**
 * Returns the canonical spelling (`110/100-18` or `4.00-18`), or undefined if `input` is not a tire
 * size.
 */
export function parseTireSize(input: string): string | undefined {
  if (input.length > MAX_TEXT_LENGTH) {
    return undefined;
  }
  const text = input
    .toLowerCase()
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[×*]/g, 'x')
    .replace(/[”″]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
  return parseMetricSize(text) ?? parseInchSize(text);
}

/** Transforms a typed size to its canonical spelling. */
export const tireSizeSchema = z.string().transform((text, context) => {
  const size = parseTireSize(text);
  if (size === undefined) {
    context.addIssue({code: 'custom', message: TIRE_SIZE_MESSAGE});
    return z.NEVER;
  }
  return size;
});
