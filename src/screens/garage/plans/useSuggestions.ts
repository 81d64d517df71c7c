import {
  type BikeClass,
  type PlanSuggestion,
  type RidingUse,
  suggestPlans,
} from '@roostline/core/garage/guidance/suggestPlans';
import type {TaskKey} from '@roostline/core/garage/guidance/taskGuides';
import type {PlanValues} from '@roostline/core/garage/planForm';
import {useState} from 'react';
import {v4 as createId} from 'uuid';
import type {RecordEdit} from '../../../store/records/edits';

export type SuggestionDraft = PlanSuggestion & Partial<PlanValues>;

export interface Suggestions {
  use: RidingUse;
  setUse: (use: RidingUse) => void;
  drafts: SuggestionDraft[];
  selectedDrafts: SuggestionDraft[];
  isEdited: boolean;
  updateDraft: (taskKey: TaskKey, changes: Partial<SuggestionDraft>) => void;
}

/**
 * The suggested plans for `bikeClass` with the rider's edits, which survive a change of class or
 * use.
 */
export function useSuggestions(
  bikeClass: BikeClass | undefined,
  excludedKeys: readonly (TaskKey | undefined)[] = [],
): Suggestions {
  const [use, setUse] = useState<RidingUse>('normal');
  const [changesByKey, setChangesByKey] = useState<Record<string, Partial<SuggestionDraft>>>({});
  const drafts = (bikeClass ? suggestPlans(bikeClass, use) : [])
    .filter(({taskKey}) => !excludedKeys.includes(taskKey))
    .map(suggestion => ({...suggestion, ...changesByKey[suggestion.taskKey]}));
  return {
    use,
    setUse,
    drafts,
    selectedDrafts: drafts.filter(draft => draft.isSelected),
    isEdited: Object.keys(changesByKey).length > 0,
    updateDraft: (taskKey, changes) =>
      setChangesByKey(previous => ({...previous, [taskKey]: {...previous[taskKey], ...changes}})),
  };
}

export function toPlanEdits(
  drafts: readonly SuggestionDraft[],
  bikeId: string,
  meterId: string,
): RecordEdit[] {
  return drafts.map(({isSelected, ...plan}) => ({
    kind: 'servicePlans',
    save: {...plan, id: createId(), bikeId, baselineMeterId: meterId},
  }));
}
