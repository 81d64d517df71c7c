import {useNavigation} from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {Deferred} from '../../components/Deferred';
import {Columns} from '../../components/layout/Columns';
import {Screen} from '../../components/layout/Screen';
import {TabHeader} from '../../components/layout/TabHeader';
import {ListRow} from '../../components/ListRow';
import {PreferencesCard} from './PreferencesCard';
import {RiderCard} from './RiderCard';
import {SignOutRow} from './SignOutRow';
import {useSyncSummary} from './useSyncSummary';

function SyncRow(): ReactElement {
  const {navigate} = useNavigation();
  const {icon, tone, title} = useSyncSummary();
  return (
    <ListRow
      icon={icon}
      iconColor={tone}
      label="Sync"
      description={title}
      onPress={() => navigate('SyncStatus')}
    />
  );
}

export function ProfileScreen(): ReactElement {
  const {navigate} = useNavigation();
  return (
    <Screen header={<TabHeader title="Profile" caption="You and your account" />}>
      <Columns>
        <>
          <RiderCard />
          <PreferencesCard />
        </>
        <Deferred>
          <Card>
            <SyncRow />
            <ListRow icon={MapIcon} label="Offline maps" onPress={() => navigate('OfflineMaps')} />
            <ListRow icon={Download} label="Export your data" onPress={() => navigate('Export')} />
            <ListRow icon={ShieldCheck} label="Privacy" onPress={() => navigate('Privacy')} />
            <ListRow icon={Info} label="About" onPress={() => navigate('About')} />
          </Card>
          <Card>
            <SignOutRow />
            <ListRow
              icon={Trash}
              iconColor="danger"
              label="Delete account"
              onPress={() => navigate('DeleteAccount')}
            />
          </Card>
        </Deferred>
      </Columns>
    </Screen>
  );
}
