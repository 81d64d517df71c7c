import {createFormatter} from '../units/createFormatter';
import {computeOilMl, premixRatioTextSchema} from './premix';

test('10 L at 50:1 takes 200 ml', () => {
  expect(computeOilMl(10, 50)).toBe(200);
});

test('1 US gallon at 32:1 takes 4 fl oz', () => {
  const {toStoredValue, formatQuantity} = createFormatter('imperial');
  const oilMl = computeOilMl(toStoredValue('fuelL', 1), 32);
  expect(formatQuantity('volumeMl', oilMl).text).toBe('4 fl oz');
});

test.each(['40', '40:1', ' 40 : 1 ', '1:40', '2.5%', '2,5 %'])('reads "%s" as 40:1', text => {
  expect(premixRatioTextSchema.parse(text)).toBe(40);
});

test.each(['2', '500', '0%', '50:2', '1:', 'rich'])('refuses the ratio "%s"', text => {
  expect(premixRatioTextSchema.safeParse(text).success).toBe(false);
});
