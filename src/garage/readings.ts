import {saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import type {AppThunk} from '../store/rootReducer';

export function voidReading(readingId: string): AppThunk {
  return (dispatch, getState, {clock}) => {
    const reading = selectRecord(getState(), 'hourReadings', readingId);
    if (reading) {
      dispatch(
        saveRecord('hourReadings', {...reading, voidedAt: new Date(clock.now()).toISOString()}),
      );
    }
  };
}
