import {zodResolver} from '@hookform/resolvers/zod';
import {MAX_CHECKLIST_ITEMS, checklistSchema} from '@roostline/core/records/pitCard';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type {ReactElement} from 'react';
import {useFieldArray, useForm} from 'react-hook-form';
import {v4 as createUuid} from 'uuid';
import {Button} from '../../../components/Button';
import {Deferred, useDeferredItems} from '../../../components/Deferred';
import {FirstSyncGate} from '../../../components/feedback/FirstSyncGate';
import {FieldListRow} from '../../../components/forms/FieldListRow';
import {FormTextField} from '../../../components/forms/formFields';
import {FormScreen} from '../../../components/forms/FormScreen';
import {IconButton} from '../../../components/IconButton';
import {Fill} from '../../../components/layout/Row';
import {useChecklist} from '../../../pitCard/hooks';
import {useAppDispatch} from '../../../store/hooks';
import {saveRecord} from '../../../store/records/edits';

const TITLE = 'Edit checklist';
const FIRST_FRAME_ROW_COUNT = 5;
const formSchema = checklistSchema.pick({items: true});

function ChecklistForm(): ReactElement {
  const dispatch = useAppDispatch();
  const {id, items} = useChecklist();
  const form = useForm({resolver: zodResolver(formSchema), defaultValues: {items}});
  const {fields, append, remove, swap} = useFieldArray({control: form.control, name: 'items'});
  const mountedFields = useDeferredItems(fields, FIRST_FRAME_ROW_COUNT);
  const isFull = fields.length >= MAX_CHECKLIST_ITEMS;
  return (
    <FormScreen
      title={TITLE}
      form={form}
      onSave={values => dispatch(saveRecord('checklists', {id, ...values}))}>
      {mountedFields.map((row, index) => (
        <FieldListRow
          key={row.id}
          buttons={
            <>
              <IconButton
                icon={ArrowUp}
                label={`Move check ${index + 1} up`}
                isDisabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon={X}
                label={`Remove check ${index + 1}`}
                onPress={() => remove(index)}
              />
            </>
          }>
          <Fill>
            <FormTextField
              control={form.control}
              name={`items.${index}.text`}
              label={`Check ${index + 1}`}
            />
          </Fill>
        </FieldListRow>
      ))}
      <Deferred>
        <Button
          variant="pill"
          icon={Plus}
          label={isFull ? `${MAX_CHECKLIST_ITEMS} checks at most` : 'Add a check'}
          isDisabled={isFull}
          onPress={() => append({id: createUuid(), text: ''})}
        />
      </Deferred>
    </FormScreen>
  );
}

export function ChecklistFormScreen(): ReactElement {
  return (
    <FirstSyncGate title={TITLE}>
      <ChecklistForm />
    </FirstSyncGate>
  );
}
