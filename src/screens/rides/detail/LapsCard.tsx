import type {Lap, RideAnalysis} from '@roostline/core/rides/analysis';
import {summarizeLaps} from '@roostline/core/rides/lapSummary';
import {formatStopwatch} from '@roostline/core/units/formatTime';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {Divider} from '../../../components/layout/Divider';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import type {RideView} from '../track/useRideView';
import {SpanTable} from './SpanTable';

const HEADINGS = {number: 'Lap', time: 'Time', comparison: 'Gap to best'};

function toTenths(durationSec: number): number {
  return Math.round(durationSec * 10);
}

/** `1:52.4`. */
function formatLapTime(durationSec: number): string {
  const tenths = toTenths(durationSec);
  return `${formatStopwatch(Math.floor(tenths / 10))}.${tenths % 10}`;
}

function hasRest({startT, endT, durationSec}: Lap): boolean {
  return (endT - startT) / 1000 - durationSec >= 1;
}

export function LapsCard({
  view,
  analysis,
}: {
  view: RideView;
  analysis: RideAnalysis;
}): ReactElement | null {
  const {laps, samples} = analysis;
  const summary = summarizeLaps(laps);
  if (!summary) {
    return null;
  }
  // Gaps come from the rounded times, so that the columns add up.
  const getGapSec = (durationSec: number): number =>
    (toTenths(durationSec) - toTenths(summary.bestSec)) / 10;
  const maxGapSec = laps.reduce((max, lap) => Math.max(max, getGapSec(lap.durationSec)), 1);
  const rows = laps.map(({startT, endT, durationSec}, index) => ({
    startT,
    endT,
    title: `Lap ${index + 1}`,
    number: String(index + 1),
    time: formatLapTime(durationSec),
    fraction: getGapSec(durationSec) / maxGapSec,
    comparison: index === summary.bestIndex ? 'Best' : `+${getGapSec(durationSec).toFixed(1)} s`,
    isBest: index === summary.bestIndex,
  }));

  return (
    <Card>
      <Row>
        <Figure
          label="Best lap"
          value={formatLapTime(summary.bestSec)}
          color="accent"
          style={styles.figure}
        />
        <Figure
          label="Average lap"
          value={formatLapTime(summary.averageSec)}
          style={styles.figure}
        />
        <Figure
          label="Spread"
          value={summary.spreadSec.toFixed(1)}
          unit="s"
          style={styles.figure}
        />
      </Row>
      <Divider />
      <SpanTable view={view} samples={samples} headings={HEADINGS} rows={rows} />
      {laps.some(hasRest) && (
        <Text variant="caption" color="muted">
          Lap times leave out rests at the start and finish line.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({figure: {flex: 1}});
