import {deriveId} from '../records/deriveId';
import type {Ride} from '../records/rides';
import type {HourLedger, LedgerEntry} from './hourLedger';
import {toHours} from './tenths';

const SECONDS_PER_TENTH = 360;

/** The same on every phone, so a ride counts once. */
export function getRideReadingId(rideId: string): string {
  return deriveId(rideId, 'hourReadings');
}

/** Moving time, rounded to 0.1 h. */
export function getRideHours(ride: Pick<Ride, 'movingSec'>): number {
  return toHours(Math.round(ride.movingSec / SECONDS_PER_TENTH));
}

/** Returns the first meter reading taken after `ride` ended, which therefore includes the ride. */
export function findReadingAfterRide(
  ledger: HourLedger,
  ride: Pick<Ride, 'endedAt'>,
): LedgerEntry | undefined {
  const endedAtMs = Date.parse(ride.endedAt);
  const entry = ledger.entries.find(
    ({kind, timeMs, lifetimeTenths}) => kind !== 'ride' && timeMs > endedAtMs && lifetimeTenths > 0,
  );
  // A meter fitted after the ride never counted it.
  return entry?.kind === 'newMeter' ? undefined : entry;
}
