import {useEffect} from 'react';
import {useAppSelector} from '../../store/hooks';
import {showToast} from './toast';

/** Reports a failed write on any screen, because only the tabs show `AccountNotice`. */
export function StorageFailureListener(): null {
  const isStorageFailing = useAppSelector(state => state.syncStatus.isStorageFailing);
  useEffect(() => {
    if (isStorageFailing) {
      showToast('Storage is full. Free some space to keep your changes.', {tone: 'danger'});
    }
  }, [isStorageFailing]);
  return null;
}
