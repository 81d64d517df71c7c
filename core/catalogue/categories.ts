export const CATEGORIES = [
  'tires',
  'oils',
  'filters',
  'engine',
  'drive',
  'brakes',
  'suspension',
  'wheels',
  'controls',
  'exhaust',
  'bodywork',
  'workshop',
] as const;

export type Category = (typeof CATEGORIES)[number];
