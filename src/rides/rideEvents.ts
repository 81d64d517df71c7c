import {deriveId} from '@roostline/core/records/deriveId';
import type {RideEvent} from '@roostline/core/records/rides';
import type {RideAnalysis, Stop, Turnaround} from '@roostline/core/rides/analysis';

/** How far in time a new analysis may move an event and still keep its label. */
const MATCH_TOLERANCE_MS = 30_000;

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
    isExcluded: false,
  };
}

/** Epoch milliseconds. A turnaround is an instant: its `durationSec` is a cost, not a span. */
export function getEventSpan(event: RideEventDraft): {startT: number; endT: number} {
  const startT = Date.parse(event.at);
  return {startT, endT: startT + (event.kind === 'stop' ? (event.durationSec ?? 0) * 1000 : 0)};
}

export function sortEventsByTime<Event extends RideEventDraft>(events: readonly Event[]): Event[] {
  return [...events].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

export function isAnnotated(event: RideEventDraft): boolean {
  return event.label !== undefined || event.note !== '';
}

/** Pairs each draft with at most one record of its kind: annotated records first, then by overlap in time. */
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

/** Returns the events of `analysis` in time order. Each takes the id, label and note of the record at the same time. */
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

function hasSameValues(event: RideEventDraft, record: RideEventDraft | undefined): boolean {
  return Object.entries(event).every(
    ([field, value]) => record?.[field as keyof RideEventDraft] === value,
  );
}

/** Returns the writes that bring `records` in line with `events`. A surplus record is excluded, not deleted, so its label can return. */
export function listEventChanges(
  events: readonly RideEventDraft[],
  records: readonly RideEventDraft[],
): RideEventDraft[] {
  const recordsById = new Map(records.map(record => [record.id, record]));
  const eventIds = new Set(events.map(event => event.id));
  return [
    ...events.filter(event => !hasSameValues(event, recordsById.get(event.id))),
    ...records
      .filter(record => !record.isExcluded && !eventIds.has(record.id))
      .map(record => ({...record, isExcluded: true})),
  ];
}
