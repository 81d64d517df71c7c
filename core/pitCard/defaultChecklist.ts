import {deriveId} from '../records/deriveId';
import type {Checklist} from '../records/pitCard';

const DEFAULT_CHECKS = [
  'Fuel filled, cap tight',
  'Oil and coolant levels',
  'Air filter oiled',
  'Tire pressures',
  'Chain slack and lube',
  'Spokes and bolts',
  'Brakes and pads',
  'Throttle snaps shut',
  'Water, tools, first aid',
  'Ride plan shared',
];

/**
 * The list until the rider edits it. Its ids are stable, so ticks survive a restart and the first
 * edit.
 */
export function createDefaultChecklistItems(checklistId: string): Checklist['items'] {
  return DEFAULT_CHECKS.map(text => ({id: deriveId(checklistId, text), text}));
}
