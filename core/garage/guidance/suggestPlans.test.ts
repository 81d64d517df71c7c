import fc from 'fast-check';
import {buildSummary} from '../../../test/support/garageRecords';
import {findTaskKey} from './findTaskKey';
import {suggestPlans} from './suggestPlans';

const bikeClasses = fc.record({
  stroke: fc.constantFrom('2T', '4T'),
  type: fc.constantFrom('motocross', 'enduro', 'other'),
  engineCc: fc.integer({min: 49, max: 700}),
});

function findSuggestion(bikeClass, use, taskKey) {
  return suggestPlans(bikeClass, use).find(suggestion => suggestion.taskKey === taskKey);
}

test.each(['motocross', 'enduro', 'other'])(
  'a %s four-stroke gets an oil change every 15 h',
  type => {
    expect(
      findSuggestion({stroke: '4T', type, engineCc: 250}, 'normal', 'engineOil'),
    ).toMatchObject({intervalHours: 15, isSelected: true});
  },
);

test('a two-stroke gets gear oil instead of engine oil and valves', () => {
  const taskKeys = suggestPlans({stroke: '2T', type: 'enduro', engineCc: 293}, 'normal').map(
    ({taskKey}) => taskKey,
  );
  expect(taskKeys.filter(key => ['gearOil', 'engineOil', 'valveClearance'].includes(key))).toEqual([
    'gearOil',
  ]);
});

test.each(['airFilter', 'chainCare'])('the chore %s is offered unselected', taskKey => {
  expect(
    findSuggestion({stroke: '4T', type: 'motocross', engineCc: 450}, 'race', taskKey).isSelected,
  ).toBe(false);
});

test('no suggestion is due on the day a bike is added', () => {
  fc.assert(
    fc.property(bikeClasses, fc.constantFrom('normal', 'race'), (bikeClass, use) => {
      const plans = suggestPlans(bikeClass, use);
      expect(buildSummary({bike: {startingHours: 12}, plans, today: '2026-01-01'}).status).toBe(
        'ok',
      );
    }),
  );
});

test('racing never lengthens an interval', () => {
  fc.assert(
    fc.property(bikeClasses, bikeClass => {
      for (const {taskKey, intervalHours = 0} of suggestPlans(bikeClass, 'normal')) {
        expect(findSuggestion(bikeClass, 'race', taskKey).intervalHours ?? 0).toBeLessThanOrEqual(
          intervalHours,
        );
      }
    }),
  );
});

test.each([
  [{task: 'OIL CHANGE'}, 'engineOil'],
  [{task: 'Top end', taskKey: 'piston'}, 'piston'],
  [{task: 'Wash', taskKey: 'constructor'}, undefined],
])('the guide for %j is %s', (plan, expected) => {
  expect(findTaskKey(plan)).toBe(expected);
});
