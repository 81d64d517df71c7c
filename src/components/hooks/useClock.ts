import {type CalendarDate, toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {useEffect, useState} from 'react';
import {useDevices} from '../../device/devices';

const DATE_CHECK_INTERVAL_MS = 30_000;

function useClockValue<Value>(convertTime: (nowMs: number) => Value, intervalMs: number): Value {
  const {clock, isForeground} = useDevices();
  const [value, setValue] = useState(() => convertTime(clock.now()));
  useEffect(() => {
    function refreshValue(): void {
      // During a ride, timers also run with the screen off.
      if (isForeground.getSnapshot()) {
        setValue(convertTime(clock.now()));
      }
    }
    const interval = setInterval(refreshValue, intervalMs);
    const unsubscribe = isForeground.subscribe(refreshValue);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [clock, isForeground, convertTime, intervalMs]);
  return value;
}

/** Epoch milliseconds, refreshed every `intervalMs`. */
export function useNow(intervalMs: number): number {
  return useClockValue(Number, intervalMs);
}

/** Re-renders only when the date changes. */
export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate, DATE_CHECK_INTERVAL_MS);
}
