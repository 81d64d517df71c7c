import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useFormatter} from '../../account/useSettings';
import {useIsOnline} from '../../components/hooks/useIsOnline';
import {selectFailedCount, selectUnsyncedCount} from '../../profile/unsyncedEntries';
import {useAppSelector} from '../../store/hooks';
import type {Tone} from '../../theme';

export interface SyncSummary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
}

/** The most urgent fact about syncing. */
export function useSyncSummary(): SyncSummary {
  const {formatCount} = useFormatter();
  const isOnline = useIsOnline();
  const failedCount = useAppSelector(selectFailedCount);
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const hasCompletedPull = useAppSelector(state => state.records.hasCompletedPull);
  const isSignInExpired = useAppSelector(state => state.syncStatus.isSignInExpired);
  const hasError = useAppSelector(state => state.syncStatus.lastError !== undefined);

  if (failedCount > 0) {
    return {
      icon: CloudAlert,
      tone: 'danger',
      title: `${formatCount(failedCount, 'change')} failed`,
    };
  }
  if (unsyncedCount > 0) {
    return {
      icon: CloudUpload,
      tone: 'info',
      title: `${formatCount(unsyncedCount, 'change')} waiting`,
    };
  }
  if (isSignInExpired) {
    return {icon: CloudOff, tone: 'warning', title: 'Paused until you sign in'};
  }
  if (!isOnline || hasError) {
    return {icon: CloudOff, tone: 'muted', title: 'Offline, nothing waiting'};
  }
  if (!hasCompletedPull) {
    return {icon: CloudDownload, tone: 'info', title: 'Fetching your data'};
  }
  return {icon: CloudCheck, tone: 'ok', title: 'Everything is synced'};
}
