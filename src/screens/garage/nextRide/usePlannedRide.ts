import type {PlannedRide} from '@roostline/core/garage/nextRide';
import {useToday} from '../../../components/hooks/useClock';
import {useAppSelector} from '../../../store/hooks';

/** The ride last planned on this phone, moved to today once its date has passed. */
export function usePlannedRide(): PlannedRide {
  const today = useToday();
  const {date, hours} = useAppSelector(state => state.garage.plannedRide);
  return {date: date > today ? date : today, hours};
}
