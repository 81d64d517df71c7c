import {weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy} from '@roostline/core/arrays/groupBy';
import {getModelName} from '@roostline/core/garage/bikeName';
import type {Bike} from '@roostline/core/records/garage';
import type {Ride, RideEvent} from '@roostline/core/records/rides';
import {filterByWords, normalizeWords} from '@roostline/core/text/words';
import {formatDate} from '@roostline/core/units/formatTime';
import {
  selectBikeRecords,
  selectRecord,
  selectRecords,
  selectRideEvents,
} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';
import {EVENT_LABEL_NAMES} from './eventLabels';
import {isWithinTrim} from './rideEvents';
import {getRideDate, getRideTitle} from './rideTime';
import type {DatedRide} from './rideTotals';

export interface RideFilter {
  query: string;
  bikeId?: string;
}

export interface MonthSection {
  /** `YYYY-MM`. */
  key: string;
  data: DatedRide[];
}

const toDatedRide = weakMapMemoize((ride: Ride) => ({
  ride,
  date: getRideDate(ride),
  startT: Date.parse(ride.startedAt),
}));

const sortRides = weakMapMemoize((rides: readonly Ride[]) =>
  rides.map(ride => toDatedRide(ride)).sort((a, b) => b.startT - a.startT),
);

const formatMonth = weakMapMemoize((month: string) => formatDate(`${month}-01`, 'monthYear'));

const getSearchText = weakMapMemoize(
  ({ride, date}: DatedRide, bike: Bike | undefined, events: readonly RideEvent[]) =>
    normalizeWords(
      [
        getRideTitle(ride),
        ride.notes,
        formatMonth(date.slice(0, 7)),
        bike && getModelName(bike),
        bike?.nickname,
        ...events
          .filter(event => isWithinTrim(event, ride))
          .flatMap(({label, note}) => [label && EVENT_LABEL_NAMES[label], note]),
      ].join(' '),
    ),
);

/**
 * Newest first. A ride must contain every word of `query` in its name, notes, month, bike or
 * labels.
 */
export function selectFilteredRides(
  state: RootState,
  {query, bikeId}: RideFilter,
): readonly DatedRide[] {
  const rides = sortRides(selectRecords(state, 'rides'));
  const bikeRides = bikeId ? rides.filter(({ride}) => ride.bikeId === bikeId) : rides;
  return filterByWords(bikeRides, query, datedRide =>
    getSearchText(
      datedRide,
      selectRecord(state, 'bikes', datedRide.ride.bikeId),
      selectRideEvents(state, datedRide.ride.id),
    ),
  );
}

/** Keeps the order of `rides`. */
export function groupRidesByMonth(rides: readonly DatedRide[]): MonthSection[] {
  const ridesByMonth = groupBy(rides, ({date}) => date.slice(0, 7));
  return [...ridesByMonth].map(([key, data]) => ({key, data}));
}

/** The bikes whose filter would narrow the list, most ridden first. */
export function selectFilterBikes(state: RootState): Bike[] {
  const rideCount = selectRecords(state, 'rides').length;
  const countRides = (bike: Bike): number => selectBikeRecords(state, 'rides', bike.id).length;
  return selectRecords(state, 'bikes')
    .filter(bike => countRides(bike) > 0 && countRides(bike) < rideCount)
    .sort((a, b) => countRides(b) - countRides(a) || a.createdAt.localeCompare(b.createdAt));
}
