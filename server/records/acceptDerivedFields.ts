import {calendarDateField, hoursField} from '@roostline/core/records/fields';
import type {AnyRecord, RecordKind} from '@roostline/core/records/kinds';
import {z} from 'zod';
import type {ServerContext} from '../context';
import {parseInput} from '../http/parseInput';
import {addDerivedFields} from './addDerivedFields';
import {findRecords} from './findRecords';

type AcceptFields = (
  context: ServerContext,
  ownerId: string,
  record: AnyRecord,
  body: unknown,
) => Promise<AnyRecord>;

const bikeBodySchema = z.object({
  startingHours: z.unknown().optional(),
  currentHours: hoursField.nullish(),
});
const planBodySchema = z.object({
  lastDoneHours: hoursField.nullish(),
  lastDoneDate: calendarDateField.nullish(),
});

/**
 * Without `startingHours`, a new bike starts at `currentHours` and an existing one keeps its start.
 */
const acceptCurrentHours: AcceptFields = async ({database}, ownerId, bike, body) => {
  const {startingHours, currentHours} = parseInput(bikeBodySchema, body);
  if (typeof startingHours === 'number') {
    return bike;
  }
  const [stored] = await findRecords(database, 'bikes', {where: {ownerId, id: bike.id}});
  return {...bike, startingHours: stored?.startingHours ?? currentHours ?? bike.startingHours};
};

/**
 * A last-done value becomes the plan's baseline, unless it only repeats the value in a response.
 */
const acceptLastDone: AcceptFields = async (context, ownerId, plan, body) => {
  const {lastDoneHours = null, lastDoneDate = null} = parseInput(planBodySchema, body);
  if (lastDoneHours === null && lastDoneDate === null) {
    return plan;
  }
  const stored = await findRecords(context.database, 'servicePlans', {
    where: {ownerId, id: plan.id},
  });
  const [current] = await addDerivedFields(context, ownerId, 'servicePlans', stored);
  const accepted = {...plan};
  if (current?.lastDoneHours === lastDoneHours) {
    accepted.baselineHours ??= current.baselineHours;
    accepted.baselineMeterId ??= current.baselineMeterId;
  } else if (lastDoneHours !== null) {
    accepted.baselineHours = lastDoneHours;
  }
  if (current?.lastDoneDate === lastDoneDate) {
    accepted.baselineDate ??= current.baselineDate;
  } else if (lastDoneDate !== null) {
    accepted.baselineDate = lastDoneDate;
  }
  return accepted;
};

const ACCEPTORS: Partial<Record<RecordKind, AcceptFields>> = {
  bikes: acceptCurrentHours,
  servicePlans: acceptLastDone,
};

/**
 * Returns the parsed `record`, with derived fields in the request `body` applied to the stored
 * fields behind them.
 */
export async function acceptDerivedFields(
  context: ServerContext,
  ownerId: string,
  kind: RecordKind,
  record: AnyRecord,
  body: unknown,
): Promise<AnyRecord> {
  return (await ACCEPTORS[kind]?.(context, ownerId, record, body)) ?? record;
}
