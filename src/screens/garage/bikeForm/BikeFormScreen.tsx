import {getLocalUtcOffsetMin} from '@roostline/core/calendar/utcOffset';
import {getBikeName} from '@roostline/core/garage/bikeName';
import {hoursTextSchema} from '@roostline/core/garage/readingRules';
import type {Bike} from '@roostline/core/records/garage';
import Archive from 'lucide-react-native/icons/archive';
import type {ReactElement} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {v4 as createId} from 'uuid';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Deferred} from '../../../components/Deferred';
import {DeletedRecordScreen} from '../../../components/feedback/DeletedRecordScreen';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/toast';
import {FormScreen} from '../../../components/forms/FormScreen';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {SectionHeader} from '../../../components/layout/SectionHeader';
import {useDevices} from '../../../device/devices';
import type {ScreenProps} from '../../../navigation/params';
import {useAppDispatch, useRecord} from '../../../store/hooks';
import {deleteRecord, editRecords, saveRecord} from '../../../store/records/edits';
import {SuggestionList} from '../plans/SuggestionList';
import {toPlanEdits, useSuggestions} from '../plans/useSuggestions';
import {BikeFields} from './BikeFields';
import {type BikeValues, bikeClassSchema, useBikeForm} from './useBikeForm';

function NewBikeForm({onDone}: {onDone: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const {clock} = useDevices();
  const {formatCount} = useFormatter();
  const form = useBikeForm(undefined);
  const [type, stroke, engineCc, hoursText] = useWatch({
    control: form.control,
    name: ['type', 'stroke', 'engineCc', 'startingHours'],
  });
  const bikeClass = bikeClassSchema.safeParse({type, stroke, engineCc}).data;
  const suggestions = useSuggestions(bikeClass);

  function addBike({isArchived, ...values}: BikeValues): false | void {
    const {selectedDrafts} = suggestions;
    const draftAboveMeter = selectedDrafts.find(
      ({baselineHours = 0}) => baselineHours > values.startingHours,
    );
    if (draftAboveMeter) {
      const message = `That is below the last-done hours of ${draftAboveMeter.task}`;
      form.setError('startingHours', {message}, {shouldFocus: true});
      return false;
    }
    const now = new Date(clock.now());
    const id = createId();
    const bike = {
      ...values,
      id,
      createdAt: now.toISOString(),
      utcOffsetMin: getLocalUtcOffsetMin(now.getTime()),
    };
    dispatch(editRecords([{kind: 'bikes', save: bike}, ...toPlanEdits(selectedDrafts, id, id)]));
    if (selectedDrafts.length > 0) {
      showToast(`Bike added with ${formatCount(selectedDrafts.length, 'suggested plan')}`);
    }
  }

  return (
    <FormScreen
      title="New bike"
      form={form}
      submitLabel="Save bike"
      onSave={addBike}
      onSaved={onDone}>
      <BikeFields form={form} isNew />
      <Deferred>
        <SectionHeader title="Suggested plans" />
        {bikeClass ? (
          <SuggestionList
            suggestions={suggestions}
            currentHours={hoursTextSchema.safeParse(hoursText).data ?? 0}
          />
        ) : (
          <Notice message="Choose the type, engine size and stroke to see service plans for this bike." />
        )}
      </Deferred>
    </FormScreen>
  );
}

function EditBikeForm({bike, onDone}: {bike: Bike; onDone: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const {clock} = useDevices();
  const form = useBikeForm(bike);
  const {field: archiveField} = useController({control: form.control, name: 'isArchived'});

  function saveBike({isArchived, ...values}: BikeValues): void {
    const archivedAt = isArchived
      ? (bike.archivedAt ?? new Date(clock.now()).toISOString())
      : undefined;
    dispatch(saveRecord('bikes', {...bike, ...values, archivedAt}));
  }

  const deletion = {
    label: 'Delete bike',
    title: `Delete ${getBikeName(bike)}?`,
    message:
      'Its services, readings, plans and setups are deleted for good. Its rides and routes stay. To keep its history, archive it instead.',
    onDelete() {
      onDone();
      dispatch(deleteRecord('bikes', bike.id));
    },
  };
  return (
    <FormScreen
      title="Edit bike"
      form={form}
      submitLabel="Save bike"
      onSave={saveBike}
      onSaved={onDone}
      deletion={deletion}>
      <BikeFields form={form} isNew={false} />
      <Deferred>
        <Card>
          <ToggleRow
            role="switch"
            icon={Archive}
            label="Archive this bike"
            description="For a bike you sold. Keeps its history and stops its reminders."
            value={archiveField.value}
            onChange={archiveField.onChange}
          />
        </Card>
      </Deferred>
    </FormScreen>
  );
}

export function BikeFormScreen({route, navigation}: ScreenProps<'BikeForm'>): ReactElement {
  const bikeId = route.params?.bikeId;
  const bike = useRecord('bikes', bikeId);
  const returnToGarage = (): void => navigation.popTo('Tabs', {screen: 'Garage'});
  if (bikeId === undefined) {
    return <NewBikeForm onDone={returnToGarage} />;
  }
  return bike ? (
    <EditBikeForm bike={bike} onDone={returnToGarage} />
  ) : (
    <DeletedRecordScreen noun="bike" />
  );
}
