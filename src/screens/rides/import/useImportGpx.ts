import {useNavigation} from '@react-navigation/native';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useDevices} from '../../../device/devices';

/** Returns a function that lets the rider pick a GPX file and imports its rides and routes. */
export function useImportGpx(): () => void {
  const navigation = useNavigation();
  const {pickers} = useDevices();
  return useAsyncAction(async () => {
    const file = await pickers.pickFile();
    if (file) {
      navigation.navigate('GpxImport', {file});
    }
  }).run;
}
