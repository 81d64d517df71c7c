import {zodResolver} from '@hookform/resolvers/zod';
import {formatCoordinates} from '@roostline/core/pitCard/position';
import {STOP_LABELS, TURNAROUND_LABELS, rideEventSchema} from '@roostline/core/records/rides';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/feedback/Sheet';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {FormTextField} from '../../../components/forms/formFields';
import {useSaveAction} from '../../../components/hooks/useSaveAction';
import {Text} from '../../../components/Text';
import {annotateEvent} from '../../../rides/annotateEvent';
import {EVENT_LABEL_NAMES} from '../../../rides/eventLabels';
import type {NumberedEvent} from '../../../rides/rideFocus';
import {useAppDispatch} from '../../../store/hooks';
import {EVENT_LABEL_ICONS, formatEventHeadline} from './eventText';

// react-hook-form reads undefined as "use the default value", so no label is null.
const formSchema = z.object({
  label: rideEventSchema.shape.label.unwrap().nullable(),
  note: rideEventSchema.shape.note.unwrap(),
});

const PROMPTS = {
  stop: {question: 'Why did you stop?', labels: STOP_LABELS, example: 'Tightened the chain'},
  turnaround: {
    question: 'Why did you turn back?',
    labels: TURNAROUND_LABELS,
    example: 'Tree down after the ford',
  },
};

interface EventSheetProps {
  event: NumberedEvent;
  onClosed: () => void;
}

/** Edits an event's label and note. Every way of closing it saves, so nothing typed is lost. */
function EventSheet({event, onClosed}: EventSheetProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const formatter = useFormatter();
  const [isVisible, setIsVisible] = useState(true);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {label: event.label ?? null, note: event.note},
  });
  const {field: labelField} = useController({control: form.control, name: 'label'});
  const {question, labels, example} = PROMPTS[event.kind];

  function saveValues(values: z.output<typeof formSchema>): void {
    const label = values.label ?? undefined;
    if (label !== event.label || values.note !== event.note) {
      dispatch(annotateEvent(event, {label, note: values.note}));
    }
  }
  const save = useSaveAction(saveValues, () => setIsVisible(false));
  const submitForm = form.handleSubmit(save.run);

  // As in `FormScreen`, this saves one render of the fields.
  if (!form.formState.isReady) {
    return null;
  }
  return (
    <Sheet
      title={event.title}
      isVisible={isVisible}
      onClosed={onClosed}
      onClose={submitForm}
      footer={<Button label="Done" isBusy={save.isRunning} onPress={submitForm} />}>
      <Text selectable color="muted" align="center">
        {formatEventHeadline(event, formatter)} · {formatCoordinates(event)}
      </Text>
      <ChoiceField
        label={question}
        options={labels.map(value => ({
          value,
          label: EVENT_LABEL_NAMES[value],
          icon: EVENT_LABEL_ICONS[value],
        }))}
        value={labelField.value}
        onChange={value => labelField.onChange(value === labelField.value ? null : value)}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder={example}
        multiline
      />
    </Sheet>
  );
}

export interface EventSheetControl {
  /** Render this in the screen. */
  sheet: ReactElement | undefined;
  openSheet: (event: NumberedEvent) => void;
}

export function useEventSheet(): EventSheetControl {
  const [event, setEvent] = useState<NumberedEvent>();
  return {
    sheet: event && (
      <EventSheet key={event.id} event={event} onClosed={() => setEvent(undefined)} />
    ),
    openSheet: setEvent,
  };
}
