import {deriveId} from '../records/deriveId';
import type {Checklist} from '../records/pitCard';

const DEFAULT_CHECKS = [
  'Fuel filled, cap tight',
  'Oil and coolant levels',
  'Air filter clean and oiled',
  'Tire pressures',
  'Chain slack and lube',
  'Spokes, axles and bolts',
  'Brakes firm, pads not worn',
  'Throttle snaps shut',
  'Water, tools and first aid packed',
  'Someone knows where you ride',
];

/** The list until the rider edits it. Its ids are stable, so ticks survive a restart and the first edit. */
export function createDefaultChecklistItems(checklistId: string): Checklist['items'] {
  return DEFAULT_CHECKS.map(text => ({id: deriveId(checklistId, text), text}));
}
