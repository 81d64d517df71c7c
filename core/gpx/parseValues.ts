import {MS_PER_MINUTE} from '../calendar/durations';

const MAX_NAME_LENGTH = 80;
const MAX_MAGNITUDE = 1e9;
const CANONICAL_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/;
const TIME =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d?):(\d\d)(?::(\d\d)(?:[.,](\d+))?)? ?(?:Z|UTC|GMT)?([+-][\d:]+)?Z?$/i;
const UTC_OFFSET = /^([+-])(\d\d)(?::?(\d\d))?$/;
const MIN_UTC_OFFSET_MIN = -720;
const MAX_UTC_OFFSET_MIN = 840;

/** Accepts the decimal comma that programs write under some locales. */
export function parseNumber(text: string | null | undefined): number | undefined {
  if (!text) {
    return undefined;
  }
  const value = Number(text) || (text.trim() === '' ? NaN : Number(text.replace(',', '.')));
  return Math.abs(value) <= MAX_MAGNITUDE ? value : undefined;
}

/** The offset that `time` states, or undefined for none or `Z`. */
export function parseUtcOffsetMin(time: string): number | undefined {
  const [, sign, hours, minutes = '0'] = UTC_OFFSET.exec(TIME.exec(time)?.[6] ?? '') ?? [];
  const offsetMin = (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
  return offsetMin >= MIN_UTC_OFFSET_MIN && offsetMin <= MAX_UTC_OFFSET_MIN ? offsetMin : undefined;
}

/** Returns epoch milliseconds, or NaN. A time with no zone is UTC, as GPX defines. */
export function parseTime(time: string): number {
  if (CANONICAL_TIME.test(time)) {
    return Date.parse(time);
  }
  const [, date, hours, minutes, seconds = '00', fraction = ''] = TIME.exec(time) ?? [];
  if (!hours) {
    return NaN;
  }
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const localT = Date.parse(
    `${date}T${hours.padStart(2, '0')}:${minutes}:${seconds}.${milliseconds}Z`,
  );
  return localT - (parseUtcOffsetMin(time) ?? 0) * MS_PER_MINUTE;
}

/** Returns one line that a Ride or Route record and an XML document can both hold. */
export function normalizeName(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_NAME_LENGTH)
    .replace(/[^ -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .trim();
}
