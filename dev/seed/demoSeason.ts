import type {TrailName} from '../practiceArea/trails';
import type {DemoBike} from './demoRider';
import type {EventAnnotation} from './uploadRide';

export interface Outing {
  /** Counts weekends back from the latest. Undefined means yesterday. */
  weeksAgo?: number;
  isSunday?: boolean;
  name: string;
  notes?: string;
}

export interface TrailOuting extends Outing {
  /** Ridden one after another. */
  trails: TrailName[];
  stops?: (EventAnnotation & {atKm: number; minutes: number})[];
  /** In order. One with `atKm` adds a spur; one without labels a dead end that the trail has. */
  turnarounds?: (EventAnnotation & {atKm?: number})[];
}

export interface CircuitOuting extends Outing {
  bike: DemoBike;
  /** The laps of each moto. Recording is paused between motos. */
  lapCounts: number[];
}

/** The KTM's rides. */
export const TRAIL_OUTINGS: TrailOuting[] = [
  {
    name: 'Ridge scouting',
    notes:
      'Looking for a new line for the club run. Greasy roots below the saddle; 0.8 bar in the rear was about right.',
    trails: ['ridgeScouting'],
    stops: [
      {atKm: 7.4, minutes: 5.2, label: 'repair', note: 'Straightened the gear lever'},
      {atKm: 14.6, minutes: 3.4, label: 'photo'},
    ],
    turnarounds: [
      {label: 'deadEnd', note: 'Quarry gate is locked'},
      {label: 'blocked', note: 'Landslide across the track'},
      {label: 'wrongTurn'},
    ],
  },
  {
    weeksAgo: 0,
    name: 'Grand loop with the club',
    notes: 'Six of us. The ford is knee deep after the rain.',
    trails: ['grandLoop', 'ridgeLoop'],
    stops: [
      {atKm: 10.5, minutes: 6, label: 'rest', note: 'Regrouped after the ford'},
      {atKm: 23.3, minutes: 11, label: 'fuel'},
      {atKm: 29, minutes: 2.5, label: 'photo'},
    ],
  },
  {
    weeksAgo: 1,
    isSunday: true,
    name: 'Forest loop',
    trails: ['forestLoop'],
    stops: [{atKm: 4.1, minutes: 2}],
  },
  {
    weeksAgo: 2,
    name: 'Rock garden practice',
    trails: ['passLoop'],
    stops: [
      {atKm: 6.8, minutes: 4.3, label: 'crash', note: 'Front tucked on a wet slab. No damage.'},
    ],
    turnarounds: [{atKm: 5.2, label: 'tooHard', note: 'Second step needs a run-up'}],
  },
  {
    weeksAgo: 2,
    isSunday: true,
    name: 'Moor crossing',
    trails: ['moorCrossing'],
    stops: [{atKm: 5, minutes: 3, label: 'photo'}],
  },
  {
    weeksAgo: 4,
    name: 'Ridge and pass',
    trails: ['ridgeLoop', 'passLoop'],
    stops: [{atKm: 12.8, minutes: 9, label: 'fuel'}],
  },
  {weeksAgo: 5, isSunday: true, name: 'Quarry climb', trails: ['forestLoop', 'quarryClimb']},
  {
    weeksAgo: 6,
    name: 'Three valleys',
    notes: 'Longest day of the season. Used 5.5 L.',
    trails: ['ridgeLoop', 'grandLoop', 'moorCrossing'],
    stops: [
      {atKm: 12.8, minutes: 8, label: 'fuel'},
      {atKm: 27, minutes: 14, label: 'repair', note: 'Pinched the front tube'},
    ],
    turnarounds: [{atKm: 21, label: 'wrongTurn'}],
  },
  {
    weeksAgo: 7,
    name: 'Rock garden and pass',
    trails: ['passLoop'],
    stops: [{atKm: 5.6, minutes: 4, label: 'rest'}],
  },
  {
    weeksAgo: 9,
    name: 'Grand loop',
    trails: ['grandLoop'],
    turnarounds: [{atKm: 8, label: 'blocked', note: 'Beech down across the trail'}],
  },
  {
    weeksAgo: 10,
    isSunday: true,
    name: 'Lookout and back by the orchard',
    trails: ['ridgeLoop'],
    stops: [{atKm: 5.5, minutes: 5, label: 'photo'}],
  },
  {
    weeksAgo: 12,
    name: 'Enduro training',
    trails: ['forestLoop', 'passLoop'],
    stops: [{atKm: 7.8, minutes: 6, label: 'rest'}],
  },
  {
    weeksAgo: 14,
    name: 'Mud day',
    trails: ['forestLoop'],
    turnarounds: [{atKm: 3.4, label: 'tooHard'}],
  },
  {weeksAgo: 16, name: 'Out to the ford', trails: ['moorCrossing']},
  {
    weeksAgo: 18,
    name: 'Ridge loop',
    trails: ['ridgeLoop'],
    stops: [{atKm: 8, minutes: 3, label: 'rest'}],
  },
  {weeksAgo: 20, name: 'New tire shakedown', trails: ['passLoop']},
];

export const CIRCUIT_OUTINGS: CircuitOuting[] = [
  {
    weeksAgo: 0,
    isSunday: true,
    name: 'Sunday motos',
    notes: 'Deep ruts by the second moto. Fork two clicks stiffer helped.',
    bike: 'yamaha',
    lapCounts: [6, 6],
  },
  {weeksAgo: 1, name: 'Sprint laps', bike: 'honda', lapCounts: [4, 4]},
  {
    weeksAgo: 3,
    isSunday: true,
    name: 'Club race, round 4',
    notes: 'Fifth and fourth. Best starts of the year.',
    bike: 'yamaha',
    lapCounts: [9, 9],
  },
  {weeksAgo: 4, isSunday: true, name: 'Corner drills', bike: 'honda', lapCounts: [10]},
  {weeksAgo: 5, name: 'Open practice', bike: 'yamaha', lapCounts: [7, 6]},
  {weeksAgo: 7, isSunday: true, name: 'Suspension testing', bike: 'honda', lapCounts: [4, 4, 4]},
  {weeksAgo: 8, isSunday: true, name: 'Club race, round 3', bike: 'yamaha', lapCounts: [9, 9]},
  {weeksAgo: 9, isSunday: true, name: 'Long moto', bike: 'honda', lapCounts: [14]},
  {weeksAgo: 10, name: 'Open practice', bike: 'yamaha', lapCounts: [8]},
  {weeksAgo: 11, name: 'Jump timing', bike: 'honda', lapCounts: [7]},
  {weeksAgo: 13, isSunday: true, name: 'Club race, round 2', bike: 'yamaha', lapCounts: [9, 8]},
  {weeksAgo: 15, name: 'First laps on the 450', bike: 'honda', lapCounts: [6]},
  {weeksAgo: 17, isSunday: true, name: 'Club race, round 1', bike: 'yamaha', lapCounts: [8, 8]},
  {weeksAgo: 19, name: 'Race preparation', bike: 'yamaha', lapCounts: [8]},
];
