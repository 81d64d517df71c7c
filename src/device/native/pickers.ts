import {copyFile, moveFile} from '@dr.pogodin/react-native-fs';
import {errorCodes, isErrorWithCode, pick, types} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';
import {type CameraOptions, launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {v4 as createId} from 'uuid';
import {PICKED_DIRECTORY, type PickedFile, type PickerDevice} from '../pickers';
import {files, toAbsolutePath} from './files';

// Resizing makes iOS re-encode HEIC, which the server cannot read, as JPEG.
const PHOTO_OPTIONS: CameraOptions = {
  mediaType: 'photo',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.8,
  assetRepresentationMode: 'compatible',
};

async function importUri(uri: string, name: string): Promise<PickedFile> {
  const path = `${PICKED_DIRECTORY}/${createId()}`;
  // The file library strips `file://` but does not decode the rest; it reads `content://` as is.
  const source = uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
  await files.makeDirectory(PICKED_DIRECTORY);
  // iOS hands over a private copy, whereas an Android URI can be the rider's original.
  await (Platform.OS === 'ios' ? moveFile : copyFile)(source, toAbsolutePath(path));
  return {path, name, sizeBytes: await files.getSize(path)};
}

async function pickPhoto(source: 'camera' | 'library'): Promise<PickedFile | undefined> {
  const {assets, errorCode, errorMessage} = await (
    source === 'camera' ? launchCamera : launchImageLibrary
  )(PHOTO_OPTIONS);
  if (errorCode) {
    throw new Error(`Photo picker failed with ${errorCode}: ${errorMessage}`);
  }
  const asset = assets?.[0];
  return asset?.uri ? importUri(asset.uri, asset.fileName ?? 'photo.jpg') : undefined;
}

/** Allows any type, because GPX has no consistent MIME type; the importer validates the content. */
async function pickFile(): Promise<PickedFile | undefined> {
  try {
    const [file] = await pick({mode: 'import', type: types.allFiles});
    return await importUri(file.uri, file.name ?? '');
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return undefined;
    }
    throw error;
  }
}

export function createPickers(): PickerDevice {
  // Files opened before sign-in wait here for a listener.
  const pendingUrls: string[] = [];
  let openedFileListener: ((file: PickedFile) => void) | undefined;

  function deliverPendingFiles(): void {
    const listener = openedFileListener;
    for (const url of listener ? pendingUrls.splice(0) : []) {
      // Android replays the launch intent from Recents after its read grant has expired.
      importUri(url, decodeURIComponent(url).split('/').pop() ?? '').then(
        listener,
        () => undefined,
      );
    }
  }

  function receiveUrl(url: string | null): void {
    if (url && /^(file|content):/.test(url)) {
      pendingUrls.push(url);
      deliverPendingFiles();
    }
  }
  void Linking.getInitialURL().then(receiveUrl);
  Linking.addEventListener('url', ({url}) => receiveUrl(url));

  return {
    pickPhoto,
    pickFile,
    subscribeToOpenedFiles(listener) {
      openedFileListener = listener;
      deliverPendingFiles();
      return () => {
        openedFileListener = undefined;
      };
    },
  };
}
