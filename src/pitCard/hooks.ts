import {createDefaultChecklistItems} from '@roostline/core/pitCard/defaultChecklist';
import {findPhoneNumber} from '@roostline/core/pitCard/findPhoneNumber';
import {deriveId} from '@roostline/core/records/deriveId';
import type {RecordOf} from '@roostline/core/records/kinds';
import type {Checklist} from '@roostline/core/records/pitCard';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {useMemo, useState} from 'react';
import {getFormatter} from '../account/settings';
import {useAccount} from '../account/useAccount';
import {useToday} from '../components/hooks/useClock';
import {useDevices} from '../device/devices';
import {useAppDispatch, useAppSelector, useRecord} from '../store/hooks';
import {checklistProgressChanged} from '../store/slices/pitCardSlice';

/** The rider's single record of `kind`, with the id to save it under. */
export function useRiderRecord<Kind extends 'healthNotes' | 'racePapers' | 'checklists'>(
  kind: Kind,
): {id: string; record?: RecordOf<Kind>} {
  const userId = useAccount().user.id;
  const id = useMemo(() => deriveId(userId, kind), [userId, kind]);
  return {id, record: useRecord(kind, id)};
}

export function useChecklist(): Pick<Checklist, 'id' | 'items'> {
  const {id, record} = useRiderRecord('checklists');
  return useMemo(() => record ?? {id, items: createDefaultChecklistItems(id)}, [id, record]);
}

export function usePhoneNumber(contactText: string): string | undefined {
  const {locale} = useDevices();
  return useMemo(() => findPhoneNumber(contactText, locale.getCountry()), [contactText, locale]);
}

/**
 * The formatter at mount. If the units change on another phone, text already typed keeps its
 * meaning.
 */
export function useInitialFormatter(): Formatter {
  const account = useAccount();
  const [formatter] = useState(() => getFormatter(account));
  return formatter;
}

/** The ids of the checks done today on `bikeId`, with their setter. */
export function useCheckedIds(
  bikeId: string | undefined,
): [string[], (checkedIds: string[]) => void] {
  const dispatch = useAppDispatch();
  const date = useToday();
  const progress = useAppSelector(state =>
    state.pitCard.checklistProgress.find(entry => entry.date === date && entry.bikeId === bikeId),
  );
  return [
    progress?.checkedIds ?? [],
    checkedIds => dispatch(checklistProgressChanged({date, bikeId, checkedIds})),
  ];
}
