import {z} from 'zod';
import {type HourLedger, findMeterOf, toLifetimeTenths} from '../garage/hourLedger';
import {type QuantityInput, createQuantityInput} from '../input/quantityInput';
import {acceptDecimalText} from '../input/textSchemas';
import type {RecordDraft} from '../records/kinds';
import {tireSetupSchema} from '../records/parts';
import type {Units} from '../records/settings';
import {TERRAINS} from './tireModel';
import {tireSizeSchema} from './tireSize';

export type TireSetupDraft = RecordDraft<'tireSetups'>;

const {shape} = tireSetupSchema;

const fieldsSchema = z.object({
  tireName: shape.tireName.unwrap().min(1, 'Enter the brand and model'),
  size: tireSizeSchema,
  terrain: z.enum(TERRAINS),
  /** Many riders use a psi gauge whatever their other units, so the unit is chosen here. */
  inflation: z.enum(['metric', 'imperial', 'mousse']),
  pressure: z.string(),
  fittedAt: shape.fittedAt,
  fittedHours: acceptDecimalText(shape.fittedHours),
});

export type FittingValues = z.input<typeof fieldsSchema>;

export function createPressureInput(
  units: Units,
  pressureBar: number | undefined,
): QuantityInput<number | undefined> {
  return createQuantityInput(units, 'pressureBar', shape.pressureBar, pressureBar);
}

export function toFittingValues(setup: TireSetupDraft, units: Units): FittingValues {
  return {
    tireName: setup.tireName ?? '',
    size: setup.size ?? '',
    terrain: setup.terrain ?? 'intermediate',
    inflation: setup.hasMousse ? 'mousse' : units,
    pressure: createPressureInput(units, setup.pressureBar).initialText,
    fittedAt: setup.fittedAt,
    fittedHours: setup.fittedHours.toFixed(1),
  };
}

/** Returns a schema that validates the form and applies it to `setup`. */
export function createFittingSchema(
  setup: TireSetupDraft,
  ledger: HourLedger,
): z.ZodType<TireSetupDraft, FittingValues> {
  return fieldsSchema.transform(({inflation, pressure, ...fields}, context) => {
    const hasMousse = inflation === 'mousse';
    const pressureResult = hasMousse
      ? undefined
      : createPressureInput(inflation, setup.pressureBar).schema.safeParse(pressure);
    for (const {message} of pressureResult?.error?.issues ?? []) {
      context.addIssue({code: 'custom', path: ['pressure'], message});
    }

    const reading = {
      hours: fields.fittedHours,
      date: fields.fittedAt,
      meterId: fields.fittedAt === setup.fittedAt ? setup.meterId : undefined,
    };
    if (toLifetimeTenths(ledger, reading) > ledger.latestEntry.lifetimeTenths) {
      const message = 'That is above the meter. Log the hours first';
      context.addIssue({code: 'custom', path: ['fittedHours'], message});
    }
    const meterId = findMeterOf(ledger, reading).id;
    return {...setup, ...fields, hasMousse, pressureBar: pressureResult?.data, meterId};
  });
}
