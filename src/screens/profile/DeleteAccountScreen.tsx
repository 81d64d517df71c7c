import Download from 'lucide-react-native/icons/download';
import Package from 'lucide-react-native/icons/package';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {useAccount, useSession} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {showToast} from '../../components/feedback/toast';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Columns} from '../../components/layout/Columns';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import type {ScreenProps} from '../../navigation/params';
import {AccountTotals} from './AccountTotals';
import {ConnectionNotice} from './ConnectionNotice';
import {type Topic, TopicList} from './TopicList';

const EFFECT_TOPICS: Topic[] = [
  {
    icon: Trash,
    title: 'Everything is erased',
    text: 'All records, tracks, photos and health notes leave our server, usually within minutes and always within 30 days.',
  },
  {
    icon: Smartphone,
    title: 'Every phone is signed out',
    text: 'This one is cleared now, and others when they next connect.',
  },
  {
    icon: Package,
    title: 'Orders are not cancelled',
    text: 'The retailer keeps its own record of what you ordered.',
  },
];

export function DeleteAccountScreen({navigation}: ScreenProps<'DeleteAccount'>): ReactElement {
  const {api, user} = useAccount();
  const session = useSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteAccount = useAsyncAction(async () => {
    setIsConfirming(false);
    await api.sendRequest({method: 'DELETE', path: '/me'});
    await session.signOut();
    showToast('Your account was deleted');
  });
  const footer = (
    <Button
      variant="danger"
      icon={Trash}
      label="Delete my account"
      isBusy={deleteAccount.isRunning}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Delete account" />} footer={footer}>
      <Columns>
        <>
          <ConnectionNotice offlineMessage="Deleting your account needs a connection." />
          <AccountTotals title="What you will lose" />
          <Button
            variant="pill"
            icon={Download}
            label="Export it first"
            onPress={() => navigation.navigate('Export')}
          />
        </>
        <TopicList topics={EFFECT_TOPICS} iconColor="danger" />
      </Columns>
      <ConfirmDialog
        isVisible={isConfirming}
        icon={Trash}
        title="Delete your account?"
        message={`Everything saved under ${user.email} will be erased. This cannot be undone.`}
        confirmLabel="Delete for good"
        cancelLabel="Keep account"
        isDestructive
        onConfirm={deleteAccount.run}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
