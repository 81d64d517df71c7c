import {zodResolver} from '@hookform/resolvers/zod';
import {acceptOptionalDecimalText, acceptOptionalText} from '@roostline/core/input/textSchemas';
import {servicePlanSchema} from '@roostline/core/records/garage';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {z} from 'zod';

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
export type PlanForm = UseFormReturn<z.input<typeof planFormSchema>, unknown, PlanValues>;

/** A changed last-done reading may not exceed `currentHours`. */
export function usePlanForm(plan: Partial<PlanValues>, currentHours: number): PlanForm {
  const schema = planFormSchema.refine(
    ({baselineHours = 0}) => baselineHours <= currentHours || baselineHours === plan.baselineHours,
    {path: ['baselineHours'], message: `The meter only reads ${currentHours.toFixed(1)} h`},
  );
  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      task: plan.task ?? '',
      intervalHours: String(plan.intervalHours ?? ''),
      intervalDays: String(plan.intervalDays ?? ''),
      baselineHours: plan.baselineHours?.toFixed(1) ?? '',
      baselineDate: plan.baselineDate ?? '',
    },
  });
}
