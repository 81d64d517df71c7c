import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {getBikeSpecId} from '@roostline/core/records/pitCard';
import {randomUUID} from 'node:crypto';
import {LANDSCAPE, expect, test} from '../support/browserTest';
import {buildBike, buildReading} from '../support/builders';
import {expectFact, openCardOffline, putSettings, putSetup} from '../support/pitCardDriver';

test.use({viewport: LANDSCAPE});

const VIN = 'VBKEXG405RM123456';

function buildYamaha() {
  return buildBike({make: 'Yamaha', model: 'YZ250F', stroke: '4T', startingHours: 43.6});
}

test('each bike shows its hours, next job and tires, one tap apart', async ({phone, rider}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  await rider.putRecord('servicePlans', {
    id: randomUUID(),
    bikeId: bike.id,
    task: 'Gear oil',
    intervalHours: 20,
  });
  await rider.putRecord('hourReadings', buildReading(bike.id, {hours: 21.4}));
  await rider.putRecord('tireSetups', {
    id: randomUUID(),
    bikeId: bike.id,
    position: 'front',
    tireModelId: 'unlisted',
    fittedAt: '2026-05-01',
    fittedHours: 0,
    pressureBar: 0.9,
  });
  await rider.putRecord('bikes', buildYamaha());
  await openCardOffline(phone, rider);
  await expectFact(phone, 'Hours', '21.4 h');
  await expectFact(phone, 'Next job · 1.4 h over', 'Gear oil');
  await expectFact(phone, 'Front tire · 90/90-21', '0.9 bar');
  await expect(phone.getText('Overdue')).toBeVisible();

  await phone.openTab('YZ250F');
  await expectFact(phone, 'Hours', '43.6 h');
  await expect(phone.getButton('Premix')).toHaveCount(0);
});

test('the card starts on the bike being ridden', async ({phone, rider}) => {
  await rider.putRecord('bikes', buildBike());
  const {id} = await rider.putRecord('bikes', buildYamaha());
  await phone.signIn(rider);
  await phone.evaluate(
    ({session}, bikeId) => session.state.getSnapshot().account.recorder.startRide({bikeId}),
    id,
  );
  await phone.pressButton('Pit card');
  await expectFact(phone, 'Hours', '43.6 h');
});

test('bike details are saved, and VIN and plate are copied with a tap', async ({phone, rider}) => {
  await rider.putRecord('bikes', buildBike({vin: VIN}));
  await openCardOffline(phone, rider);
  await phone.pressButton('Edit Pit card');
  await phone.pressDialogButton(/^Bike details/);
  await phone.pressButton('Add a torque');
  await phone.fillFields({
    'Gear oil': '15W-50',
    'Gear oil amount': '0,8',
    Premix: '1:60',
    Plate: 'RL-214',
    'Bolt 1': 'Rear axle',
  });
  await phone.pressButton('Save');
  await expect(phone.getText('Enter the torque')).toBeVisible();
  await phone.getField('Torque 1').fill('80');
  await phone.pressButton('Save');

  await expectFact(phone, 'Gear oil', '15W-50 · 0.8 L');
  await expectFact(phone, 'Premix', '60:1');
  await expect(phone.getText('80 Nm')).toBeVisible();
  await phone.getText(VIN).click();
  await phone.getText('RL-214').click();
  expect(await phone.listActions()).toEqual([
    {kind: 'copy', detail: VIN},
    {kind: 'copy', detail: 'RL-214'},
  ]);
});

test('a setup is saved, compared, made current and deleted', async ({phone, page, rider}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  await putSetup(rider, bike, {
    name: 'Wet roots',
    frontTeeth: 13,
    rearTeeth: 50,
    forkCompression: 18,
  });
  await openCardOffline(phone, rider);
  await phone.pressButton('Setups');
  await phone.pressButton('New setup');
  await phone.fillFields({Name: 'Sand', 'Fork compression': '10', 'Rear pressure': '0,7'});
  await phone.pressButton('Save');

  await phone.pressButton('Compare');
  await expect(phone.getText('2 differences')).toBeVisible();
  await expect(page.getByLabel('Fork compression differs: 18 clicks, 10 clicks')).toBeVisible();
  await expect(page.getByLabel('Rear sprocket is the same: 50 teeth')).toBeVisible();
  await phone.pressButton('Back');

  await phone.pressButton('Make current: Sand');
  await phone.pressButton('Back');
  await expectFact(phone, 'Fork compression', '10 clicks');
  await expectFact(phone, 'Gearing', '13 / 50');
  await expectFact(phone, 'Rear tire · 140/80-18', '0.7 bar');

  await phone.pressButton('Setups');
  await phone.pressButton('Edit Sand');
  await phone.pressButton('Delete setup');
  await phone.pressDialogButton('Delete');
  await expect(phone.getButton('Edit Wet roots')).toBeVisible();
  await expect(phone.getButton('Edit Sand')).toHaveCount(0);
});

test('premix is worked out in litres and in US gallons', async ({phone, page, rider}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  await rider.putRecord('bikeSpecs', {
    id: getBikeSpecId(bike.id),
    bikeId: bike.id,
    premixRatio: 50,
  });
  await openCardOffline(phone, rider);
  await phone.pressButton('Premix');
  await phone.getField('Fuel').fill('10,0');
  await expect(page.getByRole('group', {name: '200 ml'})).toBeVisible();

  await phone.openTab('US gallons');
  await phone.getField('Fuel').fill('5');
  await phone.chooseOption('32:1');
  await expect(page.getByRole('group', {name: '20 fl oz'})).toBeVisible();
});

test('sag is worked out from three measurements and saved to the setup', async ({
  phone,
  page,
  rider,
}) => {
  await putSetup(rider, await rider.putRecord('bikes', buildBike()), {
    name: 'Sand',
    forkRebound: 12,
  });
  await openCardOffline(phone, rider);
  await phone.pressButton('Sag');
  await phone.fillFields({'On the stand': '610', 'Bike alone': '575', 'With rider': '590'});
  await phone.pressButton('Save to Sand');
  await expect(phone.getText('Must be less than bike alone')).toBeVisible();
  await phone.getField('With rider').fill('505');
  await expect(page.getByRole('group', {name: 'Rider sag 105 mm'})).toBeVisible();
  await phone.pressButton('Save to Sand');
  await expectFact(phone, 'Rider sag', '105 mm');
  await expectFact(phone, 'Static sag', '35 mm');
  await expectFact(phone, 'Fork rebound', '12 clicks');
});

test('a rider in imperial units can measure sag in millimetres', async ({phone, rider}) => {
  await putSettings(rider, {units: 'imperial'});
  await rider.putRecord('bikes', buildBike());
  await openCardOffline(phone, rider);
  await phone.pressButton('Sag');
  await phone.pressButton('Use mm');
  await phone.fillFields({'On the stand': '610', 'Bike alone': '575', 'With rider': '505'});
  await phone.pressButton('Save to a new setup');
  await expectFact(phone, 'Rider sag', '4.13 in');
});

test('a ratio saved in the calculator appears on the card', async ({phone, rider}) => {
  await rider.putRecord('bikes', buildBike());
  await openCardOffline(phone, rider);
  await phone.pressButton('Premix');
  await phone.chooseOption('60:1');
  await phone.pressButton('Save 60:1 for this bike');
  await phone.pressButton('Back');
  await expectFact(phone, 'Premix', '60:1');
});

test('checks are added, reordered and removed', async ({phone, page, rider}) => {
  await openCardOffline(phone, rider);
  await phone.pressButton('Pre-ride');
  await phone.pressButton('Edit checklist');
  await phone.pressButton('Remove check 1');
  await phone.pressButton('Move check 2 up');
  await phone.pressButton('Add a check');
  await phone.getField('Check 10').fill('Transponder charged');
  await phone.pressButton('Save');
  const checks = page.getByRole('checkbox');
  await expect(checks).toHaveCount(10);
  await expect(checks.first()).toHaveText('Air filter oiled');
  await expect(checks.last()).toHaveText('Transponder charged');
});

test('ticks belong to one bike, survive a cold start and clear the next day', async ({
  phone,
  rider,
}) => {
  await rider.putRecord('bikes', buildBike());
  await rider.putRecord('bikes', buildYamaha());
  await openCardOffline(phone, rider);
  await phone.pressButton('Pre-ride');
  await phone.getText('Tire pressures').click();
  await phone.pressButton('Back');
  await phone.openTab('YZ250F');
  await phone.pressButton('Pre-ride');
  await expect(phone.getText('0 of 10 checked')).toBeVisible();

  await phone.restart();
  await phone.pressButton('Pit card');
  await phone.pressButton('Pre-ride');
  await expect(phone.getText('1 of 10 checked')).toBeVisible();
  await phone.advanceClock(2 * MS_PER_DAY);
  await expect(phone.getText('0 of 10 checked')).toBeVisible();
});

test('a form says so when its bike is deleted on another phone', async ({phone, rider}) => {
  const bike = await rider.putRecord('bikes', buildBike());
  await phone.signIn(rider);
  await phone.pressButton('Pit card');
  await phone.pressButton('Add bike details');
  await rider.http.delete(`/bikes/${bike.id}`);
  await phone.syncNow();
  await expect(phone.getText('This bike was deleted')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getButton('Add a bike')).toBeVisible();
});
