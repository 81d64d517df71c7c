import type {WritableObservable} from '../../src/store/createObservable';
import type {Simulator} from '../devices/createSimulator';
import {OFFLINE_COOKIE} from './offlineCookie';
import {postControl} from './postControl';

const CLOCK_SYNC_DELAY_MS = 250;

function persistValue<Value>(name: string, observable: WritableObservable<Value>): void {
  const key = `simulator.${name}`;
  const storedText = localStorage.getItem(key);
  if (storedText !== null) {
    observable.setValue(JSON.parse(storedText));
  }
  observable.subscribe(() => localStorage.setItem(key, JSON.stringify(observable.getSnapshot())));
}

/** Brings the phone's and the server's clock to the later of the two. */
export async function syncClock({clock}: Simulator): Promise<void> {
  const {offsetMs} = await postControl<{offsetMs: number}>('/control/clock', {
    offsetMs: clock.offsetMs.getSnapshot(),
  });
  clock.offsetMs.setValue(Math.max(offsetMs, clock.offsetMs.getSnapshot()));
}

/**
 * Keeps the phone's conditions across a reload, which stands for an app restart, and shares them
 * with the dev server.
 */
export async function connectSimulator(simulator: Simulator): Promise<void> {
  persistValue('isOnline', simulator.isOnline);
  persistValue('freeBytes', simulator.freeBytes);
  persistValue('permission', simulator.gps.permission);
  persistValue('clockOffsetMs', simulator.clock.offsetMs);
  persistValue('scheduledNotifications', simulator.notifications.scheduled);
  persistValue('deliveredNotifications', simulator.notifications.delivered);

  function writeOfflineCookie(): void {
    document.cookie = `${OFFLINE_COOKIE}=${!simulator.isOnline.getSnapshot()}; path=/`;
  }
  writeOfflineCookie();
  simulator.isOnline.subscribe(writeOfflineCookie);

  await syncClock(simulator);
  let isClockSyncScheduled = false;
  simulator.clock.offsetMs.subscribe(() => {
    if (!isClockSyncScheduled) {
      isClockSyncScheduled = true;
      setTimeout(() => {
        isClockSyncScheduled = false;
        void syncClock(simulator);
      }, CLOCK_SYNC_DELAY_MS);
    }
  });
}
