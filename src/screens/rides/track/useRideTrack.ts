import type {Ride} from '@roostline/core/records/rides';
import type {RideTrim} from '@roostline/core/tracks/applyTrim';
import {useCallback, useMemo, useState} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useAsyncValue} from '../../../components/hooks/useAsyncValue';
import {useRetryOnReconnect} from '../../../components/hooks/useRetryOnReconnect';
import type {Observable} from '../../../device/system';
import {findCachedTrack, loadRideTrack} from '../../../rides/loadRideTrack';
import type {RideTrack} from '../../../rides/rideRecord';
import {createObservable} from '../../../store/createObservable';

export interface TrackState {
  /** `partial` and `empty` mean that the server lacks some or all of the points. */
  status: 'loading' | 'failed' | 'empty' | 'partial' | 'complete';
  /** Present when `status` is `partial` or `complete`. */
  track?: RideTrack;
  error?: unknown;
  /** Outside React state, so that progress re-renders only its bar. */
  progress: Observable<number>;
  reload: () => void;
}

function getLoadedState(
  track: RideTrack,
  pointCount: number,
): Pick<TrackState, 'status' | 'track'> {
  if (track.analysis.samples.length === 0) {
    return {status: 'empty'};
  }
  return {status: track.points.length < pointCount ? 'partial' : 'complete', track};
}

/** Loads and analyses the ride's track, and tries again when the connection returns. */
export function useRideTrack({
  id,
  pointCount,
  trimStartAt,
  trimEndAt,
}: Pick<Ride, 'id' | 'pointCount'> & RideTrim): TrackState {
  const account = useAccount();
  const [progress] = useState(() => createObservable(0));
  const ride = useMemo(
    () => ({id, pointCount, trimStartAt, trimEndAt}),
    [id, pointCount, trimStartAt, trimEndAt],
  );
  const result = useAsyncValue(
    useCallback(
      signal => loadRideTrack(account, ride, {signal, onProgress: progress.setValue}),
      [account, ride, progress],
    ),
    useMemo(() => findCachedTrack(account, ride), [account, ride]),
  );
  const state: TrackState = {
    ...(result.status === 'loaded' ? getLoadedState(result.value, pointCount) : result),
    progress,
    reload: result.reload,
  };
  useRetryOnReconnect(state.status !== 'complete', state.reload);
  return state;
}
