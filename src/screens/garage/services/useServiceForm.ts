import {zodResolver} from '@hookform/resolvers/zod';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {hoursTextSchema} from '@roostline/core/garage/readingRules';
import {parseMoney, toMoneyText} from '@roostline/core/input/parseMoney';
import {acceptDecimalText, acceptOptionalText} from '@roostline/core/input/textSchemas';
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
    cost: z.string().trim(),
    // A row left without a name is not a part.
    parts: z
      .array(partRowSchema)
      .transform(rows => rows.flatMap(({name, qty}) => (name ? {name, qty} : []))),
  })
  .transform(({cost, ...fields}, context) => {
    const result = cost === '' ? {value: undefined} : parseMoney(cost, fields.currency);
    if ('error' in result) {
      context.addIssue({code: 'custom', path: ['cost'], message: result.error});
      return z.NEVER;
    }
    return {...fields, cost: result.value};
  });

export type ServiceValues = z.output<typeof serviceFormSchema>;
export type ServiceForm = UseFormReturn<z.input<typeof serviceFormSchema>, unknown, ServiceValues>;

export function useServiceForm(
  {ledger, today}: BikeSummary,
  service: Partial<ServiceRecord>,
): ServiceForm {
  const settings = useSettings();
  const currency = service.currency ?? settings.currency;
  return useForm({
    resolver: zodResolver(serviceFormSchema),
    defaultValues: {
      date: service.date ?? today,
      hours: (service.hours ?? ledger.currentHours).toFixed(1),
      planIds: service.planIds ?? [],
      parts: service.parts?.map(({name, qty}) => ({name, qty: String(qty)})) ?? [],
      cost: service.cost === undefined ? '' : toMoneyText(service.cost, currency),
      currency,
      notes: service.notes ?? '',
      photoUrls: service.photoUrls ?? [],
    },
  });
}
