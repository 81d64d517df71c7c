import type {RideEvent} from '@roostline/core/records/rides';
import {saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import type {AppThunk} from '../store/rootReducer';
import type {RideEventDraft} from './rideEvents';

/** Keeps the figures of the stored record, because those of `event` follow the ride's trim. */
export function annotateEvent(
  event: RideEventDraft,
  {label, note}: Pick<RideEvent, 'label' | 'note'>,
): AppThunk {
  return (dispatch, getState) => {
    const record = selectRecord(getState(), 'rideEvents', event.id) ?? event;
    dispatch(saveRecord('rideEvents', {...record, label, note}));
  };
}
