import {zodResolver} from '@hookform/resolvers/zod';
import {hoursTextSchema} from '@roostline/core/garage/readingRules';
import {acceptDecimalText, acceptOptionalText} from '@roostline/core/input/textSchemas';
import {type Bike, bikeSchema} from '@roostline/core/records/garage';
import {tireSizeSchema} from '@roostline/core/tires/tireSize';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {z} from 'zod';

const {shape} = bikeSchema;
const tireSizeText = acceptOptionalText(tireSizeSchema.optional()).transform(size => size ?? '');

export const bikeClassSchema = z.object({
  type: shape.type,
  stroke: shape.stroke,
  engineCc: acceptDecimalText(shape.engineCc),
});

const bikeFormSchema = bikeClassSchema.extend({
  make: shape.make,
  model: shape.model,
  year: acceptDecimalText(shape.year),
  startingHours: hoursTextSchema,
  frontTireSize: tireSizeText,
  rearTireSize: tireSizeText,
  nickname: acceptOptionalText(shape.nickname),
  vin: acceptOptionalText(shape.vin).transform(vin => vin?.toUpperCase().replace(/\s/g, '')),
  photoUrl: acceptOptionalText(shape.photoUrl),
  isArchived: z.boolean(),
});

type BikeInputs = z.input<typeof bikeFormSchema>;
export type BikeValues = z.output<typeof bikeFormSchema>;
export type BikeForm = UseFormReturn<BikeInputs, unknown, BikeValues>;

export function useBikeForm(bike: Bike | undefined): BikeForm {
  return useForm<BikeInputs, unknown, BikeValues>({
    resolver: zodResolver(bikeFormSchema),
    defaultValues: {
      make: bike?.make ?? '',
      model: bike?.model ?? '',
      year: String(bike?.year ?? ''),
      type: bike?.type,
      stroke: bike?.stroke,
      engineCc: String(bike?.engineCc ?? ''),
      startingHours: (bike?.startingHours ?? 0).toFixed(1),
      frontTireSize: bike?.frontTireSize ?? '',
      rearTireSize: bike?.rearTireSize ?? '',
      nickname: bike?.nickname ?? '',
      vin: bike?.vin ?? '',
      photoUrl: bike?.photoUrl ?? '',
      isArchived: bike?.archivedAt !== undefined,
    },
  });
}
