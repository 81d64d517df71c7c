import {zodResolver} from '@hookform/resolvers/zod';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {hoursTextSchema} from '@roostline/core/garage/readingRules';
import {
  acceptDecimalText,
  acceptOptionalDecimalText,
  acceptOptionalText,
} from '@roostline/core/input/textSchemas';
import {
  type ServiceRecord,
  servicePartSchema,
  serviceRecordSchema,
} from '@roostline/core/records/garage';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {z} from 'zod';
import {useSettings} from '../../../account/useSettings';

const partRowSchema = z.object({
  name: acceptOptionalText(servicePartSchema.shape.name.optional()),
  qty: acceptDecimalText(servicePartSchema.shape.qty),
});

const serviceFormSchema = serviceRecordSchema
  .pick({date: true, planIds: true, currency: true, notes: true, photoUrls: true})
  .extend({
    hours: hoursTextSchema,
    cost: acceptOptionalDecimalText(serviceRecordSchema.shape.cost),
    // A row left without a name is not a part.
    parts: z
      .array(partRowSchema)
      .transform(rows => rows.flatMap(({name, qty}) => (name ? {name, qty} : []))),
  });

export type ServiceValues = z.output<typeof serviceFormSchema>;
export type ServiceForm = UseFormReturn<z.input<typeof serviceFormSchema>, unknown, ServiceValues>;

export function useServiceForm(
  {ledger, today}: BikeSummary,
  service: Partial<ServiceRecord>,
): ServiceForm {
  const {currency} = useSettings();
  return useForm({
    resolver: zodResolver(serviceFormSchema),
    defaultValues: {
      date: service.date ?? today,
      hours: (service.hours ?? ledger.currentHours).toFixed(1),
      planIds: service.planIds ?? [],
      parts: service.parts?.map(({name, qty}) => ({name, qty: String(qty)})) ?? [],
      cost: String(service.cost ?? ''),
      currency: service.currency ?? currency,
      notes: service.notes ?? '',
      photoUrls: service.photoUrls ?? [],
    },
  });
}
