import {randomUUID} from 'node:crypto';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike} from '../../test/support/builders';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {selectCurrentSetup} from '../pitCard/selectors';
import {saveSetup} from '../pitCard/setupEdits';
import {saveTire} from './tireEdits';

const stack = setUpStack();
let phone;
let bikeId;

beforeEach(async () => {
  const rider = await signInRider(stack);
  bikeId = (await rider.putRecord('bikes', buildBike())).id;
  phone = await startTestPhone(stack, rider.email);
  phone.dispatch(saveSetup({id: randomUUID(), bikeId, name: 'Sand', rearPressureBar: 0.9}));
});

function fitTire(overrides) {
  const tire = {position: 'rear', tireModelId: 'unlisted', fittedAt: '2026-05-01', fittedHours: 0};
  phone.dispatch(saveTire({id: randomUUID(), bikeId, ...tire, ...overrides}));
}

function getCurrentSetup() {
  return selectCurrentSetup(phone.getState(), bikeId);
}

test('the pressure of the fitted tire replaces that of the current setup', () => {
  fitTire({pressureBar: 0.7});
  expect(getCurrentSetup().rearPressureBar).toBe(0.7);
});

test('a setup without a pressure for that wheel gains none', () => {
  fitTire({position: 'front', pressureBar: 0.7});
  expect(getCurrentSetup().frontPressureBar).toBeUndefined();
});

test('an earlier tire does not change the setup', () => {
  fitTire({pressureBar: 0.9});
  fitTire({pressureBar: 0.7, fittedAt: '2026-01-01'});
  expect(getCurrentSetup().rearPressureBar).toBe(0.9);
});

test('a mousse does not change the setup', () => {
  fitTire({hasMousse: true});
  expect(getCurrentSetup().rearPressureBar).toBe(0.9);
});
