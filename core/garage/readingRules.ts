import {acceptDecimalText} from '../input/textSchemas';
import {hoursField} from '../records/fields';
import type {Formatter} from '../units/createFormatter';
import {type BikeSummary, projectPlans} from './bikeSummary';
import type {MaintenanceStatus} from './planStatus';
import {STATUS_LABELS, joinNames} from './planText';
import {toHours, toTenths} from './tenths';

const MAX_HOURS_PER_READING = 100;

export const hoursTextSchema = acceptDecimalText(hoursField);

/**
 * Returns why `hours` cannot follow `currentHours` without a meter correction. Applies at entry,
 * never at sync.
 */
export function findRangeError(
  currentHours: number,
  hours: number,
  formatter: Formatter,
): string | undefined {
  const addedTenths = toTenths(hours) - toTenths(currentHours);
  const currentText = formatter.formatHours(currentHours).text;
  if (addedTenths < 0) {
    return `That is below the last reading, ${currentText}`;
  }
  if (addedTenths > toTenths(MAX_HOURS_PER_READING)) {
    return `That is more than ${MAX_HOURS_PER_READING} h above the last reading, ${currentText}`;
  }
  return undefined;
}

export interface ReadingEffect {
  status: MaintenanceStatus;
  message: string;
}

/** Says what a valid reading of `hours` makes due, else how much it leaves to the nearest job. */
export function describeReadingEffect(
  summary: BikeSummary,
  hours: number,
  formatter: Formatter,
): ReadingEffect {
  const addedTenths = toTenths(hours) - summary.ledger.latestEntry.meterTenths;
  const addedText = `+${formatter.formatHours(toHours(addedTenths)).text}`;
  const currentStatuses = new Map(summary.plans.map(({plan, status}) => [plan.id, status]));
  const projectedPlans = projectPlans(summary, addedTenths, summary.today);

  const changedPlans = projectedPlans.filter(
    ({plan, status}) => status !== currentStatuses.get(plan.id),
  );
  if (changedPlans[0]) {
    const {status} = changedPlans[0];
    const tasks = changedPlans
      .filter(progress => progress.status === status)
      .map(({plan}) => plan.task);
    return {
      status,
      message: `${addedText} makes ${joinNames(tasks, 2)} ${STATUS_LABELS[status].toLowerCase()}`,
    };
  }

  const [nearest] = projectedPlans
    .flatMap(({plan, status, tenthsLeft}) =>
      tenthsLeft === undefined || status === 'overdue' ? [] : {plan, status, tenthsLeft},
    )
    .sort((a, b) => a.tenthsLeft - b.tenthsLeft);
  if (!nearest) {
    return {status: summary.status, message: `${addedText} since the last reading`};
  }
  const leftText = formatter.formatHours(toHours(nearest.tenthsLeft)).text;
  return {
    status: nearest.status,
    message: `${addedText} leaves ${leftText} to ${nearest.plan.task}`,
  };
}
