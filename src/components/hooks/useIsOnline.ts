import {useDevices} from '../../device/devices';
import {useObservable} from '../../store/useObservable';

export function useIsOnline(): boolean {
  return useObservable(useDevices().isOnline);
}
