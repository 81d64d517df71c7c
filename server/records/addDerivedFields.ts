import {getRideReadingId} from '@roostline/core/garage/rideHours';
import type {Bike, ServicePlan} from '@roostline/core/records/garage';
import type {AnyRecord, RecordKind} from '@roostline/core/records/kinds';
import type {ServerContext} from '../context';
import {findRecords} from './findRecords';
import {loadBikeSummaries} from './loadBikeSummaries';

/** Returns the derived fields of each record, keyed by record id. */
type DeriveFields = (
  context: ServerContext,
  ownerId: string,
  records: AnyRecord[],
) => Promise<Map<string, object>>;

const deriveBikeFields: DeriveFields = async (context, ownerId, bikes) => {
  const summaries = await loadBikeSummaries(context, ownerId, bikes as Bike[], []);
  return new Map(
    summaries.map(({bike, ledger: {currentHours, lifetimeHours}}) => [
      bike.id,
      {currentHours, lifetimeHours},
    ]),
  );
};

const derivePlanFields: DeriveFields = async (context, ownerId, plans) => {
  const bikes = await findRecords(context.database, 'bikes', {
    where: {ownerId, id: [...new Set(plans.map(plan => plan.bikeId))]},
  });
  const summaries = await loadBikeSummaries(context, ownerId, bikes, plans as ServicePlan[]);
  return new Map(
    summaries
      .flatMap(summary => summary.plans)
      .map(({plan, status, lastDone}) => [
        plan.id,
        {status, lastDoneHours: lastDone.hours, lastDoneDate: lastDone.date},
      ]),
  );
};

const deriveRideFields: DeriveFields = async ({database}, ownerId, rides) => {
  const readingIds = new Map(rides.map(ride => [ride.id, getRideReadingId(ride.id)]));
  const readings = await findRecords(database, 'hourReadings', {
    where: {ownerId, id: [...readingIds.values()], voidedAt: null},
  });
  const activeIds = new Set(readings.map(reading => reading.id));
  return new Map(
    [...readingIds].map(([rideId, readingId]) => [rideId, {hoursAdded: activeIds.has(readingId)}]),
  );
};

const DERIVERS: Partial<Record<RecordKind, DeriveFields>> = {
  bikes: deriveBikeFields,
  servicePlans: derivePlanFields,
  rides: deriveRideFields,
};

/**
 * Adds the read-only fields of REST responses. None has the name of a stored field, because the
 * phone stores PUT responses. `GET /changes` omits them, since the phone derives its own.
 */
export async function addDerivedFields(
  context: ServerContext,
  ownerId: string,
  kind: RecordKind,
  records: AnyRecord[],
): Promise<AnyRecord[]> {
  const fieldsById = await DERIVERS[kind]?.(context, ownerId, records);
  return records.map(record => ({...record, ...fieldsById?.get(record.id), ownerId}));
}
