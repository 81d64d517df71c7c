import {useNavigation} from '@react-navigation/native';
import type {Route} from '@roostline/core/records/routes';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {Card} from '../../components/Card';
import {ConfirmDialog} from '../../components/feedback/ConfirmDialog';
import {Sheet} from '../../components/feedback/Sheet';
import {showToast} from '../../components/feedback/toast';
import {useActionAfterClose} from '../../components/hooks/useActionAfterClose';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {ListRow} from '../../components/ListRow';
import {MapButton} from '../../components/map/MapButton';
import {exportRoute} from '../../gpx/exportGpx';
import {deleteRecord, saveRecord} from '../../store/records/edits';
import {RouteFormSheet} from './shared/RouteFormSheet';

/** The less frequent actions on a route. */
export function RouteMenu({route}: {route: Route}): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const [openOverlay, setOpenOverlay] = useState<'menu' | 'form' | 'deletion'>();
  const closeOverlay = (): void => setOpenOverlay(undefined);
  const {closeAndRun, runPendingAction} = useActionAfterClose(closeOverlay);

  function deleteRoute(): void {
    navigation.goBack();
    account.store.dispatch(deleteRecord('routes', route.id));
    showToast('Route deleted');
  }

  const exportGpx = useAsyncAction(() => exportRoute(account, route));

  return (
    <View>
      <MapButton icon={Ellipsis} label="Route options" onPress={() => setOpenOverlay('menu')} />
      <Sheet
        title={route.name}
        isVisible={openOverlay === 'menu'}
        onClose={closeOverlay}
        onClosed={runPendingAction}>
        <Card>
          <ListRow
            icon={Tag}
            label="Name and bike"
            onPress={() => closeAndRun(() => setOpenOverlay('form'))}
          />
          <ListRow icon={Share2} label="Export GPX" onPress={() => closeAndRun(exportGpx.run)} />
          <ListRow
            icon={CloudDownload}
            label="Offline maps"
            onPress={() => closeAndRun(() => navigation.navigate('OfflineMaps'))}
          />
          <ListRow
            icon={Trash}
            iconColor="danger"
            label="Delete route"
            onPress={() => closeAndRun(() => setOpenOverlay('deletion'))}
          />
        </Card>
      </Sheet>
      <RouteFormSheet
        title="Name and bike"
        isVisible={openOverlay === 'form'}
        initialValues={route}
        onSave={({name, bikeId}) =>
          account.store.dispatch(saveRecord('routes', {...route, name, bikeId}))
        }
        onClose={closeOverlay}
      />
      <ConfirmDialog
        isVisible={openOverlay === 'deletion'}
        icon={Trash}
        title="Delete this route?"
        message="Its offline map goes too. Rides that followed it stay."
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => closeAndRun(deleteRoute)}
        onCancel={closeOverlay}
        onClosed={runPendingAction}
      />
    </View>
  );
}
