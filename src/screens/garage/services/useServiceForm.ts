import {zodResolver} from '@hookform/resolvers/zod';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import {
  type ServiceFormInput,
  type ServiceValues,
  serviceFormSchema,
} from '@roostline/core/garage/serviceForm';
import {toMoneyText} from '@roostline/core/input/parseMoney';
import {type ServiceRecord} from '@roostline/core/records/garage';
import {type UseFormReturn, useForm} from 'react-hook-form';
import {useSettings} from '../../../account/useSettings';

export type ServiceForm = UseFormReturn<ServiceFormInput, unknown, ServiceValues>;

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
