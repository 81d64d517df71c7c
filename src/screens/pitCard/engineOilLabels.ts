import type {Bike} from '@roostline/core/records/garage';

export const ENGINE_OIL_LABELS: Record<Bike['stroke'], string> = {
  '2T': 'Two-stroke oil',
  '4T': 'Engine oil',
};
