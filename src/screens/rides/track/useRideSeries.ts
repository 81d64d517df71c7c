import type {RideSample} from '@roostline/core/rides/analysis';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import {useMemo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {buildDistanceAxis, buildTimeAxis} from '../../../components/charts/chartAxes';
import {BUCKET_COUNT, buildChartSeries} from '../../../components/charts/chartSeries';
import type {LineChartProps} from '../../../components/charts/LineChart';
import {type AxisField, fillLongIntervals} from '../../../rides/fillLongIntervals';

const MIN_SAMPLES_PER_BUCKET = 8;

/** Speed and elevation against `field`, in the rider's units. Pauses take up neither time nor distance. */
export function useRideSeries(
  samples: readonly RideSample[],
  field: AxisField,
): Pick<LineChartProps, 'line' | 'area' | 'xAxis'> {
  const formatter = useFormatter();
  return useMemo(() => {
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
  }, [samples, field, formatter]);
}
