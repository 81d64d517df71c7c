import {deriveId} from '@roostline/core/records/deriveId';
import type {RideEvent} from '@roostline/core/records/rides';
import type {RideAnalysis, Stop, Turnaround} from '@roostline/core/rides/analysis';
import type {RideTrim} from '@roostline/core/tracks/applyTrim';

/** How far in time a new analysis may move an event and still keep its label. */
const MATCH_TOLERANCE_MS = 30_000;
/** Covers the rounding of `durationSec`. */
const TRIM_TOLERANCE_MS = 1000;

export type RideEventDraft = Omit<RideEvent, 'updatedAt'>;

function createDraft(
  rideId: string,
  kind: RideEvent['kind'],
  found: Stop | Turnaround,
): RideEventDraft {
  const at = new Date(found.t).toISOString();
  const durationSec = Math.round(found.durationSec);
  return {
    id: deriveId(rideId, `${kind} ${at} ${durationSec}`),
    rideId,
    kind,
    at,
    lat: found.lat,
    lon: found.lon,
    durationSec,
    distanceM: Math.round(found.distanceM),
    retracedM: 'retracedM' in found ? Math.round(found.retracedM) : undefined,
    note: '',
  };
}

/** Epoch milliseconds. A turnaround is an instant: its `durationSec` is a cost, not a span. */
export function getEventSpan(event: RideEventDraft): {startT: number; endT: number} {
  const startT = Date.parse(event.at);
  return {startT, endT: startT + (event.kind === 'stop' ? (event.durationSec ?? 0) * 1000 : 0)};
}

function sortEventsByTime<Event extends RideEventDraft>(events: readonly Event[]): Event[] {
  return [...events].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export function isAnnotated(event: RideEventDraft): boolean {
  return event.label !== undefined || event.note !== '';
}

/**
 * Pairs each draft with at most one record of its kind: annotated records first, then by overlap in
 * time.
 */
function matchRecords(
  drafts: readonly RideEventDraft[],
  records: readonly RideEventDraft[],
): Map<RideEventDraft, RideEventDraft> {
  const recordSpans = records.map(record => ({record, ...getEventSpan(record)}));
  const candidates = drafts.flatMap(draft => {
    const {startT, endT} = getEventSpan(draft);
    return recordSpans
      .filter(
        span =>
          span.record.kind === draft.kind &&
          span.startT <= endT + MATCH_TOLERANCE_MS &&
          span.endT >= startT - MATCH_TOLERANCE_MS,
      )
      .map(span => ({
        draft,
        record: span.record,
        overlapMs: Math.min(endT, span.endT) - Math.max(startT, span.startT),
      }));
  });
  candidates.sort(
    (a, b) =>
      // A real overlap outranks a near miss, so a label never jumps to a neighbouring stop.
      Number(b.overlapMs >= 0) - Number(a.overlapMs >= 0) ||
      Number(isAnnotated(b.record)) - Number(isAnnotated(a.record)) ||
      b.overlapMs - a.overlapMs,
  );

  const recordsByDraft = new Map<RideEventDraft, RideEventDraft>();
  const matchedRecords = new Set<RideEventDraft>();
  for (const {draft, record} of candidates) {
    if (!recordsByDraft.has(draft) && !matchedRecords.has(record)) {
      recordsByDraft.set(draft, record);
      matchedRecords.add(record);
    }
  }
  return recordsByDraft;
}

/**
 * Returns the events of `analysis` in time order. Each takes the id, label and note of the record
 * at the same time.
 */
export function listRideEvents(
  rideId: string,
  {stops, turnarounds}: Pick<RideAnalysis, 'stops' | 'turnarounds'>,
  records: readonly RideEventDraft[],
): RideEventDraft[] {
  const drafts = sortEventsByTime([
    ...stops.map(stop => createDraft(rideId, 'stop', stop)),
    ...turnarounds.map(turnaround => createDraft(rideId, 'turnaround', turnaround)),
  ]);
  const recordsByDraft = matchRecords(drafts, records);
  return drafts.map(draft => {
    const {id, label, note} = recordsByDraft.get(draft) ?? draft;
    return {...draft, id, label, note};
  });
}

/** A stop that only touches an edge of `trim` is outside it. */
export function isWithinTrim(event: RideEventDraft, {trimStartAt, trimEndAt}: RideTrim): boolean {
  const {startT, endT} = getEventSpan(event);
  return (
    (!trimStartAt || endT > Date.parse(trimStartAt) + TRIM_TOLERANCE_MS) &&
    (!trimEndAt || startT < Date.parse(trimEndAt) - TRIM_TOLERANCE_MS)
  );
}

/** Returns the events within `trim` in time order, for a ride whose track is not available. */
export function listStoredEvents(
  records: readonly RideEventDraft[],
  trim: RideTrim,
): RideEventDraft[] {
  const events = sortEventsByTime(records.filter(record => isWithinTrim(record, trim)));
  // A stored distance counts from the untrimmed start.
  return trim.trimStartAt ? events.map(event => ({...event, distanceM: undefined})) : events;
}
