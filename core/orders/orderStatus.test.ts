import {ORDER_STATUSES} from './order';
import {buildTimeline, canChangeStatus} from './orderStatus';

function buildOrder(...statuses) {
  return {status: statuses.at(-1), history: statuses.map(status => ({status, at: 'a time'}))};
}

test.each(['delivered', 'cancelled', 'failed'])('%s is final', status => {
  expect(ORDER_STATUSES.filter(next => canChangeStatus(status, next))).toEqual([]);
});

test('a status never moves backward', () => {
  const allowed = ORDER_STATUSES.filter(next => canChangeStatus('shipped', next));
  expect(allowed).toEqual(['delivered', 'cancelled', 'failed']);
});

test('a skipped status is reached, with no time', () => {
  expect(buildTimeline(buildOrder('draft', 'submitted', 'shipped')).slice(2)).toEqual([
    {status: 'confirmed', isReached: true},
    {status: 'shipped', isReached: true, at: 'a time'},
    {status: 'delivered', isReached: false},
  ]);
});

test('a failed order has no future steps', () => {
  const timeline = buildTimeline(buildOrder('draft', 'submitted', 'failed'));
  expect(timeline.map(step => step.status)).toEqual(['draft', 'submitted', 'failed']);
});
