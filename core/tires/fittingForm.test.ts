import {buildBike} from '../../test/support/builders';
import {buildTireSetup} from '../../test/support/partsFixtures';
import {buildHourLedger} from '../garage/hourLedger';
import {createFittingSchema, toFittingValues} from './fittingForm';

const bike = buildBike({startingHours: 12});
const setup = buildTireSetup(bike.id, {tireName: 'Loam', size: '110/100-18', pressureBar: 0.85});

function submitForm(units, changes) {
  const schema = createFittingSchema(setup, buildHourLedger(bike, [], []));
  return schema.safeParse({...toFittingValues(setup, units), ...changes});
}

test('stores a pressure typed in psi as bar', () => {
  const {data} = submitForm('metric', {inflation: 'imperial', pressure: '12,5'});
  expect(data.pressureBar).toBeCloseTo(0.862, 3);
});

test('keeps an untouched pressure exactly', () => {
  expect(submitForm('imperial', {}).data.pressureBar).toBe(0.85);
});

test('stores no pressure for a mousse', () => {
  const {data} = submitForm('metric', {inflation: 'mousse', pressure: 'ignored'});
  expect(data).toMatchObject({hasMousse: true, pressureBar: undefined});
});

test('rejects a psi value typed as bar', () => {
  expect(submitForm('metric', {pressure: '12'}).error.issues).toMatchObject([
    {path: ['pressure'], message: 'That pressure is too high. Check the unit'},
  ]);
});

test('rejects hours above the meter', () => {
  const {error} = submitForm('metric', {fittedHours: '12.1'});
  expect(error.issues).toMatchObject([{path: ['fittedHours']}]);
});
