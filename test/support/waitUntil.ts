import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

export async function waitUntil(isSatisfied, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isSatisfied())) {
    if (Date.now() > deadline) {
      throw new Error(`Condition not satisfied within ${timeoutMs} ms: ${isSatisfied}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
