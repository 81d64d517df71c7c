import {useEffect, useState} from 'react';
import type {DevClock} from '../../devices/clock';

const REFRESH_INTERVAL_MS = 500;

export function usePhoneTime(clock: DevClock): number {
  const [time, setTime] = useState(clock.now);
  useEffect(() => {
    const interval = setInterval(() => setTime(clock.now()), REFRESH_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock]);
  return time;
}
