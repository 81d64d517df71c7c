import type {Fix, TrackPoint} from '@roostline/core/geo/point';
import {MAX_RIDE_MS} from '@roostline/core/records/rides';
import {quantizePoint} from '@roostline/core/tracks/fixedPoint';
import {v4 as createId} from 'uuid';
import type {AccountContext, AccountService} from '../account/accountContext';
import {createTaskQueue} from '../account/createTaskQueue';
import type {Unsubscribe} from '../device/subscription';
import type {Observable} from '../device/system';
import {selectLastUsedBike} from '../garage/selectors';
import {selectCurrentSetup} from '../pitCard/selectors';
import {createObservable} from '../store/createObservable';
import {type RideProgress, createLiveRide} from './createLiveRide';
import {createRideWriter} from './createRideWriter';
import {isAccurateFix} from './gpsQuality';
import {restoreRecordings} from './restoreRecordings';
import type {RideDraft} from './rideDrafts';
import {type Recording, saveRecording} from './saveRecording';
import {startBackgroundMode} from './startBackgroundMode';
import {type PositionFeed, startPositionFeed} from './startPositionFeed';
import {type WakeLock, startWakeLock} from './startWakeLock';

// A larger step back means that the clock was set back, not that a fix arrived out of order.
const MAX_OUT_OF_ORDER_MS = 30_000;

export type RideOptions = Partial<Pick<RideDraft, 'bikeId' | 'routeId' | 'direction'>>;

/** Records one ride at a time. It lives outside React, so no screen's lifetime affects it. */
export interface Recorder extends AccountService {
  position: PositionFeed;
  wakeLock: WakeLock;
  /** The ride in progress. It does not change with each fix; its id changes at the 12 h split. */
  ride: Observable<RideDraft | undefined>;
  /** Changes with each recorded fix. */
  progress: Observable<RideProgress>;
  isStorageFailing: Observable<boolean>;
  hasBackgroundFailed: Observable<boolean>;
  getPoints(): readonly TrackPoint[];
  /** Time since the first fix, without pauses. Keeps counting while the signal is lost. */
  getElapsedSec(): number;
  /** Reports each recorded point, also in the background. */
  subscribeToPoints(listener: (point: TrackPoint) => void): Unsubscribe;
  /** Does nothing during a ride. `bikeId` defaults to the bike ridden last. */
  startRide(options?: RideOptions): void;
  pauseRide(): void;
  resumeRide(): void;
  setBike(bikeId: string | undefined): void;
  /**
   * Resolves to the saved ride's id, or to undefined if it had no usable fixes. If its points
   * cannot be written, rejects and leaves the ride paused.
   */
  finishRide(onProgress?: (fraction: number) => void): Promise<string | undefined>;
}

export async function startRecorder(
  account: AccountContext,
  onRecoveryProgress?: (fraction: number) => void,
): Promise<Recorder> {
  const {store, devices} = account;
  const unsaved: Recording[] = await restoreRecordings(account, {onProgress: onRecoveryProgress});
  const resumable = unsaved.at(-1)?.draft.status === 'finished' ? undefined : unsaved.pop();
  const ride = createObservable(resumable?.draft);
  const position = await startPositionFeed(devices);
  const background = startBackgroundMode(devices, position.permission, ride);
  const wakeLock = startWakeLock(devices, {
    ride,
    permission: position.permission,
    hasBackgroundFailed: background.hasFailed,
  });
  const writer = createRideWriter(account);
  const pointListeners = new Set<(point: TrackPoint) => void>();
  let live = resumable?.live ?? createLiveRide();
  const progress = createObservable(live.getProgress());
  /** When the open segment's last point arrived. Undefined makes the next point start a segment. */
  let segmentUpdatedAt: number | undefined;
  let unsubscribeFromFixes: Unsubscribe | undefined;
  let releaseGps: Unsubscribe | undefined;
  const saveQueue = createTaskQueue();

  function setDraft(draft: RideDraft): void {
    writer.enqueueDraft(draft);
    ride.setValue(draft);
  }

  function updateDraft(changes: Partial<RideDraft>): void {
    const draft = ride.getSnapshot();
    if (draft && draft.status !== 'finished') {
      setDraft({...draft, ...changes});
    }
  }

  function getBikeLinks(bikeId: string | undefined): Pick<RideDraft, 'bikeId' | 'setupId'> {
    return {bikeId, setupId: bikeId && selectCurrentSetup(store.getState(), bikeId)?.id};
  }

  function resetLiveRide(): void {
    live = createLiveRide();
    progress.setValue(live.getProgress());
  }

  function beginRide({bikeId, routeId, direction = 'none'}: RideOptions): RideDraft {
    const draft: RideDraft = {
      id: createId(),
      status: 'recording',
      createdAt: devices.clock.now(),
      routeId,
      direction,
      ...getBikeLinks(bikeId),
    };
    resetLiveRide();
    setDraft(draft);
    return draft;
  }

  /** A ride that cannot be saved yet stays in `unsaved`, and its draft on disk. */
  async function saveUnsavedRides(): Promise<void> {
    for (const recording of unsaved.splice(0)) {
      await saveRecording(account, writer, recording).catch(() => unsaved.push(recording));
    }
  }

  function splitRide(draft: RideDraft): RideDraft {
    writer.enqueueDraft({...draft, status: 'finished'});
    unsaved.push({draft, live});
    void saveQueue.enqueue(saveUnsavedRides);
    return beginRide(draft);
  }

  function recordFix(fix: Fix): void {
    let draft = ride.getSnapshot();
    if (!draft || !isAccurateFix(fix)) {
      return;
    }
    const sinceFirstMs = fix.t - (live.points[0] ?? fix).t;
    const sinceLastMs = fix.t - (live.points.at(-1)?.t ?? -Infinity);
    if (sinceFirstMs >= MAX_RIDE_MS || sinceLastMs < -MAX_OUT_OF_ORDER_MS) {
      draft = splitRide(draft);
    } else if (sinceLastMs <= 0) {
      return;
    }
    const previous = live.points.at(-1);
    const segment = previous ? previous.segment + (segmentUpdatedAt === undefined ? 1 : 0) : 0;
    const point = quantizePoint({...fix, segment});
    segmentUpdatedAt = devices.clock.now();
    writer.enqueuePoint(draft.id, point);
    live.addPoint(point);
    progress.setValue(live.getProgress());
    pointListeners.forEach(listener => listener(point));
  }

  function endSegment(): void {
    segmentUpdatedAt = undefined;
    live.endSegment();
    progress.setValue(live.getProgress());
  }

  function canRecordNow(): boolean {
    const permission = position.permission.getSnapshot();
    const isForeground = devices.isForeground.getSnapshot();
    return permission === 'always'
      ? isForeground || !background.hasFailed.getSnapshot()
      : permission === 'whileUsing' && isForeground;
  }

  function updateFixSubscription(): void {
    if (ride.getSnapshot()?.status === 'recording' && canRecordNow()) {
      unsubscribeFromFixes ??= position.subscribeToFixes(recordFix);
    } else if (unsubscribeFromFixes) {
      unsubscribeFromFixes();
      unsubscribeFromFixes = undefined;
      endSegment();
    }
  }

  function handleStorageChange(): void {
    // iOS suspends a background app that has no GPS watch, and may then kill it with its unwritten
    // points.
    releaseGps?.();
    releaseGps = writer.isFailing.getSnapshot()
      ? position.subscribeToFixes(() => undefined)
      : undefined;
    void saveQueue.enqueue(saveUnsavedRides);
  }

  const subscriptions = [
    ride.subscribe(updateFixSubscription),
    position.permission.subscribe(updateFixSubscription),
    devices.isForeground.subscribe(updateFixSubscription),
    writer.isFailing.subscribe(handleStorageChange),
  ];
  await saveUnsavedRides();

  return {
    position,
    wakeLock,
    ride,
    progress,
    isStorageFailing: writer.isFailing,
    hasBackgroundFailed: background.hasFailed,
    getPoints: () => live.points,
    getElapsedSec() {
      const now = devices.clock.now();
      return live.getProgress().elapsedSec + (now - (segmentUpdatedAt ?? now)) / 1000;
    },
    subscribeToPoints(listener) {
      pointListeners.add(listener);
      return () => pointListeners.delete(listener);
    },
    startRide(options = {}) {
      if (!ride.getSnapshot()) {
        beginRide({...options, bikeId: options.bikeId ?? selectLastUsedBike(store.getState())?.id});
      }
    },
    pauseRide: () => updateDraft({status: 'paused'}),
    resumeRide() {
      updateDraft({status: 'recording'});
      // A one-time permission expires when the app is killed.
      if (position.permission.getSnapshot() === 'undetermined') {
        void position.requestPermission();
      }
    },
    setBike: bikeId => updateDraft(getBikeLinks(bikeId)),
    async finishRide(onProgress) {
      const draft = ride.getSnapshot();
      if (!draft || draft.status === 'finished') {
        throw new Error('finishRide requires an unfinished ride');
      }
      setDraft({...draft, status: 'finished'});
      try {
        const isSaved = await saveQueue.enqueue(() =>
          saveRecording(account, writer, {draft, live}, onProgress),
        );
        resetLiveRide();
        ride.setValue(undefined);
        return isSaved ? draft.id : undefined;
      } catch (error) {
        setDraft({...draft, status: 'paused'});
        throw error;
      }
    },
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      position.stop();
      wakeLock.stop();
      await saveQueue.waitUntilIdle();
      await Promise.all([writer.stop(), background.stop()]);
    },
  };
}
