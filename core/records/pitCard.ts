import {z} from 'zod';
import {calendarDateField, createTextField, idField, instantField, recordSchema} from './fields';

const shortText = createTextField(60).optional();
const longText = createTextField(500).optional();
const clickCount = z.int('Use whole clicks').min(0).max(60, 'Enter 60 clicks at most').optional();
const toothCount = z
  .int('Use a whole number')
  .min(8, 'Enter 8 to 80 teeth')
  .max(80, 'Enter 8 to 80 teeth')
  .optional();
const sagMm = z.number().min(0).max(300, 'That is more than the suspension travel').optional();
const volumeL = z.number().min(0).max(50, 'That is more than a bike holds').optional();

export const BLOOD_GROUPS = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'] as const;

export const healthNotesSchema = recordSchema.extend({
  bloodGroup: z.enum(BLOOD_GROUPS).optional(),
  allergies: longText,
  medication: longText,
  insurer: createTextField(120).optional(),
});

export const racePapersSchema = recordSchema.extend({
  raceNumber: createTextField(8).optional(),
  raceClass: shortText,
  club: shortText,
  transponder: shortText,
  licence: shortText,
  licenceExpiry: calendarDateField.optional(),
  insurance: shortText,
  insuranceExpiry: calendarDateField.optional(),
});

/** Facts about a bike that stay the same across its setups. One record per bike. */
export const bikeSpecSchema = recordSchema.extend({
  bikeId: idField,
  plate: createTextField(20).optional(),
  engineOil: shortText,
  engineOilL: volumeL,
  gearOil: shortText,
  gearOilL: volumeL,
  fuel: shortText,
  premixRatio: z.number().min(10, 'Enter 10 to 150').max(150, 'Enter 10 to 150').optional(),
  sparkPlug: shortText,
  torques: z
    .array(
      z.object({
        fastener: createTextField(60).min(1, 'Name the bolt'),
        torqueNm: z.number().positive('Enter the torque').max(500, 'That torque is too high'),
      }),
    )
    .max(50)
    .default([]),
  notes: createTextField(2000).optional(),
});

export const bikeSetupSchema = recordSchema.extend({
  bikeId: idField,
  name: createTextField(40).min(1, 'Name the setup'),
  /** The setup with the latest value is the bike's current one. */
  activatedAt: instantField.optional(),
  frontTeeth: toothCount,
  rearTeeth: toothCount,
  jetting: createTextField(200).optional(),
  forkCompression: clickCount,
  forkRebound: clickCount,
  shockCompression: clickCount,
  shockHighSpeedTurns: z.number().min(0).max(10, 'Enter 10 turns at most').optional(),
  shockRebound: clickCount,
  staticSagMm: sagMm,
  riderSagMm: sagMm,
  notes: longText,
});

export const checklistSchema = recordSchema.extend({
  items: z
    .array(z.object({id: idField, text: createTextField(80).min(1, 'Say what to check')}))
    .max(60),
});

export type HealthNotes = z.output<typeof healthNotesSchema>;
export type RacePapers = z.output<typeof racePapersSchema>;
export type BikeSpec = z.output<typeof bikeSpecSchema>;
export type BikeSetup = z.output<typeof bikeSetupSchema>;
export type Checklist = z.output<typeof checklistSchema>;
