/** Hours are computed in whole tenths, because 1.1 + 15 - 14.6 exceeds 1.5 in floating point. */
export function toTenths(hours: number): number {
  return Math.round(hours * 10);
}

export function toHours(tenths: number): number {
  return tenths / 10;
}
