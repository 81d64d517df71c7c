import {z} from 'zod';
import {acceptOptionalDecimalText, acceptOptionalText} from '../input/textSchemas';
import {servicePlanSchema} from '../records/garage';

const {shape} = servicePlanSchema;

const planFormSchema = z
  .object({
    task: shape.task,
    intervalHours: acceptOptionalDecimalText(shape.intervalHours),
    intervalDays: acceptOptionalDecimalText(shape.intervalDays),
    baselineHours: acceptOptionalDecimalText(shape.baselineHours),
    baselineDate: acceptOptionalText(shape.baselineDate),
  })
  .refine(plan => plan.intervalHours !== undefined || plan.intervalDays !== undefined, {
    path: ['intervalHours'],
    message: 'Enter hours, days or both',
  });

export type PlanValues = z.output<typeof planFormSchema>;
export type PlanFormInput = z.input<typeof planFormSchema>;

/** A changed last-done reading may not exceed `currentHours`. */
export function createPlanFormSchema(
  plan: Partial<PlanValues>,
  currentHours: number,
): typeof planFormSchema {
  return planFormSchema.refine(
    ({baselineHours = 0}) => baselineHours <= currentHours || baselineHours === plan.baselineHours,
    {path: ['baselineHours'], message: `The meter only reads ${currentHours.toFixed(1)} h`},
  );
}
