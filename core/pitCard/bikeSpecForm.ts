import {z} from 'zod';
import {type QuantityInput, createQuantityInput} from '../input/quantityInput';
import {acceptOptionalText} from '../input/textSchemas';
import {type BikeSpec, bikeSpecSchema} from '../records/pitCard';
import type {Units} from '../records/settings';
import {premixRatioTextSchema} from './premix';

export type BikeSpecFields = Omit<BikeSpec, 'id' | 'updatedAt' | 'bikeId'>;

/**
 * A row carries its own `storedTorqueNm`, because its index changes when another row is removed.
 */
interface TorqueRow {
  fastener: string;
  torqueText: string;
  storedTorqueNm?: number;
}

export type BikeSpecValues = Record<Exclude<keyof BikeSpecFields, 'torques'>, string> & {
  torques: TorqueRow[];
};

export interface BikeSpecForm {
  schema: z.ZodType<BikeSpecFields, BikeSpecValues>;
  defaultValues: BikeSpecValues;
}

const {shape} = bikeSpecSchema;
const torqueShape = shape.torques.unwrap().element.shape;

function createTorqueInput(units: Units, storedTorqueNm?: number): QuantityInput<number> {
  // Blank text becomes 0, which the field refuses with its own message.
  const field = z.number().default(0).pipe(torqueShape.torqueNm);
  return createQuantityInput(units, 'torqueNm', field, storedTorqueNm);
}

function createTorqueRowSchema(units: Units): z.ZodType<BikeSpec['torques'][number], TorqueRow> {
  return z
    .object({
      fastener: torqueShape.fastener,
      torqueText: z.string(),
      storedTorqueNm: z.number().optional(),
    })
    .transform(({fastener, torqueText, storedTorqueNm}, context) => {
      const result = createTorqueInput(units, storedTorqueNm).schema.safeParse(torqueText);
      if (!result.success) {
        context.addIssue({
          code: 'custom',
          path: ['torqueText'],
          message: result.error.issues[0]?.message,
        });
        return z.NEVER;
      }
      return {fastener, torqueNm: result.data};
    });
}

export function createBikeSpecForm(units: Units, spec: BikeSpec | undefined): BikeSpecForm {
  const engineOilL = createQuantityInput(units, 'oilL', shape.engineOilL, spec?.engineOilL);
  const gearOilL = createQuantityInput(units, 'oilL', shape.gearOilL, spec?.gearOilL);
  return {
    schema: z.object({
      plate: acceptOptionalText(shape.plate),
      engineOil: acceptOptionalText(shape.engineOil),
      engineOilL: engineOilL.schema,
      gearOil: acceptOptionalText(shape.gearOil),
      gearOilL: gearOilL.schema,
      fuel: acceptOptionalText(shape.fuel),
      premixRatio: premixRatioTextSchema,
      sparkPlug: acceptOptionalText(shape.sparkPlug),
      torques: z.array(createTorqueRowSchema(units)),
      notes: acceptOptionalText(shape.notes),
    }),
    defaultValues: {
      plate: spec?.plate ?? '',
      engineOil: spec?.engineOil ?? '',
      engineOilL: engineOilL.initialText,
      gearOil: spec?.gearOil ?? '',
      gearOilL: gearOilL.initialText,
      fuel: spec?.fuel ?? '',
      premixRatio: spec?.premixRatio?.toString() ?? '',
      sparkPlug: spec?.sparkPlug ?? '',
      torques: (spec?.torques ?? []).map(({fastener, torqueNm}) => ({
        fastener,
        torqueText: createTorqueInput(units, torqueNm).initialText,
        storedTorqueNm: torqueNm,
      })),
      notes: spec?.notes ?? '',
    },
  };
}
