import {zodResolver} from '@hookform/resolvers/zod';
import {
  type PlanFormInput,
  type PlanValues,
  createPlanFormSchema,
} from '@roostline/core/garage/planForm';
import {type UseFormReturn, useForm} from 'react-hook-form';

export type PlanForm = UseFormReturn<PlanFormInput, unknown, PlanValues>;

export function usePlanForm(plan: Partial<PlanValues>, currentHours: number): PlanForm {
  return useForm({
    resolver: zodResolver(createPlanFormSchema(plan, currentHours)),
    defaultValues: {
      task: plan.task ?? '',
      intervalHours: String(plan.intervalHours ?? ''),
      intervalDays: String(plan.intervalDays ?? ''),
      baselineHours: plan.baselineHours?.toFixed(1) ?? '',
      baselineDate: plan.baselineDate ?? '',
    },
  });
}
