import type {ServiceRecord} from '../../records/garage';
import {toMajorUnits, toMinorUnits} from '../../units/money';
import {getBikeDate, getEndOfBikeDate} from '../bikeCalendar';
import type {BikeSummary} from '../bikeSummary';
import {toHours} from '../tenths';
import {countTenthsBetween, listUsageIntervals} from '../usage';

export interface CostTotal {
  currency: string;
  amount: number;
  /** Undefined if no hours were ridden. */
  amountPerHour?: number;
}

export interface ServiceTotals {
  serviceCount: number;
  riddenHours: number;
  /** One total for each currency; currencies are never converted. */
  costs: CostTotal[];
}

export interface YearTotals extends ServiceTotals {
  year: number;
}

function sumServices(services: readonly ServiceRecord[], riddenTenths: number): ServiceTotals {
  const riddenHours = toHours(Math.round(riddenTenths));
  const minorUnitsByCurrency = new Map<string, number>();
  for (const {cost, currency} of services) {
    if (cost) {
      minorUnitsByCurrency.set(
        currency,
        (minorUnitsByCurrency.get(currency) ?? 0) + toMinorUnits(cost, currency),
      );
    }
  }
  const costs = [...minorUnitsByCurrency].map(([currency, minorUnits]) => {
    const amount = toMajorUnits(minorUnits, currency);
    return {currency, amount, amountPerHour: riddenHours > 0 ? amount / riddenHours : undefined};
  });
  return {serviceCount: services.length, riddenHours, costs};
}

export function sumAllYears({ledger, services}: BikeSummary): ServiceTotals {
  return sumServices(services, countTenthsBetween(listUsageIntervals(ledger), -Infinity, Infinity));
}

/** Lists the calendar years with any riding or service, newest first. */
export function listYearTotals({bike, ledger, services}: BikeSummary): YearTotals[] {
  const intervals = listUsageIntervals(ledger);
  const boundaryTimes = [
    intervals.at(-1)?.startMs ?? ledger.latestEntry.timeMs,
    ledger.latestEntry.timeMs,
  ];
  const boundaryYears = [
    ...boundaryTimes.map(timeMs => getBikeDate(bike, timeMs)),
    ...[services[0], services.at(-1)].flatMap(service => service?.date ?? []),
  ].map(date => Number(date.slice(0, 4)));

  const yearTotals: YearTotals[] = [];
  for (let year = Math.max(...boundaryYears); year >= Math.min(...boundaryYears); year -= 1) {
    const riddenTenths = countTenthsBetween(
      intervals,
      getEndOfBikeDate(bike, `${year - 1}-12-31`),
      getEndOfBikeDate(bike, `${year}-12-31`),
    );
    const yearServices = services.filter(service => service.date.startsWith(String(year)));
    yearTotals.push({year, ...sumServices(yearServices, riddenTenths)});
  }
  return yearTotals.filter(totals => totals.serviceCount > 0 || totals.riddenHours > 0);
}
