import type {ServiceRecord} from '../../records/garage';
import type {BikeSummary} from '../bikeSummary';

/** Returns the names of the jobs that a service covered. A plan deleted since keeps the name it had then. */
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

/** Returns the services whose jobs, parts or notes contain every word of `query`, newest first. */
export function searchServices(summary: BikeSummary, query: string): ServiceRecord[] {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  if (words.length === 0) {
    return summary.services;
  }
  return summary.services.filter(service => {
    const text = [...listServiceTasks(service, summary), describeParts(service), service.notes]
      .join(' ')
      .toLowerCase();
    return words.every(word => text.includes(word));
  });
}
