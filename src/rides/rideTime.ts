import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import {
  getDateAtOffset,
  getLocalUtcOffsetMin,
  toWallClock,
} from '@roostline/core/calendar/utcOffset';
import type {Ride} from '@roostline/core/records/rides';

type RideStart = Pick<Ride, 'startedAt' | 'utcOffsetMin'>;

/** `utcOffsetMin` defaults to the phone's offset at `startT`. */
export function createRideStart(startT: number, utcOffsetMin?: number): RideStart {
  return {
    startedAt: new Date(startT).toISOString(),
    utcOffsetMin: utcOffsetMin ?? getLocalUtcOffsetMin(startT),
  };
}

/** The date where the ride was ridden, whatever the phone's time zone is now. */
export function getRideDate(ride: RideStart): CalendarDate {
  return getDateAtOffset(Date.parse(ride.startedAt), ride.utcOffsetMin);
}

function getPartOfDay(ride: RideStart): string {
  const hour = toWallClock(Date.parse(ride.startedAt), ride.utcOffsetMin).getUTCHours();
  if (hour < 4 || hour >= 22) {
    return 'Night';
  }
  if (hour < 12) {
    return 'Morning';
  }
  return hour < 17 ? 'Afternoon' : 'Evening';
}

/** The ride's name, or else one such as `Morning ride` or `Afternoon laps`. */
export function getRideTitle(ride: RideStart & Pick<Ride, 'name' | 'lapCount'>): string {
  return ride.name || `${getPartOfDay(ride)} ${ride.lapCount > 0 ? 'laps' : 'ride'}`;
}
