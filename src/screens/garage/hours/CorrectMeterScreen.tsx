import {zodResolver} from '@hookform/resolvers/zod';
import type {HourLedger} from '@roostline/core/garage/hourLedger';
import {hoursTextSchema} from '@roostline/core/garage/readingRules';
import {METER_CORRECTIONS} from '@roostline/core/records/garage';
import Eraser from 'lucide-react-native/icons/eraser';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {type ReactElement, useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {showToast} from '../../../components/feedback/toast';
import {FieldFrame} from '../../../components/forms/FieldFrame';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Columns} from '../../../components/layout/Columns';
import {Divider} from '../../../components/layout/Divider';
import {useHourLedger} from '../../../garage/hooks';
import {listMeterRepairs} from '../../../garage/listMeterRepairs';
import {logReading} from '../../../garage/readings';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch, useAppSelector} from '../../../store/hooks';
import {BikeRow} from '../shared/BikeRow';

const correctionFormSchema = z.object({
  hours: hoursTextSchema,
  correction: z.enum(METER_CORRECTIONS, 'Choose what happened'),
});

function CorrectMeterForm({
  ledger,
  hoursText,
}: {
  ledger: HourLedger;
  hoursText: string;
}): ReactElement {
  const dispatch = useAppDispatch();
  const {formatHours} = useFormatter();
  const records = useAppSelector(state => state.records);
  const form = useForm({
    resolver: zodResolver(correctionFormSchema),
    defaultValues: {hours: hoursText},
  });
  const {control} = form;
  const {field: correction, fieldState} = useController({control, name: 'correction'});
  const [shouldRepair, setShouldRepair] = useState(true);
  const hours = hoursTextSchema.safeParse(useWatch({control, name: 'hours'})).data;
  const repairs =
    hours !== undefined && correction.value === 'wrongReading'
      ? listMeterRepairs({records}, ledger, hours)
      : [];

  function saveCorrection(values: z.output<typeof correctionFormSchema>): void {
    const repairEdits = shouldRepair ? repairs.map(repair => repair.edit) : [];
    dispatch(logReading({bikeId: ledger.bike.id, ...values}, repairEdits));
    showToast(`Meter set to ${formatHours(values.hours).text}`);
  }

  return (
    <FormScreen
      title="Correct meter"
      form={form}
      submitLabel="Confirm correction"
      onSave={saveCorrection}>
      <Columns>
        <>
          <Card>
            <BikeRow
              bike={ledger.bike}
              caption={`Last reading ${formatHours(ledger.currentHours).text}`}
            />
          </Card>
          <FormTextField
            control={control}
            name="hours"
            label="The meter shows"
            unit="h"
            inputMode="decimal"
          />
        </>
        <FieldFrame label="What happened?" error={fieldState.error?.message}>
          <Card>
            <ToggleRow
              role="radio"
              icon={Eraser}
              label="The earlier reading was wrong"
              description="Hours and what is due follow the new figure."
              value={correction.value === 'wrongReading'}
              onChange={() => correction.onChange('wrongReading')}
            />
            <Divider />
            <ToggleRow
              role="radio"
              icon={RefreshCw}
              label="The meter was replaced"
              description={`The bike keeps its ${formatHours(ledger.lifetimeHours).text} in total, and every job keeps its hours left.`}
              value={correction.value === 'newMeter'}
              onChange={() => correction.onChange('newMeter')}
            />
          </Card>
        </FieldFrame>
      </Columns>
      {hours !== undefined && repairs.length > 0 && (
        <Card>
          <ToggleRow
            role="checkbox"
            label={`Lower these to ${formatHours(hours).text} too`}
            description="Left above the meter, they would make jobs fall due too late."
            value={shouldRepair}
            onChange={setShouldRepair}
          />
          <Divider />
          {repairs.map(({label, recordedHours}, index) => (
            <DetailRow key={index} label={label} value={formatHours(recordedHours).text} />
          ))}
        </Card>
      )}
    </FormScreen>
  );
}

export function CorrectMeterScreen({route}: ScreenProps<'CorrectMeter'>): ReactElement {
  const {bikeId, hoursText = ''} = route.params;
  const ledger = useHourLedger(bikeId);
  return ledger ? (
    <CorrectMeterForm ledger={ledger} hoursText={hoursText} />
  ) : (
    <DeletedRecordScreen noun="bike" />
  );
}
