import type {Fix} from '@roostline/core/geo/point';
import {describeFixQuality, formatCoordinates, isFixStale} from '@roostline/core/pitCard/position';
import {joinDetails} from '@roostline/core/text/joinDetails';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type {ReactElement} from 'react';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Notice} from '../../../components/feedback/Notice';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {hasPreciseLocation} from '../../../recording/startPositionFeed';
import {useLocationPermission} from '../../../recording/usePosition';
import {useCopyText} from './useCopyText';

export function PositionReadout({fix, ageSec}: {fix: Fix; ageSec: number}): ReactElement {
  const formatter = useFormatter();
  const copyText = useCopyText();
  const coordinates = formatCoordinates(fix);
  const isStale = isFixStale(ageSec);
  const title = isStale ? 'Last known position' : 'Position';
  return (
    <Touchable
      accessibilityHint="Copies the position"
      onPress={() => copyText('Position', coordinates)}>
      <Text variant="caption" color={isStale ? 'warning' : 'muted'}>
        {joinDetails(title, ...describeFixQuality(fix, ageSec, formatter))}
      </Text>
      <Text variant="title">{coordinates}</Text>
    </Touchable>
  );
}

/** Says why there is no fix, and offers the remedy. */
export function MissingPosition(): ReactElement {
  const {devices, recorder} = useAccount();
  const permission = useLocationPermission();
  if (hasPreciseLocation(permission)) {
    return <Notice icon={LocateFixed} message="Finding your position. Open sky helps." />;
  }
  return (
    <Notice
      tone="warning"
      icon={LocateOff}
      message="Your position needs precise location."
      action={
        permission === 'undetermined'
          ? {label: 'Allow', onPress: recorder.position.requestPermission}
          : {label: 'Settings', onPress: devices.handoffs.openSettings}
      }
    />
  );
}
