import {getBikeDate} from '@roostline/core/garage/bikeCalendar';
import {type BikeSummary, summarizeBike} from '@roostline/core/garage/bikeSummary';
import {buildHourLedger} from '@roostline/core/garage/hourLedger';
import type {Bike, ServicePlan} from '@roostline/core/records/garage';
import type {ServerContext} from '../context';
import {findRecords} from './findRecords';

/** Evaluates `bikes` and those of `plans` that belong to them, with the same rules as the phone. */
export async function loadBikeSummaries(
  {database, clock}: ServerContext,
  ownerId: string,
  bikes: Bike[],
  plans: ServicePlan[],
): Promise<BikeSummary[]> {
  const where = {ownerId, bikeId: bikes.map(bike => bike.id)};
  const [readings, services] = await Promise.all([
    findRecords(database, 'hourReadings', {where}),
    findRecords(database, 'serviceRecords', {where}),
  ]);
  return bikes.map(bike => {
    const belongsToBike = (record: {bikeId: string}): boolean => record.bikeId === bike.id;
    const bikeServices = services.filter(belongsToBike);
    const ledger = buildHourLedger(bike, readings.filter(belongsToBike), bikeServices);
    return summarizeBike(
      ledger,
      plans.filter(belongsToBike),
      bikeServices,
      getBikeDate(bike, clock.now()),
    );
  });
}
