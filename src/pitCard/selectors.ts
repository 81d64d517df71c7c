import {weakMapMemoize} from '@reduxjs/toolkit';
import {findCurrentSetup} from '@roostline/core/pitCard/currentSetup';
import {type BikeSetup, type BikeSpec, getBikeSpecId} from '@roostline/core/records/pitCard';
import {selectBikeRecords, selectRecord} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';

const sortSetups = weakMapMemoize((setups: readonly BikeSetup[]) =>
  [...setups].sort((a, b) => a.name.localeCompare(b.name)),
);

/** Sorted by name. */
export function selectSetups(state: RootState, bikeId: string): readonly BikeSetup[] {
  return sortSetups(selectBikeRecords(state, 'bikeSetups', bikeId));
}

export function selectCurrentSetup(state: RootState, bikeId: string): BikeSetup | undefined {
  return findCurrentSetup(selectBikeRecords(state, 'bikeSetups', bikeId));
}

export function selectBikeSpec(state: RootState, bikeId: string): BikeSpec | undefined {
  return selectRecord(state, 'bikeSpecs', getBikeSpecId(bikeId));
}

export function selectSetupRideCount(state: RootState, {id, bikeId}: BikeSetup): number {
  return selectBikeRecords(state, 'rides', bikeId).filter(ride => ride.setupId === id).length;
}
