import type {RideSample} from '@roostline/core/rides/analysis';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import type {Formatter} from '@roostline/core/units/createFormatter';
import {type ChartAxis, buildDistanceAxis, buildTimeAxis} from '../components/charts/chartAxes';
import {BUCKET_COUNT, type ChartSeries, buildChartSeries} from '../components/charts/chartSeries';

const MIN_SAMPLES_PER_BUCKET = 8;

export interface RideSeries {
  xAxis: ChartAxis;
  /** Speed. */
  line?: ChartSeries;
  /** Elevation. */
  area?: ChartSeries;
}

export type AxisField = 'totalSec' | 'distanceM';

/**
 * Inserts samples so that none is further than `maxStep` from the next along `field`. A sample's
 * speed holds for the whole interval before it, so a chart must draw a signal gap or an automatic
 * pause flat, not as a slope.
 */
function fillLongIntervals(
  samples: readonly RideSample[],
  field: AxisField,
  maxStep: number,
): RideSample[] {
  const filled: RideSample[] = [];
  samples.forEach((sample, index) => {
    const previous = samples[index - 1] ?? sample;
    const interval = sample[field] - previous[field];
    for (let offset = maxStep; offset < interval; offset += maxStep) {
      const ele =
        previous.ele === undefined || sample.ele === undefined
          ? undefined
          : previous.ele + ((sample.ele - previous.ele) * offset) / interval;
      filled.push({...sample, ele, [field]: previous[field] + offset});
    }
    filled.push(sample);
  });
  return filled;
}

/**
 * Speed and elevation against `field`, in the rider's units. Pauses take up neither time nor
 * distance.
 */
export function buildRideSeries(
  samples: readonly RideSample[],
  field: AxisField,
  formatter: Formatter,
): RideSeries {
  const maxX = samples[samples.length - 1]?.[field] ?? 0;
  const runs = [fillLongIntervals(samples, field, maxX / BUCKET_COUNT / MIN_SAMPLES_PER_BUCKET)];
  const getX = (sample: RideSample): number => sample[field];
  const speedScale = formatter.toDisplayValue('speedKph', KPH_PER_MPS);
  const heightScale = formatter.toDisplayValue('lengthM', 1);
  return {
    xAxis: field === 'totalSec' ? buildTimeAxis(maxX) : buildDistanceAxis(maxX, formatter),
    line: buildChartSeries(runs, {
      unit: formatter.getUnit('speedKph'),
      maxX,
      getX,
      getY: ({speedMps}) => speedMps * speedScale,
    }),
    area: buildChartSeries(runs, {
      unit: formatter.getUnit('lengthM'),
      maxX,
      getX,
      getY: ({ele}) => (ele === undefined ? undefined : ele * heightScale),
    }),
  };
}
