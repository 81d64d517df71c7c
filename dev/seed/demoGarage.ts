import type {TaskKey} from '@roostline/core/garage/guidance/taskGuides';
import type {RecordDraft} from '@roostline/core/records/kinds';
import type {DemoBike} from './demoRider';

export interface DemoService {
  /** One of the bike's `readings`, which gives the service its date. */
  hours: number;
  tasks: TaskKey[];
  /** Quantities by part name. */
  parts: Record<string, number>;
  cost: number;
  notes?: string;
}

export interface DemoBikeHistory {
  bike: Omit<RecordDraft<'bikes'>, 'id' | 'createdAt'>;
  readingIntervalDays: number;
  /** Oldest first. */
  readings: number[];
  services: DemoService[];
}

/** The KTM is overdue, the Yamaha is due soon and the Honda is OK. */
export const DEMO_GARAGE: Record<DemoBike, DemoBikeHistory> = {
  ktm: {
    bike: {
      make: 'KTM',
      model: '300 EXC',
      year: 2024,
      type: 'enduro',
      engineCc: 293,
      stroke: '2T',
      vin: 'DEM0BKE300RM00214',
      frontTireSize: '90/90-21',
      rearTireSize: '140/80-18',
      startingHours: 0,
    },
    readingIntervalDays: 14,
    readings: [
      2, 4.2, 6.1, 9, 12.8, 16.1, 21, 25.3, 29.4, 34.6, 39.2, 44, 47.1, 49.6, 52.4, 55.8, 59, 62.3,
      65, 68.9, 72.6, 75.4, 78.2, 80.7, 83.6, 86.4,
    ],
    services: [
      {hours: 2, tasks: ['gearOil'], parts: {'Gear oil': 1}, cost: 16.9, notes: 'Run-in change.'},
      {hours: 21, tasks: ['gearOil'], parts: {'Gear oil': 1, 'Drain washer': 1}, cost: 18.4},
      {
        hours: 29.4,
        tasks: ['fork', 'pivots'],
        parts: {'Fork oil': 2, 'Waterproof grease': 1},
        cost: 52.7,
      },
      {
        hours: 39.2,
        tasks: ['sparkPlug', 'silencer'],
        parts: {'Spark plug': 1, 'Silencer packing': 1},
        cost: 31.5,
      },
      {
        hours: 44,
        tasks: ['gearOil'],
        parts: {'Gear oil': 1},
        cost: 16.9,
        notes: 'A little milky after the river crossing.',
      },
      {
        hours: 59,
        tasks: ['fork', 'shock', 'brakeFluid'],
        parts: {'Fork seal': 2, 'Bushing kit': 1, 'Brake fluid': 1},
        cost: 289,
        notes: 'Done by the suspension shop. The left seal was weeping.',
      },
      {
        hours: 65,
        tasks: ['gearOil', 'sparkPlug'],
        parts: {'Gear oil': 1, 'Spark plug': 1},
        cost: 27.8,
      },
      {
        hours: 78.2,
        tasks: ['piston', 'coolant', 'silencer', 'pivots'],
        parts: {'Piston kit': 1, 'Top-end gaskets': 1, Coolant: 2, 'Silencer packing': 1},
        cost: 274.6,
        notes: 'Cylinder looks good. No play in the big end.',
      },
    ],
  },
  yamaha: {
    bike: {
      make: 'Yamaha',
      model: 'YZ250F',
      year: 2023,
      type: 'motocross',
      engineCc: 250,
      stroke: '4T',
      frontTireSize: '80/100-21',
      rearTireSize: '110/90-19',
      startingHours: 8,
    },
    readingIntervalDays: 21,
    readings: [
      9.4, 11.2, 13.9, 16.5, 19.8, 22.6, 24.9, 27.4, 30, 32.2, 34.5, 36.4, 38.5, 40.1, 41.9, 43.6,
    ],
    services: [
      {
        hours: 16.5,
        tasks: ['engineOil', 'oilFilter', 'pivots', 'silencer'],
        parts: {'Engine oil': 1, 'Oil filter': 1, 'Silencer packing': 1},
        cost: 49.3,
      },
      {
        hours: 30,
        tasks: ['engineOil', 'valveClearance', 'fork', 'brakeFluid'],
        parts: {'Engine oil': 1, 'Fork oil': 2, 'Brake fluid': 1},
        cost: 68.2,
        notes: 'All four valves within limits.',
      },
      {hours: 32.2, tasks: ['oilFilter'], parts: {'Oil filter': 1}, cost: 8.9},
      {
        hours: 38.5,
        tasks: ['piston', 'shock', 'pivots', 'silencer', 'coolant'],
        parts: {'Piston kit': 1, 'Cam chain': 1, 'Top-end gaskets': 1},
        cost: 462,
      },
    ],
  },
  honda: {
    bike: {
      make: 'Honda',
      model: 'CRF450R',
      year: 2025,
      type: 'motocross',
      engineCc: 450,
      stroke: '4T',
      frontTireSize: '80/100-21',
      rearTireSize: '120/80-19',
      startingHours: 0,
    },
    readingIntervalDays: 21,
    readings: [1.5, 3.2, 4.6, 6.3, 7.7, 9.4, 10.6, 12],
    services: [
      {
        hours: 1.5,
        tasks: ['engineOil', 'oilFilter'],
        parts: {'Engine oil': 2, 'Oil filter': 1},
        cost: 38.7,
        notes: 'Run-in change. Spokes tightened.',
      },
      {
        hours: 9.4,
        tasks: ['engineOil', 'oilFilter', 'pivots'],
        parts: {'Engine oil': 2, 'Oil filter': 1},
        cost: 38.7,
      },
    ],
  },
};
