import {type HourLedger, findMeterOf} from '@roostline/core/garage/hourLedger';
import {findLastDone} from '@roostline/core/garage/planStatus';
import {formatDate} from '@roostline/core/units/formatTime';
import type {RecordEdit} from '../store/records/edits';
import {selectBikeRecords} from '../store/records/selectors';
import type {RecordsState} from '../store/records/state';

/** A record whose hours lie above a corrected reading, and the edit that lowers them to it. */
export interface MeterRepair {
  label: string;
  recordedHours: number;
  edit: RecordEdit;
}

/** Lists the records on the current meter that a correction to `hours` would leave above it. */
export function listMeterRepairs(
  state: {records: RecordsState},
  ledger: HourLedger,
  hours: number,
): MeterRepair[] {
  const {bike} = ledger;
  const candidates: (MeterRepair & {meterId: string})[] = [
    {
      label: 'Starting hours',
      recordedHours: bike.startingHours,
      meterId: bike.id,
      edit: {kind: 'bikes', save: {...bike, startingHours: hours}},
    },
  ];
  for (const service of selectBikeRecords(state, 'serviceRecords', bike.id)) {
    candidates.push({
      label: `Service on ${formatDate(service.date)}`,
      recordedHours: service.hours,
      meterId: findMeterOf(ledger, service).id,
      edit: {kind: 'serviceRecords', save: {...service, hours}},
    });
  }
  for (const plan of selectBikeRecords(state, 'servicePlans', bike.id)) {
    candidates.push({
      label: `${plan.task}, last done`,
      recordedHours: plan.baselineHours ?? 0,
      meterId: findLastDone(ledger, plan, []).meterId,
      edit: {kind: 'servicePlans', save: {...plan, baselineHours: hours}},
    });
  }
  for (const setup of selectBikeRecords(state, 'tireSetups', bike.id)) {
    const {fittedHours, fittedAt, meterId} = setup;
    candidates.push({
      label: `Tire fitted on ${formatDate(fittedAt)}`,
      recordedHours: fittedHours,
      meterId: findMeterOf(ledger, {hours: fittedHours, date: fittedAt, meterId}).id,
      edit: {kind: 'tireSetups', save: {...setup, fittedHours: hours}},
    });
  }
  return candidates.filter(
    ({meterId, recordedHours}) => meterId === ledger.meterId && recordedHours > hours,
  );
}
