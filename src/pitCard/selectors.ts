import {findCurrentSetup} from '@roostline/core/pitCard/currentSetup';
import type {BikeSetup} from '@roostline/core/records/pitCard';
import {selectBikeRecords} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';

export function selectCurrentSetup(state: RootState, bikeId: string): BikeSetup | undefined {
  return findCurrentSetup(selectBikeRecords(state, 'bikeSetups', bikeId));
}
