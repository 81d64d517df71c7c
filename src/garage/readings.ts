import {stampReading} from '@roostline/core/garage/hourLedger';
import type {HourReading} from '@roostline/core/records/garage';
import {v4 as createId} from 'uuid';
import {type RecordEdit, editRecords, saveRecord} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import type {AppThunk} from '../store/rootReducer';
import {selectHourLedger} from './selectors';

/**
 * Saves a reading taken now, together with `relatedEdits`, and returns its id. The caller checks
 * the range.
 */
export function logReading(
  reading: Pick<HourReading, 'bikeId' | 'hours' | 'correction'>,
  relatedEdits: RecordEdit[] = [],
): AppThunk<string> {
  return (dispatch, getState, {clock}) => {
    const ledger = selectHourLedger(getState(), reading.bikeId);
    if (!ledger) {
      throw new Error(`bikeId ${reading.bikeId} does not exist`);
    }
    const id = createId();
    const readAt = stampReading(ledger, clock.now());
    dispatch(
      editRecords([
        {kind: 'hourReadings', save: {...reading, id, readAt, source: 'manual'}},
        ...relatedEdits,
      ]),
    );
    return id;
  };
}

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
