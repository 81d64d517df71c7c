/** Runs asynchronous tasks one at a time, in order. */
export interface TaskQueue {
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves when the tasks queued so far have settled. */
  waitUntilIdle: () => Promise<void>;
  /** As `waitUntilIdle`, and rejects later tasks. */
  close: () => Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;
  return {
    enqueue(task) {
      if (isClosed) {
        return Promise.reject(new Error('enqueue was called after close'));
      }
      const result = lastTask.then(task);
      lastTask = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      await lastTask;
    },
    async close() {
      isClosed = true;
      await lastTask;
    },
  };
}
