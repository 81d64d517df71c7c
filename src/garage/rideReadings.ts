import {type HourLedger, getHoursAt, stampReading} from '@roostline/core/garage/hourLedger';
import {
  findReadingAfterRide,
  getRideHours,
  getRideReadingId,
} from '@roostline/core/garage/rideHours';
import {toHours, toTenths} from '@roostline/core/garage/tenths';
import type {HourReading} from '@roostline/core/records/garage';
import type {RecordDraft} from '@roostline/core/records/kinds';
import {selectCurrentSetup} from '../pitCard/selectors';
import {type RecordEdit, editRecords} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import type {AppThunk, RootState} from '../store/rootReducer';
import {selectHourLedger} from './selectors';

type RideDraft = RecordDraft<'rides'>;

/** The reading that holds the ride's hours, unless it was undone. */
export function selectRideReading(state: RootState, rideId: string): HourReading | undefined {
  const reading = selectRecord(state, 'hourReadings', getRideReadingId(rideId));
  return reading?.voidedAt ? undefined : reading;
}

function createReadingEdit(ledger: HourLedger, ride: RideDraft, readAt: string): RecordEdit {
  const id = getRideReadingId(ride.id);
  const addedHours = getRideHours(ride);
  const otherEntries = ledger.entries.filter(entry => entry.id !== id);
  const previousHours = getHoursAt({...ledger, entries: otherEntries}, Date.parse(readAt));
  const hours = toHours(toTenths(previousHours) + toTenths(addedHours));
  return {
    kind: 'hourReadings',
    save: {id, bikeId: ledger.bike.id, rideId: ride.id, source: 'ride', hours, addedHours, readAt},
  };
}

/**
 * Returns the edits that keep a ride's reading consistent with `editedRide` after a trim or a
 * change of bike. Dispatch them in the same `editRecords` call that saves `editedRide`.
 */
export function listRideReadingEdits(state: RootState, editedRide: RideDraft): RecordEdit[] {
  const reading = selectRideReading(state, editedRide.id);
  const ledger = selectHourLedger(state, editedRide.bikeId ?? reading?.bikeId);
  if (!reading || !ledger) {
    return [];
  }
  const {endedAt} = selectRecord(state, 'rides', editedRide.id) ?? editedRide;
  const wasAddedOnConfirmation =
    reading.bikeId === ledger.bike.id && Date.parse(reading.readAt) !== Date.parse(endedAt);
  const readAt = wasAddedOnConfirmation ? reading.readAt : editedRide.endedAt;
  return [createReadingEdit(ledger, editedRide, readAt)];
}

/** Hours that the ride has already added move to the new bike. */
export function setRideBike(rideId: string, bikeId: string): AppThunk {
  return (dispatch, getState) => {
    const ride = selectRecord(getState(), 'rides', rideId);
    const readingBikeId = selectRideReading(getState(), rideId)?.bikeId ?? bikeId;
    if (ride && (ride.bikeId !== bikeId || readingBikeId !== bikeId)) {
      const editedRide = {
        ...ride,
        bikeId,
        setupId: selectCurrentSetup(getState(), bikeId)?.id,
      };
      dispatch(
        editRecords([
          {kind: 'rides', save: editedRide},
          ...listRideReadingEdits(getState(), editedRide),
        ]),
      );
    }
  };
}

/**
 * Does nothing if the ride's hours are already added. If the meter was read after the ride, the
 * reading is dated now.
 */
export function addRideHours(rideId: string, bikeId: string): AppThunk {
  return (dispatch, getState, {clock}) => {
    const ride = selectRecord(getState(), 'rides', rideId);
    const ledger = selectHourLedger(getState(), bikeId);
    if (!ride || !ledger || selectRideReading(getState(), rideId)) {
      return;
    }
    dispatch(setRideBike(rideId, bikeId));
    const readAt = findReadingAfterRide(ledger, ride)
      ? stampReading(ledger, clock.now())
      : ride.endedAt;
    dispatch(editRecords([createReadingEdit(ledger, ride, readAt)]));
  };
}
