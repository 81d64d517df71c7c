import type {Category} from '@roostline/core/catalogue/categories';
import type {Terrain, TirePosition, TireUse} from '@roostline/core/tires/tireModel';

export const CATEGORY_LABELS: Record<Category, string> = {
  tires: 'Tires',
  oils: 'Oils & fluids',
  filters: 'Filters',
  engine: 'Engine',
  drive: 'Drive',
  brakes: 'Brakes',
  suspension: 'Suspension',
  wheels: 'Wheels',
  controls: 'Controls',
  exhaust: 'Exhaust',
  bodywork: 'Bodywork',
  workshop: 'Workshop',
};

export const POSITION_LABELS: Record<TirePosition, string> = {front: 'Front', rear: 'Rear'};

export const TERRAIN_LABELS: Record<Terrain, string> = {
  hard: 'Hard',
  intermediate: 'Intermediate',
  soft: 'Soft',
  sand: 'Sand',
  mud: 'Mud',
};

export const USE_LABELS: Record<TireUse, string> = {motocross: 'Motocross', enduro: 'Enduro'};
