import type {GeoPoint} from '@roostline/core/geo/point';
import type {RideSample} from '@roostline/core/rides/analysis';
import {findSampleIndex} from '@roostline/core/rides/samples';
import {type RideEventDraft, getEventSpan} from './rideEvents';

export interface NumberedEvent extends RideEventDraft {
  /** Counts from 1 within each kind. */
  number: number;
  /** `Stop 2` or `Turnaround 1`. */
  title: string;
}

/**
 * The part of a ride that the map and the chart pick out. Indices refer to its samples, both
 * included.
 */
export interface RideFocus {
  id: string;
  title: string;
  startIndex: number;
  endIndex: number;
  cursorIndex?: number;
  /** Where the map centres, for a part with no length. */
  center?: GeoPoint;
}

export function numberEvents(events: readonly RideEventDraft[]): NumberedEvent[] {
  const counts = {stop: 0, turnaround: 0};
  return events.map(event => {
    counts[event.kind] += 1;
    const number = counts[event.kind];
    return {...event, number, title: `${event.kind === 'stop' ? 'Stop' : 'Turnaround'} ${number}`};
  });
}

/** The focus on a lap or a split, whose title is also its id. */
export function createSpanFocus(
  samples: readonly RideSample[],
  title: string,
  {startT, endT}: {startT: number; endT: number},
): RideFocus {
  return {
    id: title,
    title,
    startIndex: findSampleIndex(samples, 't', startT),
    endIndex: findSampleIndex(samples, 't', endT),
  };
}

/** A stop covers its duration, and a turnaround the stretch ridden out and back. */
export function createEventFocus(samples: readonly RideSample[], event: NumberedEvent): RideFocus {
  const {id, title, kind, distanceM = 0, retracedM} = event;
  const span = getEventSpan(event);
  const cursorIndex = findSampleIndex(samples, 't', (span.startT + span.endT) / 2);
  if (kind === 'stop' || retracedM === undefined) {
    return {...createSpanFocus(samples, title, span), id, cursorIndex, center: event};
  }
  return {
    id,
    title,
    cursorIndex,
    startIndex: findSampleIndex(samples, 'distanceM', distanceM - retracedM),
    endIndex: findSampleIndex(samples, 'distanceM', distanceM + retracedM),
  };
}
