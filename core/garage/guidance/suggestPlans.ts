import type {Bike} from '../../records/garage';
import {TASK_GUIDES, type TaskKey} from './taskGuides';

export type BikeClass = Pick<Bike, 'stroke' | 'type' | 'engineCc'>;
export type RidingUse = 'normal' | 'race';

export interface PlanSuggestion {
  taskKey: TaskKey;
  task: string;
  intervalHours?: number;
  intervalDays?: number;
  isSelected: boolean;
}

/** Hours for both uses, or `[normal, race]`. These are rules of thumb, not any maker's figures. */
type HourIntervals = Partial<Record<TaskKey, number | [number, number]>>;

const MINI_TWO_STROKE: HourIntervals = {
  gearOil: [10, 5],
  piston: [15, 7],
  crank: [40, 20],
  sparkPlug: [20, 10],
  reeds: [20, 10],
  powerValve: [20, 10],
  clutch: [20, 10],
  silencer: [20, 10],
};
const SMALL_TWO_STROKE: HourIntervals = {
  ...MINI_TWO_STROKE,
  piston: [25, 15],
  crank: [80, 40],
  reeds: [25, 15],
  powerValve: [25, 15],
};
const MOTOCROSS_TWO_STROKE: HourIntervals = {
  ...SMALL_TWO_STROKE,
  piston: [40, 15],
  reeds: [40, 20],
  powerValve: [40, 20],
};
const ENDURO_TWO_STROKE: HourIntervals = {
  gearOil: [20, 10],
  piston: [80, 40],
  crank: [160, 80],
  sparkPlug: [40, 20],
  reeds: [40, 20],
  powerValve: [80, 40],
  clutch: [40, 20],
  silencer: [40, 20],
};
const SMALL_MOTOCROSS_FOUR_STROKE: HourIntervals = {
  engineOil: [15, 5],
  oilFilter: [15, 5],
  valveClearance: [30, 15],
  piston: [40, 15],
  crank: [100, 50],
  sparkPlug: [50, 25],
  clutch: [20, 10],
  silencer: [20, 10],
};
const LARGE_MOTOCROSS_FOUR_STROKE: HourIntervals = {
  ...SMALL_MOTOCROSS_FOUR_STROKE,
  piston: [60, 20],
  crank: [100, 60],
};
const ENDURO_FOUR_STROKE: HourIntervals = {
  engineOil: [15, 8],
  oilFilter: [15, 8],
  valveClearance: [30, 15],
  piston: [135, 70],
  crank: [135, 70],
  sparkPlug: [70, 35],
  clutch: [30, 15],
  silencer: [45, 20],
};
const TRAIL_FOUR_STROKE: HourIntervals = {
  engineOil: 15,
  oilFilter: 60,
  valveClearance: 60,
  sparkPlug: 100,
  clutch: 100,
};

const MOTOCROSS_CHASSIS: HourIntervals = {
  fork: 20,
  shock: 40,
  pivots: 20,
  brakePads: 10,
  driveKit: 40,
  wheelBearings: 20,
  fuelFilter: 100,
  airFilter: 3,
  chainCare: 3,
  fasteners: 5,
};
const ENDURO_CHASSIS: HourIntervals = {
  fork: 30,
  shock: 60,
  pivots: 30,
  brakePads: 15,
  driveKit: 80,
  wheelBearings: 30,
  fuelFilter: 100,
  airFilter: 5,
  chainCare: 5,
  fasteners: 10,
};

const DAY_INTERVALS: Partial<Record<TaskKey, number>> = {
  fork: 365,
  shock: 365,
  pivots: 365,
  brakeFluid: 365,
  coolant: 730,
};

/**
 * Chores for every ride, routine inspections and parts that not every bike has would bury the jobs
 * that matter.
 */
const UNSELECTED_TASKS: TaskKey[] = [
  'reeds',
  'powerValve',
  'clutch',
  'brakePads',
  'driveKit',
  'wheelBearings',
  'fuelFilter',
  'airFilter',
  'chainCare',
  'fasteners',
];

function getEngineIntervals({stroke, type, engineCc}: BikeClass): HourIntervals {
  if (stroke === '2T') {
    if (engineCc <= 200) {
      return engineCc <= 112 ? MINI_TWO_STROKE : SMALL_TWO_STROKE;
    }
    return type === 'motocross' ? MOTOCROSS_TWO_STROKE : ENDURO_TWO_STROKE;
  }
  if (type === 'motocross') {
    return engineCc <= 300 ? SMALL_MOTOCROSS_FOUR_STROKE : LARGE_MOTOCROSS_FOUR_STROKE;
  }
  return type === 'enduro' ? ENDURO_FOUR_STROKE : TRAIL_FOUR_STROKE;
}

/** Returns the suggested plans for a kind of bike, the selected ones first. */
export function suggestPlans(bikeClass: BikeClass, use: RidingUse): PlanSuggestion[] {
  const engineIntervals = getEngineIntervals(bikeClass);
  const hourIntervals = {
    ...engineIntervals,
    ...(bikeClass.type === 'motocross' ? MOTOCROSS_CHASSIS : ENDURO_CHASSIS),
  };
  const isLikelyAirCooled = engineIntervals === TRAIL_FOUR_STROKE;
  const unselectedTasks = isLikelyAirCooled ? [...UNSELECTED_TASKS, 'coolant'] : UNSELECTED_TASKS;
  return (Object.keys({...hourIntervals, ...DAY_INTERVALS}) as TaskKey[])
    .map(taskKey => {
      const hours = hourIntervals[taskKey];
      return {
        taskKey,
        task: TASK_GUIDES[taskKey].task,
        intervalHours: Array.isArray(hours) ? hours[use === 'race' ? 1 : 0] : hours,
        intervalDays: DAY_INTERVALS[taskKey],
        isSelected: !unselectedTasks.includes(taskKey),
      };
    })
    .sort((a, b) => Number(b.isSelected) - Number(a.isSelected));
}
