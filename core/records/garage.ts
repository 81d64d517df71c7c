import {z} from 'zod';
import {
  MAX_PHOTOS_PER_RECORD,
  calendarDateField,
  createTextField,
  currencyField,
  hoursField,
  idField,
  instantField,
  moneyField,
  photoUrlField,
  recordSchema,
} from './fields';

const MAX_PLANS_PER_SERVICE = 100;
export const MAX_PARTS_PER_SERVICE = 50;
export const METER_CORRECTIONS = ['wrongReading', 'newMeter'] as const;

const taskField = createTextField(80).min(1, 'Name the job');

/** `currentHours` is derived from the hour ledger; the API adds it to responses. */
export const bikeSchema = recordSchema.extend({
  make: createTextField(40).min(1, 'Enter the make'),
  model: createTextField(60).min(1, 'Enter the model'),
  year: z
    .int('Enter a year, such as 2024')
    .min(1950, 'Enter a year, such as 2024')
    .max(2100, 'Enter a year, such as 2024'),
  type: z.enum(['motocross', 'enduro', 'other'], 'Choose a type'),
  engineCc: z
    .int('Use a whole number')
    .min(1, 'Enter the engine size')
    .max(3000, 'Enter 3000 cc at most'),
  stroke: z.enum(['2T', '4T'], 'Choose one'),
  vin: createTextField(30).optional(),
  photoUrl: photoUrlField.optional(),
  frontTireSize: createTextField(30),
  rearTireSize: createTextField(30),
  createdAt: instantField,
  startingHours: hoursField.default(0),
  nickname: createTextField(40).optional(),
  archivedAt: instantField.optional(),
  /**
   * Where the bike was added. Gives the rider's calendar day to code that runs in another time
   * zone.
   */
  utcOffsetMin: z.int().min(-720).max(840).default(0),
});

export const hourReadingSchema = recordSchema.extend({
  bikeId: idField,
  hours: hoursField,
  readAt: instantField,
  source: z.enum(['manual', 'ride']),
  /** If set, the reading adds this amount to the meter, and `hours` is only the result at entry. */
  addedHours: hoursField.optional(),
  /** Not a foreign key: the hours remain after the ride is deleted. */
  rideId: idField.optional(),
  correction: z.enum(METER_CORRECTIONS).optional(),
  /** Undo voids instead of deleting, because a ride's reading must be able to reuse its id. */
  voidedAt: instantField.optional(),
});

/** `status`, `lastDoneHours` and `lastDoneDate` are derived; the API adds them to responses. */
export const servicePlanSchema = recordSchema.extend({
  bikeId: idField,
  task: taskField,
  intervalHours: hoursField.min(0.1, 'Enter 0.1 h or more').optional(),
  intervalDays: z
    .int('Use whole days')
    .min(1, 'Enter 1 day or more')
    .max(3650, 'Enter 3650 days at most')
    .optional(),
  /**
   * The last-done values that the rider typed. They apply until a service record covers the plan.
   */
  baselineHours: hoursField.optional(),
  baselineDate: calendarDateField.optional(),
  baselineMeterId: idField.optional(),
  /** Links a suggested plan to its guide, also after a rename. */
  taskKey: createTextField(40).optional(),
});

export const servicePartSchema = z.object({
  name: createTextField(120).min(1, 'Name the part'),
  qty: z.int('1 to 999').min(1, '1 to 999').max(999, '1 to 999'),
});

export const serviceRecordSchema = recordSchema.extend({
  bikeId: idField,
  date: calendarDateField,
  hours: hoursField,
  planIds: z
    .array(idField)
    .max(MAX_PLANS_PER_SERVICE, `Tick ${MAX_PLANS_PER_SERVICE} jobs at most`),
  parts: z.array(servicePartSchema).max(MAX_PARTS_PER_SERVICE),
  cost: moneyField.optional(),
  currency: currencyField,
  notes: createTextField(2000),
  photoUrls: z.array(photoUrlField).max(MAX_PHOTOS_PER_RECORD),
  /** The name of each covered plan by id, so that the history outlives a deleted plan. */
  taskNames: z
    .record(idField, taskField)
    .refine(names => Object.keys(names).length <= MAX_PLANS_PER_SERVICE, 'Too many jobs')
    .optional(),
  /** The meter on which `hours` was read. */
  meterId: idField.optional(),
  /** Orders the service among the readings of its date. */
  readAt: instantField.optional(),
});

export type Bike = z.output<typeof bikeSchema>;
export type HourReading = z.output<typeof hourReadingSchema>;
export type ServicePlan = z.output<typeof servicePlanSchema>;
export type ServiceRecord = z.output<typeof serviceRecordSchema>;
