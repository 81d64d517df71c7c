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

/** `currentHours` is derived from the readings: the API adds it to responses and ignores it in writes. */
export const bikeSchema = recordSchema.extend({
  make: createTextField(40).min(1, 'Enter the make'),
  model: createTextField(60).min(1, 'Enter the model'),
  year: z
    .int('Enter a year, such as 2024')
    .min(1950, 'Enter a year, such as 2024')
    .max(2100, 'Enter a year, such as 2024'),
  type: z.enum(['motocross', 'enduro', 'other']),
  engineCc: z
    .int('Use a whole number')
    .min(1, 'Enter the engine size')
    .max(3000, 'Enter 3000 cc at most'),
  stroke: z.enum(['2T', '4T']),
  vin: createTextField(30).optional(),
  photoUrl: photoUrlField.optional(),
  frontTireSize: createTextField(30),
  rearTireSize: createTextField(30),
  createdAt: instantField,
  startingHours: hoursField.default(0),
  nickname: createTextField(40).optional(),
  archivedAt: instantField.optional(),
});

export const hourReadingSchema = recordSchema.extend({
  bikeId: idField,
  hours: hoursField,
  readAt: instantField,
  source: z.enum(['manual', 'ride']),
});

export const servicePlanSchema = recordSchema.extend({
  bikeId: idField,
  task: createTextField(80).min(1, 'Name the job'),
  intervalHours: hoursField.optional(),
  intervalDays: z.int().min(1).max(3650).optional(),
  lastDoneHours: hoursField.optional(),
  lastDoneDate: calendarDateField.optional(),
});

export const serviceRecordSchema = recordSchema.extend({
  bikeId: idField,
  date: calendarDateField,
  hours: hoursField,
  planIds: z.array(idField).max(100),
  parts: z
    .array(z.object({name: createTextField(120).min(1), qty: z.int().min(1).max(999)}))
    .max(50),
  cost: moneyField.optional(),
  currency: currencyField,
  notes: createTextField(2000),
  photoUrls: z.array(photoUrlField).max(MAX_PHOTOS_PER_RECORD),
});

export type Bike = z.output<typeof bikeSchema>;
export type HourReading = z.output<typeof hourReadingSchema>;
export type ServicePlan = z.output<typeof servicePlanSchema>;
export type ServiceRecord = z.output<typeof serviceRecordSchema>;
