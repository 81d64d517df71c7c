import type {ServiceRecord} from '../../records/garage';
import {filterByWords, normalizeWords} from '../../text/words';
import type {BikeSummary} from '../bikeSummary';

/**
 * Returns the names of the jobs that a service covered. A plan deleted since keeps the name it had
 * then.
 */
export function listServiceTasks(service: ServiceRecord, {plans}: BikeSummary): string[] {
  return service.planIds.flatMap(
    planId =>
      plans.find(({plan}) => plan.id === planId)?.plan.task ?? service.taskNames?.[planId] ?? [],
  );
}

export function getServiceTitle(service: ServiceRecord, summary: BikeSummary): string {
  return listServiceTasks(service, summary).join(', ') || 'Other work';
}

/** `Gear oil, 2 × Fork seal`. */
export function describeParts({parts}: ServiceRecord): string {
  return parts.map(({name, qty}) => (qty === 1 ? name : `${qty} × ${name}`)).join(', ');
}

// Normalising costs more than matching, so it is not repeated for each keystroke.
const searchTextsBySummary = new WeakMap<BikeSummary, string[]>();

function listSearchTexts(summary: BikeSummary): string[] {
  const texts =
    searchTextsBySummary.get(summary) ??
    summary.services.map(service =>
      normalizeWords(
        [...listServiceTasks(service, summary), describeParts(service), service.notes].join(' '),
      ),
    );
  searchTextsBySummary.set(summary, texts);
  return texts;
}

/** Returns the services whose jobs, parts or notes contain every word of `query`, newest first. */
export function searchServices(summary: BikeSummary, query: string): readonly ServiceRecord[] {
  return filterByWords(summary.services, query, (_, index) => listSearchTexts(summary)[index]!);
}
