import {useEffect} from 'react';
import type {Account} from '../../../src/account/openAccount';
import {createAutomaticRide} from './playableRides';
import type {GpsPlayer} from './startGpsPlayer';

/**
 * Starts playback when the app starts recording, and returns the phone to the paddock when the ride
 * ends.
 */
export function useAutoplay(player: GpsPlayer, account: Account | undefined): void {
  useEffect(() => {
    let hasStarted = false;
    return account?.recorder.ride.subscribe(async () => {
      const draft = account.recorder.ride.getSnapshot();
      if (!draft) {
        hasStarted = false;
        player.loadRide(undefined);
      } else if (draft.status === 'recording' && !hasStarted) {
        hasStarted = true;
        if (!player.state.getSnapshot().ride) {
          // The signal is cut so that no paddock fix precedes a route that starts elsewhere.
          const {isSignalLost} = player.state.getSnapshot();
          player.updateSettings({isSignalLost: true});
          player.loadRide(await createAutomaticRide(account));
          player.updateSettings({isSignalLost});
        }
        player.updateSettings({isPlaying: true});
      }
    });
  }, [player, account]);
}
