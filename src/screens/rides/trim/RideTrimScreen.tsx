import type {Ride} from '@roostline/core/records/rides';
import type {ReactElement} from 'react';
import type {ScreenProps} from '../../../navigation/params';
import {NO_TRIM} from '../../../rides/trimRide';
import {RideGuard} from '../RideGuard';
import {TrackPlaceholderScreen} from '../track/TrackPlaceholderScreen';
import {useRideTrack} from '../track/useRideTrack';
import {TrimEditor} from './TrimEditor';

function TrimLoader({ride}: {ride: Ride}): ReactElement {
  const state = useRideTrack({...ride, ...NO_TRIM});
  if (state.track && state.status === 'complete') {
    return <TrimEditor ride={ride} analysis={state.track.analysis} />;
  }
  return <TrackPlaceholderScreen title="Trim ride" state={state} />;
}

export function RideTrimScreen({route}: ScreenProps<'RideTrim'>): ReactElement {
  return <RideGuard rideId={route.params.rideId}>{ride => <TrimLoader ride={ride} />}</RideGuard>;
}
