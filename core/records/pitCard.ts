import {z} from 'zod';
import {deriveId} from './deriveId';
import {calendarDateField, createTextField, idField, instantField, recordSchema} from './fields';

export const MAX_SAG_MM = 300;

const shortText = createTextField(60).optional();
const longText = createTextField(500).optional();
const clickCount = z.int('Use whole clicks').min(0).max(60, 'Enter 60 clicks at most').optional();
const toothCount = z
  .int('Use a whole number')
  .min(8, 'Enter 8 to 80 teeth')
  .max(80, 'Enter 8 to 80 teeth')
  .optional();
const sagMm = z
  .number()
  .min(0)
  .max(MAX_SAG_MM, 'That is more than the suspension travel')
  .optional();
const tirePressureBar = z.number().min(0).max(5, 'That pressure is too high').optional();
const volumeL = z.number().min(0).max(50, 'That is more than a bike holds').optional();

export const BLOOD_GROUPS = ['O+', 'O-', 'A+', 'A-', 'B+', 'B-', 'AB+', 'AB-'] as const;

export const MAX_TORQUES = 50;
export const MAX_CHECKLIST_ITEMS = 60;

const PREMIX_RANGE_MESSAGE = 'Enter a ratio from 10:1 to 150:1';

export const healthNotesSchema = recordSchema.extend({
  bloodGroup: z.enum(BLOOD_GROUPS).optional(),
  allergies: longText,
  medication: longText,
  conditions: longText,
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
  premixRatio: z.number().min(10, PREMIX_RANGE_MESSAGE).max(150, PREMIX_RANGE_MESSAGE).optional(),
  sparkPlug: shortText,
  torques: z
    .array(
      z.object({
        fastener: createTextField(60).min(1, 'Name the bolt'),
        torqueNm: z.number().positive('Enter the torque').max(500, 'That torque is too high'),
      }),
    )
    .max(MAX_TORQUES)
    .default([]),
  notes: createTextField(2000).optional(),
});

export function getBikeSpecId(bikeId: string): string {
  return deriveId(bikeId, 'bikeSpecs');
}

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
  forkAirBar: z.number().min(0).max(30, 'That pressure is too high').optional(),
  forkHeightMm: z.number().min(0).max(60, 'That is higher than a fork can sit').optional(),
  shockCompression: clickCount,
  shockHighSpeedTurns: z.number().min(0).max(10, 'Enter 10 turns at most').optional(),
  shockRebound: clickCount,
  staticSagMm: sagMm,
  riderSagMm: sagMm,
  frontPressureBar: tirePressureBar,
  rearPressureBar: tirePressureBar,
  notes: longText,
});

export const checklistSchema = recordSchema.extend({
  items: z
    .array(z.object({id: idField, text: createTextField(80).min(1, 'Say what to check')}))
    .max(MAX_CHECKLIST_ITEMS),
});

export type RacePapers = z.output<typeof racePapersSchema>;
export type BikeSpec = z.output<typeof bikeSpecSchema>;
export type BikeSetup = z.output<typeof bikeSetupSchema>;
export type Checklist = z.output<typeof checklistSchema>;
