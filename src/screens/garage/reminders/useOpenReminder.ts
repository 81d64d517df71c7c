import {useNavigation} from '@react-navigation/native';
import {useAppDispatch} from '../../../store/hooks';
import {type InboxReminder, remindersRead} from '../../../store/slices/garageSlice';

/** Returns a function that opens a reminder's plan or, for a group, the bike's list of plans. */
export function useOpenReminder(): (reminder: InboxReminder) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  return ({id, bikeId, planId, statuses}) => {
    dispatch(remindersRead([id]));
    if (Object.keys(statuses).length === 1) {
      navigation.navigate('PlanDetail', {planId});
    } else {
      navigation.navigate('BikeDetail', {bikeId, tab: 'maintenance'});
    }
  };
}
