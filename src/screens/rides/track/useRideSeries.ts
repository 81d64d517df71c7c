import type {RideSample} from '@roostline/core/rides/analysis';
import {KPH_PER_MPS} from '@roostline/core/rides/thresholds';
import {useMemo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {buildDistanceAxis, buildTimeAxis} from '../../../components/charts/chartAxes';
import {buildChartSeries} from '../../../components/charts/chartSeries';
import type {LineChartProps} from '../../../components/charts/LineChart';

export type AxisField = 'totalSec' | 'distanceM';

/** Speed and elevation against `field`, in the rider's units. Pauses take up neither time nor distance. */
export function useRideSeries(
  samples: readonly RideSample[],
  field: AxisField,
): Pick<LineChartProps, 'line' | 'area' | 'xAxis'> {
  const formatter = useFormatter();
  return useMemo(() => {
    const maxX = samples[samples.length - 1]?.[field] ?? 0;
    const getX = (sample: RideSample): number => sample[field];
    const speedScale = formatter.toDisplayValue('speedKph', KPH_PER_MPS);
    const heightScale = formatter.toDisplayValue('lengthM', 1);
    return {
      xAxis: field === 'totalSec' ? buildTimeAxis(maxX) : buildDistanceAxis(maxX, formatter),
      line: buildChartSeries([samples], {
        unit: formatter.getUnit('speedKph'),
        maxX,
        getX,
        getY: ({speedMps}) => speedMps * speedScale,
      }),
      area: buildChartSeries([samples], {
        unit: formatter.getUnit('lengthM'),
        maxX,
        getX,
        getY: ({ele}) => (ele === undefined ? undefined : ele * heightScale),
      }),
    };
  }, [samples, field, formatter]);
}
