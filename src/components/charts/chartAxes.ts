import type {Formatter} from '@roostline/core/units/createFormatter';
import {scaleLinear} from 'd3-scale';

const MAX_TICK_INTERVALS = 4;
const TIME_STEPS_MIN = [0.25, 0.5, 1, 2, 5, 10, 15, 20, 30, 60, 120, 180, 360, 720];

/** A horizontal axis from 0 to `max`. */
export interface ChartAxis {
  max: number;
  ticks: {x: number; label: string}[];
}

/** An axis in metres, labelled in the rider's distance unit. */
export function buildDistanceAxis(maxM: number, formatter: Formatter): ChartAxis {
  const unit = formatter.getUnit('distanceM');
  const values = scaleLinear()
    .domain([0, formatter.toDisplayValue('distanceM', maxM)])
    .ticks(MAX_TICK_INTERVALS - 1);
  return {
    max: maxM,
    ticks: values.map(value => ({
      x: formatter.toStoredValue('distanceM', value),
      label: value === 0 ? '0' : `${value} ${unit}`,
    })),
  };
}

function formatTimeTick(minutes: number, stepMin: number): string {
  if (stepMin < 1) {
    return `${minutes * 60} s`;
  }
  return stepMin < 60 ? `${minutes} min` : `${minutes / 60} h`;
}

/** An axis in seconds, with ticks at round minutes or hours. */
export function buildTimeAxis(maxSec: number): ChartAxis {
  const minStepMin = maxSec / 60 / MAX_TICK_INTERVALS;
  const stepMin =
    TIME_STEPS_MIN.find(step => step >= minStepMin) ?? Math.ceil(minStepMin / 60) * 60;
  return {
    max: maxSec,
    ticks: Array.from({length: Math.floor(maxSec / 60 / stepMin) + 1}, (_, index) => ({
      x: index * stepMin * 60,
      label: index === 0 ? '0' : formatTimeTick(index * stepMin, stepMin),
    })),
  };
}
