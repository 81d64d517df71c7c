import {useNavigation} from '@react-navigation/native';
import type {Ride} from '@roostline/core/records/rides';
import type {RideAnalysis} from '@roostline/core/rides/analysis';
import {findSampleIndex} from '@roostline/core/rides/samples';
import type {RideTrim} from '@roostline/core/tracks/applyTrim';
import Scissors from 'lucide-react-native/icons/scissors';
import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {useFormatter} from '../../../account/useSettings';
import {Button} from '../../../components/Button';
import {LineChart} from '../../../components/charts/LineChart';
import {showToast} from '../../../components/feedback/toast';
import {useDiscardGuard} from '../../../components/forms/useDiscardGuard';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {Row} from '../../../components/layout/Row';
import {LayerButton} from '../../../components/map/LayerButton';
import {MapBackButton} from '../../../components/map/MapButton';
import {MapLayout} from '../../../components/map/MapLayout';
import {MapPill} from '../../../components/map/MapPill';
import {SegmentedTabs} from '../../../components/SegmentedTabs';
import {
  NO_TRIM,
  type TrimEdge,
  isTrimmed,
  moveTrimEdge,
  toRideTrim,
  toTrimRange,
  trimRide,
} from '../../../rides/trimRide';
import {useRideSeries} from '../track/useRideSeries';
import {EdgeControls} from './EdgeControls';
import {TrimMap} from './TrimMap';

const CHART_HEIGHT = 136;

/** `analysis` is that of the untrimmed ride. */
export function TrimEditor({ride, analysis}: {ride: Ride; analysis: RideAnalysis}): ReactElement {
  const account = useAccount();
  const navigation = useNavigation();
  const {formatTimeOfDay} = useFormatter();
  const {samples} = analysis;
  const series = useRideSeries(samples, 'totalSec');
  const savedRange = toTrimRange(samples, ride);
  const [range, setRange] = useState(savedRange);
  const [edge, setEdge] = useState<TrimEdge>('end');
  const isDirty = range.start !== savedRange.start || range.end !== savedRange.end;
  const guard = useDiscardGuard(isDirty);
  const ends = {start: samples[range.start]!, end: samples[range.end]!};
  const formatEdgeTime = (name: TrimEdge): string =>
    formatTimeOfDay(ends[name].t, ride.utcOffsetMin);
  const moveEdge = (index: number): void =>
    setRange(current => moveTrimEdge(samples, current, edge, index));

  const save = useAsyncAction(async (trim: RideTrim) => {
    await trimRide(account, ride, trim);
    showToast(isTrimmed(trim) ? 'Ride trimmed' : 'The whole ride is back');
    guard.allowLeaving();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <MapLayout
      map={<TrimMap analysis={analysis} first={ends.start} last={ends.end} />}
      header={
        <Row>
          <MapBackButton />
          <MapPill isHeading icon={Scissors} label="Trim ride" />
        </Row>
      }
      controls={<LayerButton />}
      footer={
        <Row>
          {isTrimmed(ride) && (
            <Button
              variant="outline"
              label="Undo trim"
              onPress={() => save.run(NO_TRIM)}
              style={styles.button}
            />
          )}
          <Button
            label="Save trim"
            isDisabled={!isDirty}
            isBusy={save.isRunning}
            onPress={() => save.run(toRideTrim(samples, range))}
            style={styles.button}
          />
        </Row>
      }>
      <SegmentedTabs
        options={[
          {value: 'start', label: `Start ${formatEdgeTime('start')}`},
          {value: 'end', label: `End ${formatEdgeTime('end')}`},
        ]}
        value={edge}
        onChange={setEdge}
      />
      <LineChart
        {...series}
        label={`Ride ${edge}`}
        height={CHART_HEIGHT}
        bands={[
          {kind: 'dimmed', fromX: 0, toX: ends.start.totalSec},
          {kind: 'dimmed', fromX: ends.end.totalSec, toX: series.xAxis.max},
        ]}
        cursor={{
          x: ends[edge].totalSec,
          valueText: formatEdgeTime(edge),
          hasHandle: true,
          onChange: x => moveEdge(findSampleIndex(samples, 'totalSec', x)),
        }}
      />
      <EdgeControls analysis={analysis} range={range} edge={edge} onMove={moveEdge} />
      {guard.dialog}
    </MapLayout>
  );
}

const styles = StyleSheet.create({button: {flex: 1}});
