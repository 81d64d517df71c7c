import {createSetupForm} from './setupForm';

const setup = {
  name: 'Sand',
  forkRebound: 0,
  shockHighSpeedTurns: 1.25,
  riderSagMm: 108,
  rearPressureBar: 0.8,
  jetting: 'Map 2',
};

test('an untouched imperial form yields the stored values', () => {
  const {schema, defaultValues} = createSetupForm('imperial', setup, []);
  expect(schema.parse(defaultValues)).toEqual(setup);
});

test('a name that the bike already uses is refused in any letter case', () => {
  const {schema, defaultValues} = createSetupForm('metric', setup, ['Wet roots']);
  const {error} = schema.safeParse({...defaultValues, name: ' WET ROOTS '});
  expect(error.issues).toMatchObject([{path: ['name']}]);
});

test('a blanked field overrides the stored value when merged', () => {
  const {schema, defaultValues} = createSetupForm('metric', setup, []);
  const settings = schema.parse({...defaultValues, riderSagMm: '', jetting: ' '});
  expect({...setup, ...settings}).toEqual({...setup, riderSagMm: undefined, jetting: undefined});
});
