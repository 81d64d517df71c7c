import type {AccountContext} from '../account/accountContext';
import {listRideReadingEdits} from '../garage/rideReadings';
import {type RecordEdit, editRecords} from '../store/records/edits';
import {selectRecord} from '../store/records/selectors';
import {cacheRideTrack} from './loadRideTrack';
import {listRideEvents} from './rideEvents';
import {type RideDetails, type RideTrack, buildRideRecord} from './rideRecord';

/**
 * Saves a ride and its events in one action; the track file must exist already. Saving the same id
 * again updates its figures and hour reading, and keeps the name, notes and events. Returns false,
 * saving nothing, if the track has no usable fix.
 */
export function saveRide(account: AccountContext, details: RideDetails, track: RideTrack): boolean {
  const state = account.store.getState();
  const routeName = selectRecord(state, 'routes', details.routeId)?.name;
  const existingRide = selectRecord(state, 'rides', details.id);
  const ride = buildRideRecord({name: routeName, ...existingRide, ...details}, track);
  if (!ride) {
    return false;
  }
  const events = existingRide ? [] : listRideEvents(ride.id, track.analysis, []);
  const eventEdits = events.map((event): RecordEdit => ({kind: 'rideEvents', save: event}));
  cacheRideTrack(account, ride, track);
  account.store.dispatch(
    editRecords([{kind: 'rides', save: ride}, ...eventEdits, ...listRideReadingEdits(state, ride)]),
  );
  return true;
}
