import {z} from 'zod';
import {parseMoney} from '../input/parseMoney';
import {acceptDecimalText, acceptOptionalText} from '../input/textSchemas';
import {servicePartSchema, serviceRecordSchema} from '../records/garage';
import {hoursTextSchema} from './readingRules';

const partRowSchema = z.object({
  name: acceptOptionalText(servicePartSchema.shape.name.optional()),
  qty: acceptDecimalText(servicePartSchema.shape.qty),
});

export const serviceFormSchema = serviceRecordSchema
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
export type ServiceFormInput = z.input<typeof serviceFormSchema>;
