import {z} from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTOS_PER_RECORD = 5;

const YEAR_RANGE_MESSAGE = 'Use a date from 1950 to 2199';

function isYearInRange(isoDate: string): boolean {
  return isoDate >= '1950' && isoDate < '2200';
}

export const idField = z.uuid().toLowerCase();
export const instantField = z.iso
  .datetime({offset: true})
  .refine(isYearInRange, YEAR_RANGE_MESSAGE);
export const calendarDateField = z.iso.date().refine(isYearInRange, YEAR_RANGE_MESSAGE);
export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);
export const countField = z.int32().min(0);

export const hoursField = z
  .number()
  .min(0, 'Hours cannot be negative')
  .max(99_999.9, 'Enter fewer than 100,000 hours')
  .multipleOf(0.1, 'Use one decimal at most, such as 12.5');

export const moneyField = z.number().min(0).max(99_999_999, 'That amount is too large');

export const currencyField = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, 'Use a three-letter currency code, such as EUR');

/** `/media/{uuid}`. The phone generates the id, so a record can name a photo before its upload. */
export const photoUrlField = z
  .string()
  .regex(/^\/media\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** PostgreSQL cannot store U+0000 or an unpaired surrogate in text or jsonb. */
export function createTextField(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters at most`)
    .refine(text => !/[\0\uD800-\uDFFF]/u.test(text), 'Remove the hidden control character');
}

/** Fields common to every synced record. */
export const recordSchema = z.object({id: idField, updatedAt: instantField});
