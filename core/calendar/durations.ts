export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const SEC_PER_HOUR = 3600;
export const SEC_PER_DAY = 24 * SEC_PER_HOUR;
