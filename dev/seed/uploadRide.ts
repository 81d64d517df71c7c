import type {TrackPoint} from '@roostline/core/geo/point';
import type {Ride, RideEvent, RideEventLabel} from '@roostline/core/records/rides';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {runSteps} from '@roostline/core/steps/steps';
import {listRideEvents} from '../../src/rides/rideEvents';
import {numberEvents} from '../../src/rides/rideFocus';
import {type RideDetails, buildRideRecord} from '../../src/rides/rideRecord';
import type {ApiRider} from '../server/signInRider';

export interface EventAnnotation {
  label?: RideEventLabel;
  note?: string;
}

/**
 * Analyses `points` as the app does and stores the ride through the API. `annotations` apply to
 * each kind's events in order.
 */
export async function uploadRide(
  rider: ApiRider,
  details: RideDetails,
  points: readonly TrackPoint[],
  annotations: {[Kind in RideEvent['kind']]?: readonly EventAnnotation[]} = {},
): Promise<Ride> {
  const analysis = runSteps(analyseRide(points));
  const draft = buildRideRecord(details, {points, analysis});
  if (!draft) {
    throw new Error(`uploadRide: none of ${points.length} points is usable`);
  }
  const ride = await rider.putRecord('rides', draft);
  for (const event of numberEvents(listRideEvents(ride.id, analysis, []))) {
    const {label, note} = annotations[event.kind]?.[event.number - 1] ?? {};
    await rider.putRecord('rideEvents', {...event, label, note});
  }
  await rider.uploadPoints(ride.id, points);
  return ride;
}
