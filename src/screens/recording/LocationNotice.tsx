import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type {ReactElement} from 'react';
import {useAccount} from '../../account/useAccount';
import {Notice, type NoticeProps} from '../../components/feedback/Notice';
import {useAsyncAction} from '../../components/hooks/useAsyncAction';
import {useLocationPermission} from '../../recording/usePosition';
import {useObservable} from '../../store/useObservable';

const BLOCKED_MESSAGES = {
  denied: 'Allow location to record rides.',
  approximate: 'Turn on precise location to record rides.',
};

/** Explains a location setting that prevents or limits recording. */
export function LocationNotice({style}: Pick<NoticeProps, 'style'>): ReactElement | null {
  const {recorder, devices} = useAccount();
  const permission = useLocationPermission();
  const isLocationOff = useObservable(recorder.position.isLocationOff);
  const openSettings = useAsyncAction(devices.handoffs.openSettings);
  const allowAlways = useAsyncAction(async () => {
    // The system prompts once; after that only its settings can grant it.
    if ((await recorder.position.requestBackgroundPermission()) !== 'always') {
      await devices.handoffs.openSettings();
    }
  });

  if (permission === 'denied' || permission === 'approximate') {
    return (
      <Notice
        tone="warning"
        icon={MapPinOff}
        message={BLOCKED_MESSAGES[permission]}
        action={{label: 'Open settings', onPress: openSettings.run}}
        style={style}
      />
    );
  }
  if (isLocationOff) {
    return (
      <Notice
        tone="warning"
        icon={MapPinOff}
        message="Location is off. Turn it on in your phone’s quick settings."
        style={style}
      />
    );
  }
  if (permission === 'whileUsing') {
    return (
      <Notice
        message="Records only with the app on screen."
        action={{label: 'Allow always', onPress: allowAlways.run}}
        style={style}
      />
    );
  }
  return null;
}
