import {z} from 'zod';
import {acceptDecimalText} from '../input/textSchemas';
import {MAX_SAG_MM} from '../records/pitCard';
import type {Formatter} from '../units/createFormatter';

/** Distances from the rear axle to one fixed point above it. */
export interface SagMeasurements {
  extendedMm: number;
  bikeAloneMm: number;
  withRiderMm: number;
}

export interface Sag {
  staticSagMm: number;
  riderSagMm: number;
}

export interface SagRange {
  minMm: number;
  maxMm: number;
}

export type SagResult = {sag: Sag} | {field: keyof SagMeasurements; error: string};

/** Common starting points for a full-size bike, not a manufacturer's figures. */
export const TYPICAL_SAG_RANGES: Record<keyof Sag, SagRange> = {
  staticSagMm: {minMm: 30, maxMm: 40},
  riderSagMm: {minMm: 100, maxMm: 110},
};

/** Smaller engines come in small frames, which `TYPICAL_SAG_RANGES` does not describe. */
export const MIN_FULL_SIZE_CC = 120;

/** In either unit. It makes `23.875` (23⅞ in) a decimal. */
const MAX_MEASUREMENT = 999;

export function computeSag({extendedMm, bikeAloneMm, withRiderMm}: SagMeasurements): SagResult {
  if (bikeAloneMm > extendedMm) {
    return {field: 'bikeAloneMm', error: 'Longer than on the stand'};
  }
  if (withRiderMm >= bikeAloneMm) {
    return {field: 'withRiderMm', error: 'Must be less than bike alone'};
  }
  if (extendedMm - withRiderMm > MAX_SAG_MM) {
    return {field: 'withRiderMm', error: 'Too short. Check unit'};
  }
  return {sag: {staticSagMm: extendedMm - bikeAloneMm, riderSagMm: extendedMm - withRiderMm}};
}

/** Turns three measurements, typed in the rider's unit, into the sag. */
export function createSagSchema(
  formatter: Formatter,
): z.ZodType<Sag, Record<keyof SagMeasurements, string>> {
  const lengthMm = acceptDecimalText(
    z.number().max(MAX_MEASUREMENT, 'Too long. Measure again'),
  ).transform(length => formatter.toStoredValue('lengthMm', length));
  return z
    .object({extendedMm: lengthMm, bikeAloneMm: lengthMm, withRiderMm: lengthMm})
    .transform((measurements, context) => {
      const result = computeSag(measurements);
      if ('error' in result) {
        context.addIssue({code: 'custom', path: [result.field], message: result.error});
        return z.NEVER;
      }
      return result.sag;
    });
}

/** Compares in whole millimetres, the precision of a tape measure. */
export function classifySag(sagMm: number, {minMm, maxMm}: SagRange): 'low' | 'typical' | 'high' {
  if (Math.round(sagMm) < minMm) {
    return 'low';
  }
  return Math.round(sagMm) > maxMm ? 'high' : 'typical';
}

/**
 * Preload sets rider sag. Only once that is right does static sag say anything about the spring.
 */
export function getSagAdvice({staticSagMm, riderSagMm}: Sag): string {
  const preloadAdvice = {
    low: 'Back off the spring preload for more rider sag, then measure again.',
    high: 'Add spring preload for less rider sag, then measure again.',
    typical: undefined,
  }[classifySag(riderSagMm, TYPICAL_SAG_RANGES.riderSagMm)];
  const springAdvice = {
    low: 'Little static sag at this rider sag suggests that the spring is too soft for you.',
    high: 'Much static sag at this rider sag suggests that the spring is too stiff for you.',
    typical: 'Preload and spring both look right for your weight.',
  }[classifySag(staticSagMm, TYPICAL_SAG_RANGES.staticSagMm)];
  return preloadAdvice ?? springAdvice;
}
