import fc from 'fast-check';
import {z} from 'zod';
import {displayUnits} from '../units/conversions';
import {createQuantityInput} from './quantityInput';

const pressureField = z.number().max(5, 'Too high').optional();

function parsePsi(text) {
  return createQuantityInput('imperial', 'pressureBar', pressureField, 0.9).schema.safeParse(text);
}

test('untouched text yields the stored value exactly, in any unit', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('metric', 'imperial'),
      fc.constantFrom(...Object.keys(displayUnits)),
      fc.double({min: 0, max: 100_000, noNaN: true}),
      (units, quantity, storedValue) => {
        const input = createQuantityInput(units, quantity, z.number(), storedValue);
        expect(input.schema.parse(input.initialText)).toBe(storedValue);
      },
    ),
  );
});

test('edited text is converted to the stored unit', () => {
  expect(parsePsi(' 14,5 ').data).toBeCloseTo(1, 3);
});

test('blank text clears the value', () => {
  expect(parsePsi(' ')).toEqual({success: true, data: undefined});
});

test('the limit of the field applies to the converted value', () => {
  expect(parsePsi('72').success).toBe(true);
  expect(parsePsi('73').error.issues[0].message).toBe('Too high');
});

test('the limit of the field resolves an ambiguous separator', () => {
  expect(parsePsi('14.504').data).toBeCloseTo(1, 3);
});
