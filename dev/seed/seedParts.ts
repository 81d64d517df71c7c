import {randomUUID} from 'node:crypto';
import {partPageSchema, tirePageSchema} from '@roostline/core/api/catalogue';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {formatPartName} from '@roostline/core/catalogue/part';
import type {TireSetup} from '@roostline/core/records/parts';
import {getBikeTireSize} from '@roostline/core/tires/tireHistory';
import {advanceOrder} from '../../server/orders/advanceOrder';
import {getOrderModel} from '../../server/orders/orderStore';
import {findRecords} from '../../server/records/findRecords';
import {controlRetailer} from '../retailer/controlRetailer';
import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import {DEMO_GARAGE} from './demoGarage';
import {type DemoBike, getDemoBikeId} from './demoRider';

/** `fittedHours` is one of the bike's readings. */
type DemoFitting = {bike: DemoBike; model: string} & Pick<
  TireSetup,
  'position' | 'fittedHours' | 'pressureBar' | 'hasMousse'
>;

const DEMO_FITTINGS: DemoFitting[] = [
  {bike: 'ktm', position: 'front', model: 'Granite', fittedHours: 2, pressureBar: 0.9},
  {bike: 'ktm', position: 'front', model: 'Forest', fittedHours: 52.4, pressureBar: 0.9},
  {bike: 'ktm', position: 'rear', model: 'Granite', fittedHours: 2, pressureBar: 0.85},
  {bike: 'ktm', position: 'rear', model: 'Forest', fittedHours: 29.4, pressureBar: 0.8},
  {bike: 'ktm', position: 'rear', model: 'Drift', fittedHours: 52.4, hasMousse: true},
  {bike: 'ktm', position: 'rear', model: 'Bog Claw', fittedHours: 75.4, hasMousse: true},
  {bike: 'yamaha', position: 'front', model: 'Loam', fittedHours: 24.9, pressureBar: 0.85},
  {bike: 'yamaha', position: 'rear', model: 'Allround', fittedHours: 9.4, pressureBar: 0.85},
  {bike: 'yamaha', position: 'rear', model: 'Slate', fittedHours: 24.9, pressureBar: 0.9},
  {bike: 'yamaha', position: 'rear', model: 'Loam', fittedHours: 36.4, pressureBar: 0.8},
  {bike: 'honda', position: 'front', model: 'Holeshot', fittedHours: 6.3, pressureBar: 0.85},
  {bike: 'honda', position: 'rear', model: 'Holeshot', fittedHours: 6.3, pressureBar: 0.8},
];

/** Search text and quantity. */
const ORDERED_PARTS = {'gear oil': 2, 'fork seal': 1, 'fork oil': 1};
const STATUS_AGES_DAYS = [
  ['draft', 9],
  ['submitted', 9],
  ['confirmed', 8.99],
  ['shipped', 8.1],
  ['delivered', 5.2],
] as const;
const SHIP_TO = {
  name: 'Demo Rider',
  line1: '14 Paddock Lane',
  city: 'Sampleton',
  postalCode: '63000',
  country: 'FR',
};

async function seedFitting(
  {context}: Stack,
  rider: ApiRider,
  {bike, model, ...fields}: DemoFitting,
): Promise<void> {
  const bikeId = getDemoBikeId(rider, bike);
  const size = getBikeTireSize(DEMO_GARAGE[bike].bike, fields.position);
  const params = {q: model, size, position: fields.position};
  const [tire] = tirePageSchema.parse((await rider.http.get('/tires', {params})).data).items;
  const [reading] = await findRecords(context.database, 'hourReadings', {
    where: {ownerId: rider.id, bikeId, hours: fields.fittedHours},
  });
  if (!tire || !reading) {
    throw new Error(`No ${model} in ${size}, or no reading of ${fields.fittedHours} on ${bike}`);
  }
  await rider.putRecord('tireSetups', {
    ...fields,
    id: randomUUID(),
    bikeId,
    size,
    tireModelId: tire.id,
    tireName: formatPartName(tire),
    terrain: tire.terrain[0],
    fittedAt: toCalendarDate(reading.readAt),
  });
}

/** Places a real order at the stand-in retailer, has it delivered, and then backdates it. */
async function seedDeliveredOrder(stack: Stack, rider: ApiRider): Promise<void> {
  const id = randomUUID();
  const items = await Promise.all(
    Object.entries(ORDERED_PARTS).map(async ([q, qty]) => {
      const params = {bikeId: getDemoBikeId(rider, 'ktm'), q};
      const [part] = partPageSchema.parse((await rider.http.get('/parts', {params})).data).items;
      return {sku: part?.sku, qty};
    }),
  );
  await rider.http.post(
    '/orders',
    {id, items, shipTo: SHIP_TO},
    {validateStatus: status => status === 200},
  );
  await controlRetailer(stack, 'deliver', id);
  await advanceOrder(stack.context, id);

  const getPastDate = (ageDays: number): Date => new Date(stack.clock.now() - ageDays * MS_PER_DAY);
  const history = STATUS_AGES_DAYS.map(([status, ageDays]) => ({
    status,
    at: getPastDate(ageDays).toISOString(),
  }));
  const createdAt = getPastDate(STATUS_AGES_DAYS[0][1]);
  await getOrderModel(stack.context.database).update({history, createdAt}, {where: {id}});
}

export async function seedParts(stack: Stack, rider: ApiRider): Promise<void> {
  await Promise.all(DEMO_FITTINGS.map(fitting => seedFitting(stack, rider, fitting)));
  await seedDeliveredOrder(stack, rider);
}
