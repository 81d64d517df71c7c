import type {TrackPoint} from '@roostline/core/geo/point';
import {encodeTrackLines} from '@roostline/core/tracks/trackFile';
import type {AccountContext} from '../account/accountContext';
import type {Observable} from '../device/system';
import {createObservable} from '../store/createObservable';
import {getTrackPath} from '../sync/trackFiles';
import {type RideDraft, writeDraft} from './rideDrafts';

const RETRY_DELAY_MS = 3000;
// Bounds the cost of a retry, however long the disk has been full.
const MAX_BATCH_POINTS = 500;

type PendingWrite = {rideId: string} & ({draft: RideDraft} | {points: TrackPoint[]});

/** Writes drafts and points in order. A failed write stays queued and is retried. */
export interface RideWriter {
  isFailing: Observable<boolean>;
  enqueueDraft(draft: RideDraft): void;
  enqueuePoint(rideId: string, point: TrackPoint): void;
  /** Resolves when the queue is empty, and rejects if a write fails. */
  flushWrites(): Promise<void>;
  cancelWrites(rideId: string): Promise<void>;
  stop(): Promise<void>;
}

export function createRideWriter(account: AccountContext): RideWriter {
  const {files} = account.devices;
  const isFailing = createObservable(false);
  let queue: PendingWrite[] = [];
  let runningFlush: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function performWrite(write: PendingWrite): Promise<void> {
    const trackPath = getTrackPath(account, write.rideId);
    if ('points' in write) {
      await files.appendText(trackPath, encodeTrackLines(write.points));
    } else {
      await writeDraft(account, write.draft);
      await files.makeDirectory(trackPath.slice(0, trackPath.lastIndexOf('/')));
    }
  }

  async function drainQueue(): Promise<void> {
    clearTimeout(retryTimer);
    let write = queue.shift();
    try {
      for (; write; write = queue.shift()) {
        await performWrite(write);
      }
    } finally {
      runningFlush = undefined;
      if (write) {
        queue.unshift(write);
        retryTimer = setTimeout(attemptFlush, RETRY_DELAY_MS);
      }
      isFailing.setValue(write !== undefined);
    }
  }

  function flushWrites(): Promise<void> {
    runningFlush ??= Promise.resolve().then(drainQueue);
    return runningFlush;
  }

  /** A failure is reported through `isFailing`. */
  function attemptFlush(): Promise<void> {
    return flushWrites().catch(() => undefined);
  }

  return {
    isFailing,
    flushWrites,
    enqueueDraft(draft) {
      queue.push({rideId: draft.id, draft});
      void attemptFlush();
    },
    enqueuePoint(rideId, point) {
      const last = queue.at(-1);
      if (last?.rideId === rideId && 'points' in last && last.points.length < MAX_BATCH_POINTS) {
        last.points.push(point);
      } else {
        queue.push({rideId, points: [point]});
      }
      void attemptFlush();
    },
    async cancelWrites(rideId) {
      await attemptFlush();
      queue = queue.filter(write => write.rideId !== rideId);
      await attemptFlush();
    },
    async stop() {
      await attemptFlush();
      clearTimeout(retryTimer);
    },
  };
}
