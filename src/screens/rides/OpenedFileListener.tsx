import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevices} from '../../device/devices';

/** Starts an import when another app opens a file with Roostline. */
export function OpenedFileListener(): null {
  const navigation = useNavigation();
  const {pickers} = useDevices();
  useEffect(
    () => pickers.subscribeToOpenedFiles(file => navigation.navigate('GpxImport', {file})),
    [navigation, pickers],
  );
  return null;
}
