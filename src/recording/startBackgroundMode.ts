import {createTaskQueue} from '../account/createTaskQueue';
import type {Devices} from '../device/devices';
import type {LocationPermission} from '../device/location';
import type {Observable} from '../device/system';
import {createObservable} from '../store/createObservable';
import type {RideDraft} from './rideDrafts';

export interface BackgroundMode {
  /** True if the system refused to start the service. */
  hasFailed: Observable<boolean>;
  stop(): Promise<void>;
}

/** Runs the background location service from the start of a ride to its end, pauses included. */
export function startBackgroundMode(
  {location, isForeground}: Devices,
  permission: Observable<LocationPermission>,
  ride: Observable<RideDraft | undefined>,
): BackgroundMode {
  const hasFailed = createObservable(false);
  let isRunning = false;
  let isStopped = false;
  const updateQueue = createTaskQueue();

  async function updateService(): Promise<void> {
    const status = ride.getSnapshot()?.status;
    const isNeeded = !isStopped && status !== undefined && permission.getSnapshot() === 'always';
    // Android refuses to start a service from the background.
    const canStart = status === 'recording' && isForeground.getSnapshot();
    if (isRunning && !isNeeded) {
      isRunning = false;
      await location.stopBackgroundService();
    } else if (!isRunning && isNeeded && canStart) {
      await location.startBackgroundService();
      isRunning = true;
      hasFailed.setValue(false);
    }
  }

  function scheduleUpdate(): void {
    updateQueue.enqueue(updateService).catch(() => hasFailed.setValue(true));
  }

  const subscriptions = [permission, ride, isForeground].map(({subscribe}) =>
    subscribe(scheduleUpdate),
  );
  return {
    hasFailed,
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      isStopped = true;
      scheduleUpdate();
      await updateQueue.waitUntilIdle();
    },
  };
}
