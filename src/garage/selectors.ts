import {weakMapMemoize} from '@reduxjs/toolkit';
import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import {type BikeSummary, summarizeBike} from '@roostline/core/garage/bikeSummary';
import {type HourLedger, buildHourLedger} from '@roostline/core/garage/hourLedger';
import {listRideJobs} from '@roostline/core/garage/nextRide';
import type {Bike} from '@roostline/core/records/garage';
import type {RecordKind} from '@roostline/core/records/kinds';
import type {Ride} from '@roostline/core/records/rides';
import {selectBikeRecords, selectRecord, selectRecords} from '../store/records/selectors';
import type {RecordsState} from '../store/records/state';

type State = {records: RecordsState};

const GARAGE_KINDS: RecordKind[] = ['bikes', 'hourReadings', 'servicePlans', 'serviceRecords'];

const getLedger = weakMapMemoize(buildHourLedger);
const getSummary = weakMapMemoize(summarizeBike);

/** Memoized, so that a change to one bike does not project the plans of the others again. */
export const getRideJobs = weakMapMemoize(
  (summary: BikeSummary, date: CalendarDate, hours: number) => listRideJobs(summary, {date, hours}),
);

const listBikes = weakMapMemoize((bikes: readonly Bike[], isArchived: boolean) =>
  bikes
    .filter(bike => Boolean(bike.archivedAt) === isArchived)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || (a.id < b.id ? -1 : 1)),
);

const findLastUsedBike = weakMapMemoize((bikes: readonly Bike[], rides: readonly Ride[]) => {
  const bikesById = new Map(bikes.map(bike => [bike.id, bike]));
  let lastUsed = {bike: bikes[0], startedAt: ''};
  for (const {bikeId = '', startedAt} of rides) {
    if (bikesById.has(bikeId) && startedAt > lastUsed.startedAt) {
      lastUsed = {bike: bikesById.get(bikeId), startedAt};
    }
  }
  return lastUsed.bike;
});

/** The bikes that are not archived, in the order they were added. */
export function selectActiveBikes(state: State): readonly Bike[] {
  return listBikes(selectRecords(state, 'bikes'), false);
}

export function selectArchivedBikes(state: State): readonly Bike[] {
  return listBikes(selectRecords(state, 'bikes'), true);
}

/** The active bike with the latest ride, else the first active bike. */
export function selectLastUsedBike(state: State): Bike | undefined {
  return findLastUsedBike(selectActiveBikes(state), selectRecords(state, 'rides'));
}

function selectLedgerOf(state: State, bike: Bike): HourLedger {
  return getLedger(
    bike,
    selectBikeRecords(state, 'hourReadings', bike.id),
    selectBikeRecords(state, 'serviceRecords', bike.id),
  );
}

function selectSummaryOf(state: State, bike: Bike, today: CalendarDate): BikeSummary {
  return getSummary(
    selectLedgerOf(state, bike),
    selectBikeRecords(state, 'servicePlans', bike.id),
    selectBikeRecords(state, 'serviceRecords', bike.id),
    today,
  );
}

export function selectHourLedger(state: State, bikeId: string | undefined): HourLedger | undefined {
  const bike = selectRecord(state, 'bikes', bikeId);
  return bike && selectLedgerOf(state, bike);
}

/** Returns the same object until a record of this bike or the date changes. */
export function selectBikeSummary(
  state: State,
  bikeId: string | undefined,
  today: CalendarDate,
): BikeSummary | undefined {
  const bike = selectRecord(state, 'bikes', bikeId);
  return bike && selectSummaryOf(state, bike, today);
}

/** Returns a new array of memoized elements: compare it with `shallowEqual`. */
export function selectActiveSummaries(state: State, today: CalendarDate): BikeSummary[] {
  return selectActiveBikes(state).map(bike => selectSummaryOf(state, bike, today));
}

const indexUnsyncedRecords = weakMapMemoize(({queue, tables}: RecordsState) => {
  const recordIdsByBike = new Map<unknown, string>();
  for (const {kind, id, error} of Object.values(queue)) {
    const bikeId = kind === 'bikes' ? id : tables[kind].get(id)?.bikeId;
    if (GARAGE_KINDS.includes(kind) && (error || !recordIdsByBike.has(bikeId))) {
      recordIdsByBike.set(bikeId, id);
    }
  }
  return recordIdsByBike;
});

/** Returns the id of a queued garage record of this bike, preferring a refused one. */
export function selectUnsyncedRecordId(state: State, bikeId: string): string | undefined {
  return indexUnsyncedRecords(state.records).get(bikeId);
}
