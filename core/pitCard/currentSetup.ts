import type {BikeSetup} from '../records/pitCard';
import {stampEdit} from '../records/stampEdit';

function getActivationTime(setup: BikeSetup): number {
  return Date.parse(setup.activatedAt ?? '');
}

/**
 * Returns the setup activated last among one bike's `setups`. The id breaks a tie, so all phones
 * agree.
 */
export function findCurrentSetup(setups: readonly BikeSetup[]): BikeSetup | undefined {
  return setups
    .filter(setup => setup.activatedAt !== undefined)
    .sort((a, b) => getActivationTime(b) - getActivationTime(a) || (a.id < b.id ? -1 : 1))[0];
}

/** Returns an `activatedAt` later than that of all `setups`, even if the clock is behind. */
export function stampActivation(setups: readonly BikeSetup[], nowMs: number): string {
  return stampEdit(nowMs, findCurrentSetup(setups)?.activatedAt);
}
