import {TASK_GUIDES, type TaskKey} from '@roostline/core/garage/guidance/taskGuides';
import type {PlanValues} from '@roostline/core/garage/planForm';
import {describeInterval} from '@roostline/core/garage/planText';
import type {Formatter} from '@roostline/core/units/createFormatter';
import BookOpen from 'lucide-react-native/icons/book-open';
import Pencil from 'lucide-react-native/icons/pencil';
import {type ReactElement, useState} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useDeferredItems} from '../../../components/Deferred';
import {Notice} from '../../../components/feedback/Notice';
import {Sheet} from '../../../components/feedback/Sheet';
import {ChoiceField} from '../../../components/forms/ChoiceField';
import {ToggleRow} from '../../../components/forms/ToggleRow';
import {Columns} from '../../../components/layout/Columns';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {PlanFields} from './PlanFields';
import {usePlanForm} from './usePlanForm';
import type {SuggestionDraft, Suggestions} from './useSuggestions';

const FIRST_FRAME_DRAFT_COUNT = 7;
const USE_OPTIONS = [
  {value: 'normal', label: 'Normal'},
  {value: 'race', label: 'Race'},
] as const;

function describeDraft(draft: SuggestionDraft, formatter: Formatter): string {
  const lastDone = [
    draft.baselineHours !== undefined && `at ${formatter.formatHours(draft.baselineHours).text}`,
    draft.baselineDate && `on ${formatter.formatDate(draft.baselineDate)}`,
  ].filter(Boolean);
  return (
    describeInterval(draft, formatter) +
    (lastDone.length > 0 ? ` · last ${lastDone.join(' ')}` : '')
  );
}

interface SuggestionSheetProps {
  draft: SuggestionDraft;
  currentHours: number;
  onSave: (values: PlanValues) => void;
  onClosed: () => void;
}

function SuggestionSheet({
  draft,
  currentHours,
  onSave,
  onClosed,
}: SuggestionSheetProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const form = usePlanForm(draft, currentHours);
  const submitForm = form.handleSubmit(values => {
    onSave(values);
    setIsVisible(false);
  });
  return (
    <Sheet
      title={draft.task}
      isVisible={isVisible}
      onClose={() => setIsVisible(false)}
      onClosed={onClosed}
      footer={<Button label="Use this plan" onPress={submitForm} />}>
      <PlanFields form={form} />
      <Text variant="caption" color="muted">
        {TASK_GUIDES[draft.taskKey].reason}
      </Text>
    </Sheet>
  );
}

export function SuggestionList({
  suggestions,
  currentHours,
}: {
  suggestions: Suggestions;
  currentHours: number;
}): ReactElement {
  const formatter = useFormatter();
  const {drafts, updateDraft} = suggestions;
  const [editedKey, setEditedKey] = useState<TaskKey>();
  const mountedDrafts = useDeferredItems(drafts, FIRST_FRAME_DRAFT_COUNT);
  const editedDraft = drafts.find(draft => draft.taskKey === editedKey);
  return (
    <>
      <Columns>
        <>
          <Notice
            icon={BookOpen}
            message="These are suggestions, not the maker’s figures. Check them against your owner’s manual."
          />
          <ChoiceField
            label="How is it ridden?"
            hint="Use a pencil to change an interval or, on a used bike, to say when the job was last done."
            options={USE_OPTIONS}
            value={suggestions.use}
            onChange={suggestions.setUse}
          />
        </>
        <Card>
          {mountedDrafts.map(draft => (
            <Row key={draft.taskKey} gap="md">
              <IconButton
                icon={Pencil}
                label={`Edit ${draft.task}`}
                backgroundColor="inset"
                onPress={() => setEditedKey(draft.taskKey)}
              />
              <Fill>
                <ToggleRow
                  role="checkbox"
                  label={draft.task}
                  description={describeDraft(draft, formatter)}
                  value={draft.isSelected}
                  onChange={isSelected => updateDraft(draft.taskKey, {isSelected})}
                />
              </Fill>
            </Row>
          ))}
        </Card>
      </Columns>
      {editedDraft && (
        <SuggestionSheet
          key={editedKey}
          draft={editedDraft}
          currentHours={currentHours}
          onSave={values => updateDraft(editedDraft.taskKey, {...values, isSelected: true})}
          onClosed={() => setEditedKey(undefined)}
        />
      )}
    </>
  );
}
