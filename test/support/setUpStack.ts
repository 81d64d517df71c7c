import {startTemporaryStack} from '../../dev/server/startTemporaryStack';
import {startServer} from '../../server/startServer';
import {startFaultProxy} from './faultProxy';

/** Adds a second instance on the same database, and a proxy that alternates between the two. */
async function addSecondInstance(stack) {
  const second = await startServer(stack.environment, stack.clock, stack.context.logger);
  const instanceUrls = [stack.apiUrl, `http://127.0.0.1:${second.port}`];
  const balancer = await startFaultProxy(stack.apiUrl);
  balancer.chooseFault = () => {
    balancer.targetUrl = instanceUrls[balancer.requests.length % instanceUrls.length];
  };
  return {
    ...stack,
    apiUrl: balancer.url,
    contexts: [stack.context, second.context],
    async stop() {
      await balancer.stop();
      await second.stop();
      await stack.stop();
    },
  };
}

/**
 * Runs a real server on its own database for one Jest file. The returned stack is populated before
 * the first test.
 */
export function setUpStack({hasTwoInstances = false, ...options} = {}) {
  const stack = {};
  beforeAll(async () => {
    const firstInstance = await startTemporaryStack(options);
    Object.assign(stack, hasTwoInstances ? await addSecondInstance(firstInstance) : firstInstance);
  });
  afterEach(() => stack.clock.offsetMs.setValue(0));
  afterAll(() => stack.stop());
  return stack;
}
