import type {Ride} from '@roostline/core/records/rides';
import {useMemo, useState} from 'react';
import {listRideEvents, listStoredEvents} from '../../../rides/rideEvents';
import {
  type NumberedEvent,
  type RideFocus,
  createEventFocus,
  numberEvents,
} from '../../../rides/rideFocus';
import {type WritableObservable, createObservable} from '../../../store/createObservable';
import {useAppSelector} from '../../../store/hooks';
import {selectRideEvents} from '../../../store/records/selectors';
import {type TrackState, useRideTrack} from './useRideTrack';

/** What the map, the chart and the lists of one ride screen share. */
export interface RideView extends TrackState {
  ride: Ride;
  /** In time order. */
  events: NumberedEvent[];
  focus?: RideFocus;
  /**
   * The sample under the chart's cursor. Outside React state, so that a drag re-renders only map
   * and chart.
   */
  cursorIndex: WritableObservable<number | undefined>;
  setFocus: (focus: RideFocus | undefined) => void;
  focusEvent: (event: NumberedEvent) => void;
}

/** A React key for the caller of `useRideView`: focus and cursor index the samples of one trim. */
export function getRideViewKey(ride: Ride): string {
  return [ride.id, ride.trimStartAt, ride.trimEndAt].join();
}

export function useRideView(ride: Ride): RideView {
  const trackState = useRideTrack(ride);
  const {status, track} = trackState;
  const records = useAppSelector(state => selectRideEvents(state, ride.id));
  const [cursorIndex] = useState(() => createObservable<number | undefined>(undefined));
  const [focus, storeFocus] = useState<RideFocus>();

  const events = useMemo(
    () =>
      numberEvents(
        track && status === 'complete'
          ? listRideEvents(ride.id, track.analysis, records)
          : listStoredEvents(records, ride),
      ),
    [ride, track, status, records],
  );

  function setFocus(nextFocus: RideFocus | undefined): void {
    storeFocus(nextFocus);
    cursorIndex.setValue(nextFocus?.cursorIndex);
  }

  function focusEvent(event: NumberedEvent): void {
    setFocus(track && createEventFocus(track.analysis.samples, event));
  }

  return {...trackState, ride, events, focus, cursorIndex, setFocus, focusEvent};
}
