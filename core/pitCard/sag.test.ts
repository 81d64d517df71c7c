import fc from 'fast-check';
import {bikeSetupSchema} from '../records/pitCard';
import {createFormatter} from '../units/createFormatter';
import {computeSag, createSagSchema, getSagAdvice} from './sag';

test('both sags are measured from full extension', () => {
  expect(computeSag({extendedMm: 610, bikeAloneMm: 575, withRiderMm: 505})).toEqual({
    sag: {staticSagMm: 35, riderSagMm: 105},
  });
});

test.each([
  [575, 610, 505, 'bikeAloneMm'],
  [610, 505, 575, 'withRiderMm'],
  [610, 575, 50, 'withRiderMm'],
])('%d, %d and %d mm are refused at %s', (extendedMm, bikeAloneMm, withRiderMm, field) => {
  expect(computeSag({extendedMm, bikeAloneMm, withRiderMm})).toMatchObject({field});
});

test('every computed sag can be saved to a setup', () => {
  const lengthMm = fc.double({min: 300, max: 700, noNaN: true});
  const sagSchema = bikeSetupSchema.pick({staticSagMm: true, riderSagMm: true});
  fc.assert(
    fc.property(lengthMm, lengthMm, lengthMm, (extendedMm, bikeAloneMm, withRiderMm) => {
      const {sag} = computeSag({extendedMm, bikeAloneMm, withRiderMm});
      fc.pre(sag !== undefined);
      expect(sagSchema.safeParse(sag).success).toBe(true);
    }),
  );
});

test.each([
  [35, 120, 'Add spring preload'],
  [35, 90, 'Back off the spring preload'],
  [20, 105, 'too soft'],
  [50, 105, 'too stiff'],
  [40, 110.2, 'both look right'],
])('static sag %d mm with rider sag %d mm advises "%s"', (staticSagMm, riderSagMm, expected) => {
  expect(getSagAdvice({staticSagMm, riderSagMm})).toContain(expected);
});

test('eighths of an inch are read with either decimal mark', () => {
  const texts = {extendedMm: '23.875', bikeAloneMm: '22,625 ', withRiderMm: '19.875'};
  expect(createSagSchema(createFormatter('imperial')).parse(texts)).toEqual({
    staticSagMm: expect.closeTo(31.75),
    riderSagMm: expect.closeTo(101.6),
  });
});
