import Download from 'lucide-react-native/icons/download';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Route from 'lucide-react-native/icons/route';
import type {ReactElement} from 'react';
import {useAccount} from '../../account/useAccount';
import {Button} from '../../components/Button';
import {Notice} from '../../components/feedback/Notice';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {Columns} from '../../components/layout/Columns';
import {Screen} from '../../components/layout/Screen';
import {ScreenHeader} from '../../components/layout/ScreenHeader';
import {Text} from '../../components/Text';
import type {ScreenProps} from '../../navigation/params';
import {shareExport} from '../../profile/shareExport';
import {AccountTotals} from './AccountTotals';
import {ConnectionNotice} from './ConnectionNotice';
import {type Topic, TopicList} from './TopicList';
import {useLocalOnlyWork} from './useLocalOnlyWork';

const CONTENT_TOPICS: Topic[] = [
  {
    icon: Route,
    title: 'Rides and routes',
    text: 'A GPX file for each, ready for any map or GPS app.',
  },
  {
    icon: FileText,
    title: 'Every record',
    text: 'Bikes, hours, services, setups, orders and your Pit card, as JSON.',
  },
  {icon: Images, title: 'Photos', text: 'All your bike and service photos.'},
];

export function ExportScreen({navigation}: ScreenProps<'Export'>): ReactElement {
  const account = useAccount();
  const localOnlyWork = useLocalOnlyWork();
  const exportData = useAsyncAction(async () => {
    await account.sync.syncNow();
    await shareExport(account);
  });
  const footer = (
    <Button
      label={exportData.isRunning ? 'Packing your archive' : 'Export everything'}
      icon={Download}
      isBusy={exportData.isRunning}
      onPress={exportData.run}
    />
  );
  return (
    <Screen header={<ScreenHeader title="Export your data" />} footer={footer}>
      <Columns>
        <>
          <ConnectionNotice offlineMessage="An export needs a connection." />
          {localOnlyWork !== '' && (
            <Notice
              tone="warning"
              message={`The archive will leave out ${localOnlyWork}.`}
              action={{label: 'Review', onPress: () => navigation.navigate('SyncStatus')}}
            />
          )}
          <AccountTotals title="Everything in one zip file" />
          <Text variant="caption" color="muted">
            The file holds your health notes and everywhere you rode, so share it with care. Keep
            Roostline open until the share sheet appears.
          </Text>
        </>
        <TopicList topics={CONTENT_TOPICS} />
      </Columns>
    </Screen>
  );
}
