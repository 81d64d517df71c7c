import {stampActivation} from '@roostline/core/pitCard/currentSetup';
import type {RecordDraft} from '@roostline/core/records/kinds';
import {saveRecord} from '../store/records/edits';
import {selectBikeRecords} from '../store/records/selectors';
import type {AppThunk} from '../store/rootReducer';
import {selectCurrentSetup} from './selectors';

/** Saves `setup` as its bike's current one. */
export function activateSetup(setup: RecordDraft<'bikeSetups'>): AppThunk {
  return (dispatch, getState, {clock}) => {
    const setups = selectBikeRecords(getState(), 'bikeSetups', setup.bikeId);
    dispatch(
      saveRecord('bikeSetups', {...setup, activatedAt: stampActivation(setups, clock.now())}),
    );
  };
}

/** `setup` becomes current only if its bike has no current setup. */
export function saveSetup(setup: RecordDraft<'bikeSetups'>): AppThunk {
  return (dispatch, getState) => {
    const hasCurrentSetup = selectCurrentSetup(getState(), setup.bikeId) !== undefined;
    dispatch(hasCurrentSetup ? saveRecord('bikeSetups', setup) : activateSetup(setup));
  };
}
