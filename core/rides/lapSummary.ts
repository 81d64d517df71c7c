import {sumBy} from '../arrays/sumBy';
import type {Lap} from './analysis';

export interface LapSummary {
  bestIndex: number;
  bestSec: number;
  averageSec: number;
  /** Slowest lap minus best lap. */
  spreadSec: number;
}

export function summarizeLaps(laps: readonly Lap[]): LapSummary | undefined {
  if (laps.length === 0) {
    return undefined;
  }
  const durations = laps.map(lap => lap.durationSec);
  const bestSec = Math.min(...durations);
  return {
    bestIndex: durations.indexOf(bestSec),
    bestSec,
    averageSec: sumBy(laps, lap => lap.durationSec) / laps.length,
    spreadSec: Math.max(...durations) - bestSec,
  };
}
