import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {Notice, type NoticeProps} from '../../components/feedback/Notice';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useDevices} from '../../device/devices';
import {useAppDispatch} from '../../store/hooks';
import {batterySettingsOpened} from '../../store/slices/noticesSlice';

/**
 * Some Android phones stop even a foreground service unless the rider exempts the app from battery
 * saving.
 */
export function BatteryNotice({style}: Pick<NoticeProps, 'style'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const {handoffs} = useDevices();
  const openSettings = useAsyncAction(async () => {
    await handoffs.openSettings();
    dispatch(batterySettingsOpened());
  });
  if (Platform.OS !== 'android') {
    return null;
  }
  return (
    <Notice
      icon={BatteryWarning}
      message="Battery saving can stop a recording. Set Battery to Unrestricted."
      action={{label: 'Settings', onPress: openSettings.run}}
      style={style}
    />
  );
}
