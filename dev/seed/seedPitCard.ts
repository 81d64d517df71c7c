import {addCalendarDays, toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {deriveId} from '@roostline/core/records/deriveId';
import type {RecordDraft} from '@roostline/core/records/kinds';
import {getBikeSpecId} from '@roostline/core/records/pitCard';
import type {ApiRider} from '../server/signInRider';
import type {Stack} from '../server/startStack';
import {type DemoBike, getDemoBikeId} from './demoRider';

// Plausible sample figures, not manufacturers' specifications.

interface DemoBikeDetails {
  spec: Omit<RecordDraft<'bikeSpecs'>, 'id' | 'bikeId'>;
  /** The first is the current one. */
  setups: Omit<RecordDraft<'bikeSetups'>, 'id' | 'bikeId'>[];
}

const KTM_BASE_SETUP = {
  frontTeeth: 13,
  rearTeeth: 50,
  jetting: 'Map 1',
  forkCompression: 15,
  forkRebound: 15,
  shockCompression: 15,
  shockHighSpeedTurns: 2,
  shockRebound: 15,
  staticSagMm: 37,
  riderSagMm: 108,
};

const YAMAHA_BASE_SETUP = {
  frontTeeth: 13,
  rearTeeth: 50,
  jetting: 'Standard map',
  forkCompression: 11,
  forkRebound: 10,
  forkHeightMm: 5,
  shockCompression: 10,
  shockHighSpeedTurns: 1,
  shockRebound: 12,
  staticSagMm: 35,
  riderSagMm: 102,
};

const BIKE_DETAILS: Record<DemoBike, DemoBikeDetails> = {
  ktm: {
    spec: {
      plate: 'RL-214-MX',
      fuel: '98 octane',
      engineOil: 'Full synthetic',
      gearOil: '15W-50',
      gearOilL: 0.8,
      premixRatio: 60,
      sparkPlug: 'BR7ES · 0.6 mm',
      torques: [
        {fastener: 'Rear axle nut', torqueNm: 80},
        {fastener: 'Front axle', torqueNm: 35},
        {fastener: 'Top triple clamp', torqueNm: 17},
        {fastener: 'Bottom triple clamp', torqueNm: 12},
        {fastener: 'Gear oil drain plug', torqueNm: 20},
      ],
      notes: 'Spare plug and master link are taped behind the headlight.',
    },
    setups: [
      {...KTM_BASE_SETUP, name: 'Dry forest'},
      {
        ...KTM_BASE_SETUP,
        name: 'Wet roots',
        jetting: 'Map 2',
        rearTeeth: 52,
        forkCompression: 20,
        shockCompression: 19,
        frontPressureBar: 0.7,
        notes: 'Soft and slow. Stay in third.',
      },
      {
        ...KTM_BASE_SETUP,
        name: 'Sand',
        frontTeeth: 14,
        forkCompression: 10,
        shockRebound: 11,
        riderSagMm: 112,
      },
    ],
  },
  yamaha: {
    spec: {
      fuel: '98 octane',
      engineOil: '10W-40',
      engineOilL: 0.75,
      sparkPlug: 'LMAR8E-J',
      torques: [
        {fastener: 'Rear axle nut', torqueNm: 135},
        {fastener: 'Oil drain bolt', torqueNm: 20},
      ],
    },
    setups: [
      {...YAMAHA_BASE_SETUP, name: 'Hardpack'},
      {...YAMAHA_BASE_SETUP, name: 'Sand', rearTeeth: 51, forkCompression: 7, forkHeightMm: 0},
    ],
  },
  honda: {
    spec: {fuel: '98 octane', engineOil: '10W-30', engineOilL: 1.05},
    setups: [
      {
        name: 'Stock',
        frontTeeth: 13,
        rearTeeth: 49,
        forkCompression: 13,
        forkRebound: 12,
        riderSagMm: 105,
      },
    ],
  },
};

async function seedRiderDetails(stack: Stack, rider: ApiRider): Promise<void> {
  const today = toCalendarDate(stack.clock.now());
  await rider.putRecord('settings', {
    id: deriveId(rider.id, 'settings'),
    displayName: 'Demo Rider',
    // 555-0100 to 555-0199 are reserved for fiction.
    emergencyContact: 'Sam (partner) +1 202 555 0142',
    units: 'metric',
    currency: 'EUR',
    notificationsEnabled: true,
  });
  await rider.putRecord('healthNotes', {
    id: deriveId(rider.id, 'healthNotes'),
    bloodGroup: 'O+',
    allergies: 'Penicillin',
    medication: 'Inhaler',
    conditions: 'Asthma',
    insurer: 'Vitacare 48213',
  });
  await rider.putRecord('racePapers', {
    id: deriveId(rider.id, 'racePapers'),
    raceNumber: '214',
    raceClass: 'E3 Clubman',
    club: 'Ridge Valley MC',
    transponder: '7741902',
    licence: 'EN-20418',
    licenceExpiry: addCalendarDays(today, 19),
    insurance: 'MS-553-0917',
    insuranceExpiry: addCalendarDays(today, 230),
  });
}

async function seedBikeDetails(stack: Stack, rider: ApiRider, bike: DemoBike): Promise<void> {
  const bikeId = getDemoBikeId(rider, bike);
  const {spec, setups} = BIKE_DETAILS[bike];
  await rider.putRecord('bikeSpecs', {...spec, id: getBikeSpecId(bikeId), bikeId});
  for (const [index, setup] of setups.entries()) {
    await rider.putRecord('bikeSetups', {
      ...setup,
      id: deriveId(bikeId, setup.name),
      bikeId,
      activatedAt: new Date(stack.clock.now() - (index + 1) * 7 * MS_PER_DAY).toISOString(),
    });
  }
}

export async function seedPitCard(stack: Stack, rider: ApiRider): Promise<void> {
  await seedRiderDetails(stack, rider);
  for (const bike of Object.keys(BIKE_DETAILS) as DemoBike[]) {
    await seedBikeDetails(stack, rider, bike);
  }
}
