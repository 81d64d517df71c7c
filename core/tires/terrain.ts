import type {Units} from '../records/settings';
import {displayUnits} from '../units/conversions';
import type {Terrain} from './tireModel';

/** For use in a sentence. */
export const TERRAIN_PHRASES: Record<Terrain, string> = {
  hard: 'hard terrain',
  intermediate: 'intermediate terrain',
  soft: 'soft terrain',
  sand: 'sand',
  mud: 'mud',
};

/** For a full-size bike with tubes. */
const STARTING_PRESSURES_PSI: Record<Terrain, number> = {
  hard: 13,
  intermediate: 12,
  soft: 11,
  sand: 10,
  mud: 10,
};

/** Returns a pressure that is a round number on a gauge in `units`. */
export function getStartingPressureBar(terrain: Terrain, units: Units): number {
  const pressureBar = STARTING_PRESSURES_PSI[terrain] * displayUnits.pressureBar.imperial.size;
  return units === 'metric' ? Math.round(pressureBar * 20) / 20 : pressureBar;
}
