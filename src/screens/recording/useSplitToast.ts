import {useEffect, useRef} from 'react';
import {showToast} from '../../components/feedback/toast';

/** Explains why the figures restart when the recorder splits a ride, which changes `rideId`. */
export function useSplitToast(rideId: string | undefined): void {
  const previousRideId = useRef(rideId);
  useEffect(() => {
    if (rideId && previousRideId.current && rideId !== previousRideId.current) {
      showToast('A ride lasts 12 hours at most. Yours is in Rides, and a new one has begun.', {
        tone: 'info',
      });
    }
    previousRideId.current = rideId;
  }, [rideId]);
}
