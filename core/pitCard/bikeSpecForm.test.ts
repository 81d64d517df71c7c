import {createBikeSpecForm} from './bikeSpecForm';

const spec = {
  gearOilL: 0.8,
  premixRatio: 60,
  torques: [
    {fastener: 'Rear axle', torqueNm: 80},
    {fastener: 'Drain plug', torqueNm: 20},
  ],
};

test('an untouched imperial form yields the stored values', () => {
  const {schema, defaultValues} = createBikeSpecForm('imperial', spec);
  expect(schema.parse(defaultValues)).toEqual(spec);
});

test('removing a torque leaves the next one exact', () => {
  const {schema, defaultValues} = createBikeSpecForm('imperial', spec);
  const {torques} = schema.parse({...defaultValues, torques: defaultValues.torques.slice(1)});
  expect(torques).toEqual([{fastener: 'Drain plug', torqueNm: 20}]);
});

test('a bolt without a torque has an error on that field', () => {
  const {schema, defaultValues} = createBikeSpecForm('metric', undefined);
  const {error} = schema.safeParse({
    ...defaultValues,
    torques: [{fastener: 'Axle', torqueText: ''}],
  });
  expect(error.issues).toMatchObject([
    {path: ['torques', 0, 'torqueText'], message: 'Enter the torque'},
  ]);
});
