import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {type NoticeKind, noticeDismissed} from '../../store/slices/noticesSlice';
import {Notice} from './Notice';

const NOTICE_MESSAGES: Record<NoticeKind, string> = {
  editsDropped:
    'Something you changed here was deleted on another phone, so that change was dropped.',
  storageRepaired:
    'Some data on this phone was damaged. It was restored from its backup, and nothing was lost.',
  storageDamaged:
    'Some data on this phone was damaged and will be fetched again. Check any changes that had not synced.',
};

/** Shows the most urgent storage or sync problem, if there is one. */
export function AccountNotice(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isStorageFailing = useAppSelector(state => state.syncStatus.isStorageFailing);
  const isSignInExpired = useAppSelector(state => state.syncStatus.isSignInExpired);
  const noticeKind = useAppSelector(state => state.notices.pending[0]);

  if (isStorageFailing) {
    return (
      <Notice
        tone="danger"
        message="Your phone’s storage is full. Free some space and keep Roostline open, and your changes will be saved."
      />
    );
  }
  if (isSignInExpired) {
    return (
      <Notice
        tone="warning"
        message="Your sign-in expired. Everything is safe on this phone."
        action={{label: 'Sign in', onPress: () => navigation.navigate('RenewSignIn')}}
      />
    );
  }
  if (noticeKind) {
    return (
      <Notice
        tone="warning"
        message={NOTICE_MESSAGES[noticeKind]}
        action={{label: 'OK', onPress: () => dispatch(noticeDismissed(noticeKind))}}
      />
    );
  }
  return null;
}
