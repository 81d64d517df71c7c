import {startTemporaryStack} from '../../dev/server/startTemporaryStack';

/** Runs a real server on its own database for one Jest file. The returned stack is populated before the first test. */
export function setUpStack(options = {}) {
  const stack = {};
  beforeAll(async () => {
    Object.assign(stack, await startTemporaryStack(options));
  });
  afterEach(() => stack.clock.offsetMs.setValue(0));
  afterAll(() => stack.stop());
  return stack;
}
