import type {CalendarDate} from '../calendar/calendarDate';
import type {Bike, ServicePlan, ServiceRecord} from '../records/garage';
import type {HourLedger} from './hourLedger';
import {
  type MaintenanceStatus,
  type PlanProgress,
  evaluatePlan,
  findLastDone,
  sortServicesNewestFirst,
} from './planStatus';
import {sortByUrgency} from './urgency';
import {type Usage, measureUsage} from './usage';

export interface BikeSummary {
  bike: Bike;
  today: CalendarDate;
  ledger: HourLedger;
  usage: Usage;
  /** The worst status among the plans. */
  status: MaintenanceStatus;
  /** Most urgent first. */
  plans: PlanProgress[];
  /** Newest first. */
  services: ServiceRecord[];
}

export function summarizeBike(
  ledger: HourLedger,
  servicePlans: readonly ServicePlan[],
  serviceRecords: readonly ServiceRecord[],
  today: CalendarDate,
): BikeSummary {
  const usage = measureUsage(ledger, today);
  const services = sortServicesNewestFirst(ledger, serviceRecords);
  const plans = sortByUrgency(
    servicePlans.map(plan => {
      const lastDone = findLastDone(ledger, plan, services);
      return evaluatePlan({plan, lastDone}, ledger.latestEntry.lifetimeTenths, today);
    }),
    usage,
  );
  return {
    bike: ledger.bike,
    today,
    ledger,
    usage,
    status: plans[0]?.status ?? 'ok',
    plans,
    services,
  };
}

/**
 * Returns the plans as they will stand on `date` after `addedTenths` more riding, most urgent
 * first.
 */
export function projectPlans(
  {plans, ledger, usage}: BikeSummary,
  addedTenths: number,
  date: CalendarDate,
): PlanProgress[] {
  const lifetimeTenths = ledger.latestEntry.lifetimeTenths + addedTenths;
  return sortByUrgency(
    plans.map(progress => evaluatePlan(progress, lifetimeTenths, date)),
    usage,
  );
}
