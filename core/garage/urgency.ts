import {type PlanProgress, STATUS_SEVERITY} from './planStatus';
import type {Usage} from './usage';

/** Two hours a week. Used only to compare hours with days on a bike that has too little history. */
const ASSUMED_TENTHS_PER_DAY = 20 / 7;

function estimateDaysLeft(progress: PlanProgress, usage: Usage): number {
  const {tenthsLeft = Infinity, daysLeft = Infinity} = progress;
  return Math.min(daysLeft, tenthsLeft / (usage.tenthsPerDay ?? ASSUMED_TENTHS_PER_DAY));
}

/** Sorts by status, then by which plan falls due first at the bike's recent rate of use. */
export function sortByUrgency(plans: readonly PlanProgress[], usage: Usage): PlanProgress[] {
  return [...plans].sort(
    (a, b) =>
      STATUS_SEVERITY[b.status] - STATUS_SEVERITY[a.status] ||
      estimateDaysLeft(a, usage) - estimateDaysLeft(b, usage) ||
      (a.plan.task + a.plan.id < b.plan.task + b.plan.id ? -1 : 1),
  );
}
