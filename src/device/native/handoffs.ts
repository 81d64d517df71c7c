import {CachesDirectoryPath, copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import {Linking, Platform} from 'react-native';
import Share from 'react-native-share';
import type {HandoffDevice} from '../handoffs';
import {removeAbsolutePath, toAbsolutePath} from './files';

/** Android exposes only the cache directory to other apps. */
const SHARE_DIRECTORY = `${CachesDirectoryPath}/share`;

/** A shared copy outlives the share sheet, because the receiving app may read it later. */
export function removeSharedFiles(): Promise<void> {
  return removeAbsolutePath(SHARE_DIRECTORY);
}

export const handoffs: HandoffDevice = {
  async shareFile({path, name, mimeType}) {
    await removeSharedFiles();
    await mkdir(SHARE_DIRECTORY);
    await copyFile(toAbsolutePath(path), `${SHARE_DIRECTORY}/${name}`);
    await Share.open({
      url: `file://${SHARE_DIRECTORY}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  callNumber: phoneNumber => Linking.openURL(`tel:${phoneNumber}`),
  composeTextMessage({phoneNumber = '', body}) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    return Linking.openURL(`sms:${phoneNumber}${separator}body=${encodeURIComponent(body)}`);
  },
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  copyText: text => Clipboard.setString(text),
};
