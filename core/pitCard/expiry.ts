import {type CalendarDate, countDaysBetween} from '../calendar/calendarDate';
import type {RacePapers} from '../records/pitCard';

/** Leaves time for a renewal to be processed before the next race. */
export const EXPIRY_WARNING_DAYS = 30;

export interface ExpiryWarning {
  paper: 'Licence' | 'Insurance';
  isExpired: boolean;
  message: string;
}

function describeDaysLeft(daysLeft: number): string {
  if (daysLeft < 0) {
    return daysLeft === -1 ? 'expired yesterday' : `expired ${-daysLeft} days ago`;
  }
  return ['expires today', 'expires tomorrow'][daysLeft] ?? `expires in ${daysLeft} days`;
}

/** A paper is valid through its expiry date. */
export function listExpiryWarnings(
  papers: Pick<RacePapers, 'licenceExpiry' | 'insuranceExpiry'> | undefined,
  today: CalendarDate,
): ExpiryWarning[] {
  const expiryDates = [
    ['Licence', papers?.licenceExpiry],
    ['Insurance', papers?.insuranceExpiry],
  ] as const;
  return expiryDates.flatMap(([paper, expiryDate]) => {
    const daysLeft = expiryDate ? countDaysBetween(today, expiryDate) : Infinity;
    return daysLeft > EXPIRY_WARNING_DAYS
      ? []
      : {paper, isExpired: daysLeft < 0, message: `${paper} ${describeDaysLeft(daysLeft)}`};
  });
}
