import type {BikeRecordKind, RecordKind, RecordOf} from '@roostline/core/records/kinds';
import {useDispatch, useSelector, useStore} from 'react-redux';
import type {ScreenStore} from './createScreenStore';
import {selectBikeRecords, selectRecord, selectRecords} from './records/selectors';
import type {AppDispatch, RootState} from './rootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useScreenStore = useStore.withTypes<ScreenStore>();

export function useRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string | undefined,
): RecordOf<Kind> | undefined {
  return useAppSelector(state => selectRecord(state, kind, id));
}

export function useRecords<Kind extends RecordKind>(kind: Kind): readonly RecordOf<Kind>[] {
  return useAppSelector(state => selectRecords(state, kind));
}

export function useBikeRecords<Kind extends BikeRecordKind>(
  kind: Kind,
  bikeId: string,
): readonly RecordOf<Kind>[] {
  return useAppSelector(state => selectBikeRecords(state, kind, bikeId));
}
