import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {AccountNotice} from '../../components/feedback/AccountNotice';
import {Notice} from '../../components/feedback/Notice';
import {useIsOnline} from '../../components/hooks/useIsOnline';

/**
 * For a screen whose action needs the server: shows that the phone is offline or the sign-in has
 * expired.
 */
export function ConnectionNotice({offlineMessage}: {offlineMessage: string}): ReactElement {
  const isOnline = useIsOnline();
  return isOnline ? (
    <AccountNotice />
  ) : (
    <Notice tone="warning" icon={CloudOff} message={offlineMessage} />
  );
}
