import Papa from 'papaparse';
import type {BikeSummary} from '../bikeSummary';
import {toLifetimeTenths} from '../hourLedger';
import {toHours} from '../tenths';
import {describeParts, listServiceTasks} from './serviceHistory';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** The library's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/**
 * Oldest service first. A cell that a spreadsheet would run as a formula gets a leading apostrophe.
 */
export function renderServiceBookCsv(
  summary: BikeSummary,
  {includesCosts}: {includesCosts: boolean},
): string {
  const header = [
    'Date',
    'Meter hours',
    'Lifetime hours',
    'Jobs',
    'Parts',
    'Notes',
    ...(includesCosts ? ['Cost', 'Currency'] : []),
  ];
  const rows = [...summary.services]
    .reverse()
    .map(service => [
      service.date,
      service.hours.toFixed(1),
      toHours(toLifetimeTenths(summary.ledger, service)).toFixed(1),
      listServiceTasks(service, summary).join(', '),
      describeParts(service),
      service.notes,
      ...(includesCosts ? [service.cost, service.cost === undefined ? '' : service.currency] : []),
    ]);
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([header, ...rows], {escapeFormulae: FORMULA_PREFIX, quotes: true})
  );
}
