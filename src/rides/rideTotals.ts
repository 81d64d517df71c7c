import {
  type CalendarDate,
  addCalendarDays,
  toCalendarDate,
  toLocalMidnight,
} from '@roostline/core/calendar/calendarDate';
import {SEC_PER_HOUR} from '@roostline/core/calendar/durations';
import type {Ride} from '@roostline/core/records/rides';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {subYears} from 'date-fns/subYears';

const WEEK_COUNT = 12;

export interface DatedRide {
  ride: Ride;
  date: CalendarDate;
}

export interface RideSums {
  rideCount: number;
  distanceM: number;
  movingHours: number;
  ascentM: number;
}

export interface PeriodHours {
  startDate: CalendarDate;
  movingHours: number;
}

export function sumRides(rides: readonly DatedRide[]): RideSums {
  const sums = {rideCount: rides.length, distanceM: 0, movingHours: 0, ascentM: 0};
  for (const {ride} of rides) {
    sums.distanceM += ride.distanceM;
    sums.movingHours += ride.movingSec / SEC_PER_HOUR;
    sums.ascentM += ride.ascentM ?? 0;
  }
  return sums;
}

/**
 * A season is the last 12 months: a calendar year would cut a winter series or a southern summer in
 * two.
 */
export function filterSeason(rides: readonly DatedRide[], today: CalendarDate): DatedRide[] {
  const yearAgo = toCalendarDate(subYears(toLocalMidnight(today), 1));
  return rides.filter(({date}) => date > yearAgo);
}

/** `prefix` is a year, `YYYY`, or a month, `YYYY-MM`. */
export function filterByDatePrefix(rides: readonly DatedRide[], prefix: string): DatedRide[] {
  return rides.filter(({date}) => date.startsWith(prefix));
}

/** The years that have a ride, latest first. */
export function listRideYears(rides: readonly DatedRide[]): string[] {
  return [...new Set(rides.map(({date}) => date.slice(0, 4)))].sort().reverse();
}

/** The last 12 weeks, oldest first. Weeks start on Monday, which keeps a weekend together. */
export function listWeeklyHours(rides: readonly DatedRide[], today: CalendarDate): PeriodHours[] {
  const currentMonday = toCalendarDate(startOfISOWeek(toLocalMidnight(today)));
  return Array.from({length: WEEK_COUNT}, (_, index) => {
    const startDate = addCalendarDays(currentMonday, (index + 1 - WEEK_COUNT) * 7);
    const endDate = addCalendarDays(startDate, 7);
    const weekRides = rides.filter(({date}) => date >= startDate && date < endDate);
    return {startDate, movingHours: sumRides(weekRides).movingHours};
  });
}

export function listMonthlyHours(rides: readonly DatedRide[], year: string): PeriodHours[] {
  return Array.from({length: 12}, (_, index) => {
    const month = `${year}-${String(index + 1).padStart(2, '0')}`;
    return {
      startDate: `${month}-01`,
      movingHours: sumRides(filterByDatePrefix(rides, month)).movingHours,
    };
  });
}
