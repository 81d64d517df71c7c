import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {measureRoute} from '@roostline/core/geo/measureRoute';
import {GpxError, checkGpxSize} from '@roostline/core/gpx/gpxError';
import type {GpxRide} from '@roostline/core/gpx/gpxItem';
import {readGpx} from '@roostline/core/gpx/readGpx';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {runSteps} from '@roostline/core/steps/steps';

function readBytes(file: string): Uint8Array {
  // npm runs scripts from the project root, and keeps the caller's directory in INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', file);
  try {
    checkGpxSize(statSync(filePath).size);
    return readFileSync(filePath);
  } catch (error) {
    throw error instanceof GpxError ? error : new GpxError("This file can't be found or opened.");
  }
}

function describeRide({points}: GpxRide): object {
  const {totals, stops, turnarounds, laps} = runSteps(analyseRide(points));
  const events = [
    ...stops.map(stop => ({kind: 'stop', ...stop})),
    ...turnarounds.map(turnaround => ({kind: 'turnaround', ...turnaround})),
  ];
  return {
    ...totals,
    events: events
      .sort((a, b) => a.t - b.t)
      .map(({kind, t, lat, lon, ...figures}) => ({
        kind,
        at: new Date(t).toISOString(),
        lat: Number(lat.toFixed(6)),
        lon: Number(lon.toFixed(6)),
        ...figures,
      })),
    laps: laps.map(({durationSec, distanceM, maxKph}) => ({durationSec, distanceM, maxKph})),
  };
}

/** Prints an unknown figure as null, so that every line of a kind has the same keys. */
function printLine(result: object): void {
  console.log(JSON.stringify(result, (_key, value) => value ?? null));
}

function analyseFile(file: string): void {
  try {
    for (const item of runSteps(readGpx(readBytes(file)))) {
      const figures = item.kind === 'ride' ? describeRide(item) : measureRoute(item.points);
      printLine({file, kind: item.kind, name: item.name, ...figures});
    }
  } catch (error) {
    if (!(error instanceof GpxError)) {
      throw error;
    }
    printLine({file, error: error.message});
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s analyse -- FILE.gpx…');
  process.exitCode = 2;
}
files.forEach(analyseFile);
