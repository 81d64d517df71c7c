import type {ReactElement} from 'react';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {selectUnsyncedRecordId} from '../../../garage/selectors';
import {useAppSelector} from '../../../store/hooks';

/** One sync marker for a bike with its readings, plans and services. */
export function BikeSyncMarker({bikeId}: {bikeId: string}): ReactElement {
  const recordId = useAppSelector(state => selectUnsyncedRecordId(state, bikeId));
  return <SyncMarker recordId={recordId ?? bikeId} />;
}
