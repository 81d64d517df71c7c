import {createMemoryBackend} from '../../dev/devices/backend';
import {createSimulator} from '../../dev/devices/createSimulator';
import {WATCH_CHECK_INTERVAL_MS, WATCH_TIMEOUT_MS, startPositionFeed} from './startPositionFeed';

let simulator;
let feed;
let watchPosition;

beforeEach(async () => {
  jest.useFakeTimers();
  simulator = await createSimulator(() => createMemoryBackend());
  watchPosition = jest.spyOn(simulator.devices.location, 'watchPosition');
  feed = await startPositionFeed(simulator.devices);
});

afterEach(() => {
  feed.stop();
  jest.useRealTimers();
});

/**
 * Delivers one fix a second, each dated `skewMs` from the phone's clock, and returns the accepted
 * skews.
 */
function listAcceptedSkews(skewsMs) {
  const accepted = [];
  feed.subscribeToFixes(fix => accepted.push(fix.t - simulator.clock.now()));
  for (const skewMs of skewsMs) {
    jest.advanceTimersByTime(1000);
    simulator.gps.deliverFix({t: simulator.clock.now() + skewMs, lat: 47, lon: 11});
  }
  return accepted;
}

test('all listeners share one watch, which ends with the last of them', () => {
  const subscriptions = [feed.subscribeToFixes(jest.fn()), feed.subscribeToFixes(jest.fn())];
  subscriptions[0]();
  expect([watchPosition.mock.calls.length, simulator.gps.countWatchers()]).toEqual([1, 1]);
  subscriptions[1]();
  expect(simulator.gps.countWatchers()).toBe(0);
});

test('a watch that delivers no fix is replaced', () => {
  feed.subscribeToFixes(jest.fn());
  jest.advanceTimersByTime(WATCH_TIMEOUT_MS);
  expect([watchPosition.mock.calls.length, simulator.gps.countWatchers()]).toEqual([2, 1]);
});

test('a watch that reports an error is replaced at the next check', () => {
  feed.subscribeToFixes(jest.fn());
  const [, reportError] = watchPosition.mock.lastCall;
  reportError();
  jest.advanceTimersByTime(WATCH_CHECK_INTERVAL_MS);
  expect(watchPosition).toHaveBeenCalledTimes(2);
});

test('the location switch counts as off until a replacement watch survives a check', () => {
  const values = [];
  feed.isLocationOff.subscribe(() => values.push(feed.isLocationOff.getSnapshot()));
  simulator.gps.isSwitchedOn.setValue(false);
  feed.subscribeToFixes(jest.fn());
  jest.advanceTimersByTime(3 * WATCH_CHECK_INTERVAL_MS);
  expect(values).toEqual([true]);
  simulator.gps.isSwitchedOn.setValue(true);
  jest.advanceTimersByTime(2 * WATCH_CHECK_INTERVAL_MS);
  expect(values).toEqual([true, false]);
});

test('a watch is left running through a cold start of two minutes', () => {
  feed.subscribeToFixes(jest.fn());
  jest.advanceTimersByTime(120_000);
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test('a watch that delivers fixes is left running', () => {
  listAcceptedSkews(Array(100).fill(0));
  expect(watchPosition).toHaveBeenCalledTimes(1);
});

test.each([
  ['whileUsing', 2, 1],
  ['approximate', 1, 0],
  ['denied', 1, 0],
])(
  'a change of permission to %s starts %i watches and leaves %i',
  async (permission, ...expected) => {
    feed.subscribeToFixes(jest.fn());
    simulator.gps.permission.setValue(permission);
    await jest.advanceTimersByTimeAsync(0);
    expect([watchPosition.mock.calls.length, simulator.gps.countWatchers()]).toEqual(expected);
  },
);

test.each([
  ['a cached first fix is dropped', [-600_000, 0, 0], [0, 0]],
  ['one fix dated in the future is dropped', [0, 86_400_000, 0], [0, 0]],
  ['a wrong phone clock costs one fix', [300_000, 300_000, 300_000], [300_000, 300_000]],
])('%s', (_title, skewsMs, expected) => {
  expect(listAcceptedSkews(skewsMs)).toEqual(expected);
});
