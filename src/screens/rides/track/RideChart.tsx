import type {RideSample} from '@roostline/core/rides/analysis';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import Clock from 'lucide-react-native/icons/clock';
import Ruler from 'lucide-react-native/icons/ruler';
import {findSampleIndex} from '@roostline/core/rides/samples';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {LineChart} from '../../../components/charts/LineChart';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import type {AxisField} from '../../../rides/rideSeries';
import {useObservable} from '../../../store/useObservable';
import {spacing} from '../../../theme';
import {formatRidePosition} from '../events/eventText';
import {useRideSeries} from './useRideSeries';
import type {RideView} from './useRideView';

const AXES = {
  totalSec: {label: 'Time', icon: Clock, accessibilityLabel: 'Time axis, switch to distance'},
  distanceM: {label: 'Distance', icon: Ruler, accessibilityLabel: 'Distance axis, switch to time'},
};

interface Readout {
  speed: string;
  elevation: string;
  position: string;
}

const IDLE_READOUT: Readout = {
  speed: 'Speed',
  elevation: 'Elevation',
  position: 'Drag along the chart',
};

function describeSample(sample: RideSample, utcOffsetMin: number, formatter: Formatter): Readout {
  const {formatQuantity} = formatter;
  return {
    speed: formatQuantity('speedKph', sample.speedMps * KPH_PER_MPS).text,
    elevation: sample.ele === undefined ? '' : formatQuantity('lengthM', sample.ele).text,
    position: formatRidePosition(sample.t, sample.distanceM, utcOffsetMin, formatter),
  };
}

interface RideChartProps {
  view: RideView;
  samples: readonly RideSample[];
  height: number;
}

export function RideChart({view, samples, height}: RideChartProps): ReactElement {
  const formatter = useFormatter();
  const [field, setField] = useState<AxisField>('totalSec');
  const series = useRideSeries(samples, field);
  const cursorIndex = useObservable(view.cursorIndex);
  const sample = cursorIndex === undefined ? undefined : samples[cursorIndex];
  const readout = sample ? describeSample(sample, view.ride.utcOffsetMin, formatter) : IDLE_READOUT;
  const getX = (index: number): number => samples[index]?.[field] ?? 0;

  return (
    <View style={styles.container}>
      <Row>
        <Fill testID="chart-readout">
          <Row gap="md" isWrapping>
            <Text variant="bodyStrong" color="accent">
              {readout.speed}
            </Text>
            {series.area && (
              <Text variant="bodyStrong" color="info">
                {readout.elevation}
              </Text>
            )}
          </Row>
          <Text variant="caption" color="muted">
            {readout.position}
          </Text>
        </Fill>
        <Button
          variant="pill"
          {...AXES[field]}
          onPress={() => setField(field === 'totalSec' ? 'distanceM' : 'totalSec')}
        />
      </Row>
      <LineChart
        {...series}
        label="Speed and elevation"
        height={height}
        bands={
          view.focus && [
            {
              kind: 'highlighted',
              fromX: getX(view.focus.startIndex),
              toX: getX(view.focus.endIndex),
            },
          ]
        }
        cursor={{
          x: sample?.[field],
          valueText: Object.values(readout).join(', '),
          onChange: x => view.cursorIndex.setValue(findSampleIndex(samples, field, x)),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({container: {gap: spacing.xs}});
