import {useEffect, useEffectEvent} from 'react';
import {useDevices} from '../../device/devices';

/** Calls `retry` whenever the connection returns while `isIncomplete` is true. */
export function useRetryOnReconnect(isIncomplete: boolean, retry: () => void): void {
  const {isOnline} = useDevices();
  const handleConnectionChange = useEffectEvent(() => {
    if (isOnline.getSnapshot() && isIncomplete) {
      retry();
    }
  });
  useEffect(() => isOnline.subscribe(() => handleConnectionChange()), [isOnline]);
}
