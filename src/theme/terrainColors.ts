import type {Terrain} from '@roostline/core/tires/tireModel';

/** The ground under a drawn tire. */
export const terrainColors: Record<Terrain, string> = {
  hard: '#8FA3BF',
  intermediate: '#C9824A',
  soft: '#9A6238',
  sand: '#EBC878',
  mud: '#6E5138',
};
