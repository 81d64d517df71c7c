import type {RideSample} from '@roostline/core/rides/analysis';
import {useMemo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {type AxisField, type RideSeries, buildRideSeries} from '../../../rides/rideSeries';

export function useRideSeries(samples: readonly RideSample[], field: AxisField): RideSeries {
  const formatter = useFormatter();
  return useMemo(() => buildRideSeries(samples, field, formatter), [samples, field, formatter]);
}
