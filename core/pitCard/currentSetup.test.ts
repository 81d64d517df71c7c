import fc from 'fast-check';
import {findCurrentSetup, stampActivation} from './currentSetup';

const timeMs = fc.integer({min: 0, max: 5});
const setupLists = fc.uniqueArray(
  fc.record({id: fc.uuid(), activatedAt: timeMs.map(time => new Date(time).toISOString())}),
  {selector: setup => setup.id},
);

test('a setup that was never activated is not current', () => {
  expect(findCurrentSetup([{id: 'a'}])).toBeUndefined();
});

test('the current setup does not depend on the order of the records', () => {
  fc.assert(
    fc.property(setupLists, setups => {
      expect(findCurrentSetup([...setups].reverse())).toBe(findCurrentSetup(setups));
    }),
  );
});

test('activation makes a setup current whatever the clock says', () => {
  fc.assert(
    fc.property(setupLists, timeMs, (setups, nowMs) => {
      const activated = {id: 'z', activatedAt: stampActivation(setups, nowMs)};
      expect(findCurrentSetup([...setups, activated])).toBe(activated);
    }),
  );
});
