import {SEC_PER_HOUR} from '@roostline/core/calendar/durations';
import Flag from 'lucide-react-native/icons/flag';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {useFormatter} from '../../account/useSettings';
import {Badge, type BadgeProps} from '../../components/Badge';
import {Figure} from '../../components/Figure';
import {useIsLandscape} from '../../components/hooks/useIsLandscape';
import {Fill, Row} from '../../components/layout/Row';
import {ProgressBar} from '../../components/ProgressBar';
import {Text} from '../../components/Text';
import type {RideProgress} from '../../recording/createLiveRide';
import type {RideDraft} from '../../recording/rideDrafts';
import {useCanReceiveFixes} from '../../recording/usePosition';
import type {Guidance} from '../../routes/startGuidance';
import {spacing} from '../../theme';
import {useGpsQuality} from './useGpsQuality';

const NO_VALUE = '--';
const NO_LOCATION_BADGE: BadgeProps = {label: 'Not recording', tone: 'danger', icon: MapPinOff};
const PAUSED_BADGE: BadgeProps = {label: 'Paused', tone: 'warning', icon: Pause};
const STATUS_BADGES: Record<RideDraft['status'], BadgeProps> = {
  recording: {label: 'Recording', tone: 'ok', icon: CircleDot},
  paused: PAUSED_BADGE,
  interrupted: PAUSED_BADGE,
  finished: {label: 'Finished', tone: 'info', icon: Flag},
};

export interface RideFiguresProps {
  progress: RideProgress;
  guidance: Guidance | undefined;
  status: RideDraft['status'] | undefined;
}

export function RideFigures({
  progress: {totals, speedKph},
  guidance,
  status = 'finished',
}: RideFiguresProps): ReactElement {
  const {recorder} = useAccount();
  const {formatQuantity, formatStopwatch} = useFormatter();
  const isLandscape = useIsLandscape();
  const {quality} = useGpsQuality();
  const hasLocation = useCanReceiveFixes();
  const hasSpeed =
    hasLocation && status === 'recording' && (quality === 'good' || quality === 'fair');
  const elapsedSec = recorder.getElapsedSec();
  // Three figures with hours do not fit a narrow screen at full size.
  const variant = !isLandscape && elapsedSec >= SEC_PER_HOUR ? 'figure' : 'title';
  const speed = formatQuantity('speedKph', speedKph);
  const remaining = formatQuantity('distanceM', guidance?.remainingM ?? 0);
  const ascent =
    totals.ascentM === undefined ? {value: NO_VALUE} : formatQuantity('lengthM', totals.ascentM);
  const landscapeFigure = guidance
    ? {label: guidance.isFinished ? 'Route finished' : 'To go', ...remaining}
    : {label: 'Ascent', ...ascent};
  const figures = [
    {label: 'Distance', ...formatQuantity('distanceM', totals.distanceM)},
    ...(isLandscape ? [landscapeFigure] : []),
    {label: 'Moving', value: formatStopwatch(totals.movingSec)},
    {label: 'Elapsed', value: formatStopwatch(elapsedSec)},
  ];

  return (
    <View style={styles.container}>
      <Row style={styles.speedRow}>
        <Figure
          variant="figureHuge"
          value={hasSpeed ? speed.value : NO_VALUE}
          unit={speed.unit}
          color={hasSpeed ? 'text' : 'muted'}
        />
        <Fill style={styles.status}>
          {guidance && status === 'recording' && !isLandscape ? (
            <>
              <Figure {...remaining} />
              <Text variant="caption" color="muted" align="right" numberOfLines={2}>
                {guidance.isFinished ? 'Finished' : 'to go on'} {guidance.routeName}
              </Text>
            </>
          ) : (
            <Badge {...(hasLocation ? STATUS_BADGES[status] : NO_LOCATION_BADGE)} />
          )}
        </Fill>
      </Row>
      {guidance && (
        <ProgressBar label="Route progress" fraction={guidance.fraction} trackColor="card" />
      )}
      <View style={styles.grid}>
        {figures.map(figure => (
          <Figure
            key={figure.label}
            variant={variant}
            style={isLandscape ? styles.half : styles.third}
            {...figure}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  speedRow: {marginVertical: -spacing.sm},
  status: {alignItems: 'flex-end'},
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.md,
  },
  half: {width: '50%'},
  // A minimum width keeps the columns still as the digits change.
  third: {minWidth: '26%'},
});
