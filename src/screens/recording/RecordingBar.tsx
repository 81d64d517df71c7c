import {useIsFocused, useNavigation, useRoute} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {useFormatter} from '../../account/useSettings';
import {useNow} from '../../components/hooks/useClock';
import {useScreenInsets} from '../../components/layout/Screen';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useObservableWhileVisible} from '../../navigation/useObservableWhileVisible';
import {useCanReceiveFixes} from '../../recording/usePosition';
import {useObservable} from '../../store/useObservable';
import {colors, sizes, spacing, toneBackgrounds} from '../../theme';

const APPEARANCES = {
  recording: {label: 'Recording', Icon: CircleDot, tone: 'ok'},
  paused: {label: 'Paused', Icon: Pause, tone: 'warning'},
  noLocation: {label: 'Not recording', Icon: MapPinOff, tone: 'danger'},
  storageFull: {label: 'Storage full', Icon: CircleAlert, tone: 'danger'},
} as const;

function RideBar({status}: {status: 'recording' | 'paused'}): ReactElement {
  const navigation = useNavigation();
  const {recorder} = useAccount();
  const formatter = useFormatter();
  const insets = useScreenInsets();
  const {totals} = useObservableWhileVisible(recorder.progress);
  const isStorageFailing = useObservable(recorder.isStorageFailing);
  const rideStatus = useCanReceiveFixes() ? status : 'noLocation';
  useNow(1000);
  const {label, Icon, tone} = APPEARANCES[isStorageFailing ? 'storageFull' : rideStatus];
  const distance = formatter.formatQuantity('distanceM', totals.distanceM).text;
  const elapsed = formatter.formatStopwatch(recorder.getElapsedSec());
  const insetStyle = {
    minHeight: sizes.ridingTarget + insets.bottom,
    paddingRight: spacing.md + insets.right,
    paddingBottom: insets.bottom,
  };

  return (
    <Touchable
      aria-label={`${label}, ${distance}, ${elapsed}. Back to ride`}
      onPress={() => navigation.navigate('Recording')}
      style={[styles.bar, insetStyle, {backgroundColor: toneBackgrounds[tone]}]}>
      <Icon size={22} color={colors[tone]} />
      <Text variant="subheading" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.2}>
        {distance} · {elapsed}
      </Text>
      <ChevronRight size={20} color={colors.text} />
    </Touchable>
  );
}

/** Leads back to a running ride. The Map tab's Record button does that job there. */
export function RecordingBar(): ReactElement | null {
  const ride = useObservable(useAccount().recorder.ride);
  const isFocused = useIsFocused();
  const isMapTab = useRoute().name === 'Map';
  if (!ride || !isFocused || isMapTab) {
    return null;
  }
  return <RideBar status={ride.status === 'recording' ? 'recording' : 'paused'} />;
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.screen},
  label: {flex: 1},
});
