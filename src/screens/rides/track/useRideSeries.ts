import {weakMapMemoize} from '@reduxjs/toolkit';
import type {RideSample} from '@roostline/core/rides/analysis';
import {useFormatter} from '../../../account/useSettings';
import {type AxisField, type RideSeries, buildRideSeries} from '../../../rides/rideSeries';

// Shared by the screens of one ride.
const getRideSeries = weakMapMemoize(buildRideSeries);

export function useRideSeries(samples: readonly RideSample[], field: AxisField): RideSeries {
  return getRideSeries(samples, field, useFormatter());
}
