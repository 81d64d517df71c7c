import {runStepsAsync} from './runStepsAsync';

function* runSlowSteps() {
  for (const progress of [0.25, 0.5, 0.75]) {
    jest.setSystemTime(Date.now() + 100);
    yield progress;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({doNotFake: ['setTimeout']}));
afterEach(() => jest.useRealTimers());

test('long work reports its progress', async () => {
  const fractions = [];
  await runStepsAsync(runSlowSteps(), {onProgress: fraction => fractions.push(fraction)});
  expect(fractions).toEqual([0.25, 0.5, 0.75]);
});

test('long work lets other tasks run', async () => {
  const otherTask = new Promise(resolve => setTimeout(resolve, 0, 'other task'));
  const work = runStepsAsync(runSlowSteps());
  expect(await Promise.race([work, otherTask])).toBe('other task');
  await work;
});

test('aborting rejects', async () => {
  const controller = new AbortController();
  const work = runStepsAsync(runSlowSteps(), {signal: controller.signal});
  controller.abort();
  await expect(work).rejects.toThrow('aborted');
});
