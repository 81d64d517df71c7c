import type {RideSample} from '@roostline/core/rides/analysis';
import {computeSplits} from '@roostline/core/rides/splits';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {type ReactElement, useMemo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/feedback/Notice';
import type {RideView} from '../track/useRideView';
import {type SpanRow, SpanTable} from './SpanTable';

function buildSplitRows(samples: readonly RideSample[], formatter: Formatter): SpanRow[] {
  const splitLengthM = formatter.toStoredValue('distanceM', 1);
  const splits = computeSplits(samples, splitLengthM);
  const maxKph = splits.reduce((max, split) => Math.max(max, split.avgKph), 0);
  return splits.map(({startT, endT, distanceM, movingSec, avgKph}, index) => ({
    startT,
    endT,
    title: `Split ${index + 1}`,
    number:
      index < splits.length - 1
        ? String(index + 1)
        : formatter.formatQuantity('distanceM', index * splitLengthM + distanceM).value,
    time: formatter.formatStopwatch(movingSec),
    fraction: avgKph / (maxKph || 1),
    comparison: formatter.formatQuantity('speedKph', avgKph).text,
    isBest: avgKph === maxKph,
  }));
}

/** One row for each kilometre or mile, and one for the remainder. */
export function SplitsCard({view}: {view: RideView}): ReactElement {
  const formatter = useFormatter();
  const samples = view.track?.analysis.samples;
  const rows = useMemo(
    () => (samples ? buildSplitRows(samples, formatter) : []),
    [samples, formatter],
  );
  if (!samples) {
    return <Notice tone="muted" message="These times appear once the track has loaded." />;
  }
  if (rows.length === 0) {
    return <Notice tone="muted" message="No splits: the bike did not move on this ride." />;
  }
  return (
    <Card>
      <SpanTable
        view={view}
        samples={samples}
        headings={{
          number: formatter.getUnit('distanceM'),
          time: 'Moving',
          comparison: 'Average speed',
        }}
        rows={rows}
      />
    </Card>
  );
}
