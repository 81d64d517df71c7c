import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/feedback/Sheet';
import {showToast} from '../../../components/feedback/toast';
import {useActionAfterClose} from '../../../components/hooks/useActionAfterClose';
import {Divider} from '../../../components/layout/Divider';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {importPhoto, removeUnsavedPhotos} from '../../../photos/importPhoto';

type PhotoOrigin = 'camera' | 'library';

const FAILURE_MESSAGES: Record<PhotoOrigin, string> = {
  camera: 'The photo could not be taken. Check that Roostline may use the camera.',
  library: 'That photo could not be added. Check that your phone has free space.',
};

export interface PhotoPicker {
  open: () => void;
  /** Render this in the form. */
  sheet: ReactElement;
}

/** Picks photos for a form. Those that no saved record uses are removed when the form closes. */
export function usePhotoPicker(onPicked: (photoUrl: string) => void): PhotoPicker {
  const account = useAccount();
  const {pickers, handoffs} = account.devices;
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);
  const {closeAndRun, runPendingAction} = useActionAfterClose(closeSheet);
  const importedUrls = useRef<string[]>([]);

  useEffect(() => {
    const photoUrls = importedUrls.current;
    return () => {
      // A leftover file only occupies space until sign-out.
      removeUnsavedPhotos(account, photoUrls).catch(() => undefined);
    };
  }, [account]);

  async function pickPhoto(origin: PhotoOrigin): Promise<void> {
    const file = await pickers.pickPhoto(origin);
    if (!file) {
      return;
    }
    const result = await importPhoto(account, file);
    if ('error' in result) {
      showToast(result.error, {tone: 'danger'});
      return;
    }
    importedUrls.current.push(result.photoUrl);
    onPicked(result.photoUrl);
  }

  function chooseOrigin(origin: PhotoOrigin): void {
    const action = {label: 'Settings', onPress: () => handoffs.openSettings()};
    closeAndRun(() =>
      pickPhoto(origin).catch(() => showToast(FAILURE_MESSAGES[origin], {tone: 'danger', action})),
    );
  }

  return {
    open() {
      Keyboard.dismiss();
      setIsVisible(true);
    },
    sheet: (
      <Sheet
        title="Add a photo"
        isVisible={isVisible}
        onClose={closeSheet}
        onClosed={runPendingAction}>
        <Card>
          <ListRow icon={Camera} label="Take a photo" onPress={() => chooseOrigin('camera')} />
          <Divider />
          <ListRow
            icon={Images}
            label="Choose from library"
            onPress={() => chooseOrigin('library')}
          />
        </Card>
        <Text variant="caption" color="muted" align="center">
          Up to 10 MB each. Only you can see your photos.
        </Text>
      </Sheet>
    ),
  };
}
