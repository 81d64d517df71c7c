import {createTaskQueue} from '../../account/createTaskQueue';
import type {StateStorage, StoredState} from './stateStorage';

const RETRY_DELAY_MS = 3000;

export interface StateWriter {
  requestWrite(state: StoredState): void;
  /** Resolves when the last requested state is stored, and rejects if storing it fails. */
  flushWrites(): Promise<void>;
  stopWrites(): Promise<void>;
}

/** Serialises writes, skips superseded states and retries after a failure. */
export function createStateWriter(
  storage: StateStorage,
  onResult: (isStored: boolean) => void,
): StateWriter {
  let pendingState: StoredState | undefined;
  const writeQueue = createTaskQueue();
  let lastWrite = Promise.resolve();
  let isWriteQueued = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function writePendingState(): Promise<void> {
    isWriteQueued = false;
    const state = pendingState;
    if (!state || isStopped) {
      return;
    }
    pendingState = undefined;
    clearTimeout(retryTimer);
    try {
      await storage.writeState(state);
      onResult(true);
    } catch (error) {
      pendingState ??= state;
      retryTimer = setTimeout(flushWrites, RETRY_DELAY_MS);
      onResult(false);
      throw error;
    }
  }

  function flushWrites(): Promise<void> {
    if (pendingState && !isWriteQueued) {
      isWriteQueued = true;
      lastWrite = writeQueue.enqueue(writePendingState);
    }
    return lastWrite;
  }

  return {
    requestWrite(state) {
      pendingState = state;
      void flushWrites();
    },
    flushWrites,
    async stopWrites() {
      isStopped = true;
      await writeQueue.waitUntilIdle();
      clearTimeout(retryTimer);
    },
  };
}
