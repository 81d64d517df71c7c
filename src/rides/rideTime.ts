import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import type {Ride} from '@roostline/core/records/rides';

type RideStart = Pick<Ride, 'startedAt' | 'utcOffsetMin'>;

/** `utcOffsetMin` defaults to the phone's offset at `startT`. */
export function createRideStart(startT: number, utcOffsetMin?: number): RideStart {
  const start = new Date(startT);
  // Subtracting from 0 avoids -0 in UTC.
  return {
    startedAt: start.toISOString(),
    utcOffsetMin: utcOffsetMin ?? 0 - start.getTimezoneOffset(),
  };
}

/** Returns a date whose UTC fields are the wall-clock start of the ride. */
function getWallClockStart({startedAt, utcOffsetMin}: RideStart): Date {
  return new Date(Date.parse(startedAt) + utcOffsetMin * 60_000);
}

/** The date where the ride was ridden, whatever the phone's time zone is now. */
export function getRideDate(ride: RideStart): CalendarDate {
  return getWallClockStart(ride).toISOString().slice(0, 10);
}

function getPartOfDay(hour: number): string {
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
  return (
    ride.name ||
    `${getPartOfDay(getWallClockStart(ride).getUTCHours())} ${ride.lapCount > 0 ? 'laps' : 'ride'}`
  );
}
