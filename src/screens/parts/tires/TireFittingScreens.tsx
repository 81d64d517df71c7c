import {getStartingPressureBar} from '@roostline/core/tires/terrain';
import {type ReactElement, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useSettings} from '../../../account/useSettings';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {showToast} from '../../../components/feedback/toast';
import {useToday} from '../../../components/hooks/useClock';
import {useDevices} from '../../../device/devices';
import {useHourLedger} from '../../../garage/hooks';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch, useRecord} from '../../../store/hooks';
import {deleteRecord} from '../../../store/records/edits';
import {POSITION_LABELS} from '../labels';
import {TireFittingForm} from './TireFittingForm';

export function FitTireScreen({route, navigation}: ScreenProps<'FitTire'>): ReactElement {
  const {bikeId, position, terrain} = route.params;
  const {clock} = useDevices();
  const {units} = useSettings();
  const today = useToday();
  const ledger = useHourLedger(bikeId);
  const [identity] = useState(() => ({
    id: createUuid(),
    createdAt: new Date(clock.now()).toISOString(),
  }));
  if (!ledger) {
    return <DeletedRecordScreen noun="bike" />;
  }

  function closeFormAndMatcher(): void {
    showToast(`${POSITION_LABELS[position]} tire set as fitted`);
    const isAboveMatcher = navigation.getState().routes.at(-2)?.name === 'TireMatcher';
    navigation.pop(isAboveMatcher ? 2 : 1);
  }

  return (
    <TireFittingForm
      title={`Fit ${position} tire`}
      submitLabel="Set as fitted"
      ledger={ledger}
      setup={{
        ...route.params,
        ...identity,
        fittedAt: today,
        fittedHours: ledger.currentHours,
        meterId: ledger.meterId,
        pressureBar: terrain && getStartingPressureBar(terrain, units),
      }}
      onSaved={closeFormAndMatcher}
    />
  );
}

export function EditTireScreen({route, navigation}: ScreenProps<'EditTire'>): ReactElement {
  const dispatch = useAppDispatch();
  const setup = useRecord('tireSetups', route.params.setupId);
  const ledger = useHourLedger(setup?.bikeId);
  if (!setup || !ledger) {
    return <DeletedRecordScreen noun="tire" />;
  }
  return (
    <TireFittingForm
      title={`${POSITION_LABELS[setup.position]} tire`}
      ledger={ledger}
      setup={{...setup, createdAt: setup.createdAt ?? setup.updatedAt}}
      deletion={{
        label: 'Delete this tire',
        title: 'Delete this tire?',
        message: 'Its hours go back to the tire that was fitted before it.',
        onDelete() {
          navigation.goBack();
          dispatch(deleteRecord('tireSetups', setup.id));
        },
      }}
    />
  );
}
