import {useNavigation} from '@react-navigation/native';
import type {CalendarDate} from '@roostline/core/calendar/calendarDate';
import type {BikeSummary} from '@roostline/core/garage/bikeSummary';
import type {ServiceReading} from '@roostline/core/garage/hourLedger';
import {hoursTextSchema} from '@roostline/core/garage/readingRules';
import type {ServiceValues} from '@roostline/core/garage/serviceForm';
import {getServicePosition, previewService} from '@roostline/core/garage/serviceRules';
import type {ServiceRecord} from '@roostline/core/records/garage';
import Gauge from 'lucide-react-native/icons/gauge';
import {type ReactElement, useState} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {v4 as createId} from 'uuid';
import {useFormatter} from '../../../account/useSettings';
import {Deferred} from '../../../components/Deferred';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/toast';
import {DateField} from '../../../components/forms/DateField';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {Columns} from '../../../components/layout/Columns';
import {Row} from '../../../components/layout/Row';
import {useDevices} from '../../../device/devices';
import {useBikeSummary} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch, useBikeRecords} from '../../../store/hooks';
import {deleteRecord, saveRecord} from '../../../store/records/edits';
import {PhotoListField} from '../photos/PhotoListField';
import {BikeRow} from '../shared/BikeRow';
import {useHoursPrefill} from '../shared/useHoursPrefill';
import {ServicePartsField} from './ServicePartsField';
import {ServicePlansField} from './ServicePlansField';
import {useServiceForm} from './useServiceForm';

interface ServiceEditorProps {
  summary: BikeSummary;
  /** Undefined for a new entry. */
  service: ServiceRecord | undefined;
  planIds: string[] | undefined;
}

function ServiceEditor({summary, service, planIds}: ServiceEditorProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const {clock} = useDevices();
  const {bike, ledger} = summary;
  const readings = useBikeRecords('hourReadings', bike.id);
  const form = useServiceForm(summary, service ?? {planIds});
  const {control} = form;
  const [date, hoursText] = useWatch({control, name: ['date', 'hours']});
  const {field: photosField} = useController({control, name: 'photoUrls'});
  const [id] = useState(() => service?.id ?? createId());
  const prefillHours = useHoursPrefill(ledger, {
    text: hoursText,
    isPrefilled: !service,
    setText: text => form.setValue('hours', text),
  });

  function toServiceReading(hours: number): ServiceReading {
    return {id, date, hours, ...getServicePosition(ledger, date, clock.now(), service)};
  }

  function changeDate(newDate: CalendarDate): void {
    form.setValue('date', newDate, {shouldDirty: true});
    prefillHours(newDate);
  }

  function saveService(values: ServiceValues): false | void {
    const reading = toServiceReading(values.hours);
    const {error} = previewService(summary, readings, reading, formatter);
    if (error && (values.hours !== service?.hours || date !== service.date)) {
      form.setError('hours', {message: error}, {shouldFocus: true});
      return false;
    }
    const coveredPlans = summary.plans.filter(({plan}) => values.planIds.includes(plan.id));
    const taskNames = {
      ...service?.taskNames,
      ...Object.fromEntries(coveredPlans.map(({plan}) => [plan.id, plan.task])),
    };
    dispatch(saveRecord('serviceRecords', {...values, ...reading, bikeId: bike.id, taskNames}));
    showToast('Service saved');
  }

  const hours = hoursTextSchema.safeParse(hoursText).data;
  const effect =
    hours === undefined
      ? undefined
      : previewService(summary, readings, toServiceReading(hours), formatter);
  const currentHoursText = formatter.formatHours(ledger.currentHours).text;
  const deletion = service && {
    label: 'Delete service',
    title: 'Delete this service?',
    message: 'Its photos go too, and its jobs count from the service before it.',
    onDelete() {
      navigation.goBack();
      dispatch(deleteRecord('serviceRecords', id));
    },
  };

  return (
    <FormScreen
      title={service ? 'Edit service' : 'Service entry'}
      form={form}
      submitLabel="Save service"
      onSave={saveService}
      deletion={deletion}>
      <Columns>
        <>
          <BikeRow bike={bike} caption={`The meter reads ${currentHoursText}`} />
          <Row gap="md" style={styles.dateRow}>
            <DateField
              style={styles.date}
              label="Date"
              value={date}
              maximum={summary.today}
              onChange={changeDate}
            />
            <FormTextField
              control={control}
              name="hours"
              style={styles.hours}
              label="Hours"
              unit="h"
              inputMode="decimal"
              selectTextOnFocus
            />
          </Row>
          {effect && !effect.error && effect.currentHours !== ledger.currentHours && (
            <Notice
              icon={Gauge}
              message={`Saving moves the meter from ${currentHoursText} to ${formatter.formatHours(effect.currentHours).text}.`}
            />
          )}
          <ServicePlansField control={control} plans={summary.plans} />
        </>
        <Deferred>
          <ServicePartsField control={control} />
          <FieldRow>
            <FormTextField control={control} name="cost" label="Cost" inputMode="decimal" />
            <FormTextField
              control={control}
              name="currency"
              label="Currency"
              autoCapitalize="characters"
              autoCorrect={false}
              selectTextOnFocus
            />
          </FieldRow>
          <FormTextField control={control} name="notes" label="Notes" multiline />
          <PhotoListField photoUrls={photosField.value} onChange={photosField.onChange} />
        </Deferred>
      </Columns>
    </FormScreen>
  );
}

export function ServiceEntryScreen({route}: ScreenProps<'ServiceEntry'>): ReactElement {
  const {bikeId, serviceId, planIds} = route.params;
  const summary = useBikeSummary(bikeId);
  const service = summary?.services.find(({id}) => id === serviceId);
  if (!summary || (serviceId && !service)) {
    return <DeletedRecordScreen noun={summary ? 'service' : 'bike'} />;
  }
  return <ServiceEditor summary={summary} service={service} planIds={planIds} />;
}

const styles = StyleSheet.create({
  dateRow: {alignItems: 'flex-start'},
  date: {flex: 4},
  hours: {flex: 3},
});
