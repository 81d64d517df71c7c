import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import type {TrackPoint} from '@roostline/core/geo/point';
import {GpxError, checkGpxSize} from '@roostline/core/gpx/gpxError';
import type {GpxItem, GpxRide, GpxRoute} from '@roostline/core/gpx/gpxItem';
import {readGpx} from '@roostline/core/gpx/readGpx';
import {MAX_RIDE_MS, type Ride} from '@roostline/core/records/rides';
import {analyseRide} from '@roostline/core/rides/rideAnalyser';
import {encodeTrackLines} from '@roostline/core/tracks/trackFile';
import {v4 as createId} from 'uuid';
import type {AccountContext} from '../account/accountContext';
import type {PickedFile} from '../device/pickers';
import {getTrackFingerprint} from '../rides/rideRecord';
import {type StepOptions, runStepsAsync} from '../rides/runStepsAsync';
import {saveRide} from '../rides/saveRide';
import {importRoute} from '../routes/saveRoute';
import {selectRecords} from '../store/records/selectors';
import type {RootState} from '../store/rootReducer';
import {getTrackPath, writeTrack} from '../sync/trackFiles';

const POINTS_PER_WRITE = 5000;

export type ImportResult =
  | {kind: GpxItem['kind']; status: 'imported' | 'duplicate'; id: string}
  /** The track has no fix that the analysis can use. */
  | {kind: 'ride'; status: 'unusable'};

/**
 * Splits as the recorder does, so a logger's track of several days becomes several rides. A lone
 * fix is no ride.
 */
function splitLongRide(ride: GpxRide): GpxRide[] {
  const parts: TrackPoint[][] = [];
  for (const point of ride.points) {
    const part = parts.at(-1);
    if (part && point.t - part[0]!.t < MAX_RIDE_MS) {
      part.push(point);
    } else {
      parts.push([point]);
    }
  }
  const rides = parts.filter(points => points.length > 1).map(points => ({...ride, points}));
  return rides.length > 0 ? rides : [ride];
}

/**
 * Returns the file's rides, then its routes, and removes the temporary copy. Rejects with a
 * `GpxError` for a bad file.
 */
export async function readGpxFile(
  {devices}: AccountContext,
  file: PickedFile,
  options?: StepOptions,
): Promise<GpxItem[]> {
  try {
    checkGpxSize(file.sizeBytes);
    const items = await runStepsAsync(readGpx(await devices.files.readBytes(file.path)), options);
    return items.flatMap<GpxItem>(item => (item.kind === 'ride' ? splitLongRide(item) : item));
  } finally {
    await devices.files.removePath(file.path);
  }
}

export function selectDuplicateRide(state: RootState, {points}: GpxRide): Ride | undefined {
  const fingerprint = getTrackFingerprint(points);
  return selectRecords(state, 'rides').find(ride => ride.trackFingerprints.includes(fingerprint));
}

/** Writes in batches, because encoding a long track at once would freeze the screen. */
async function writeTrackInBatches(
  account: AccountContext,
  rideId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  await writeTrack(account, rideId, []);
  for (const batch of splitIntoBatches(points, POINTS_PER_WRITE)) {
    const lines = encodeTrackLines(batch);
    await account.devices.files.appendText(getTrackPath(account, rideId), lines);
  }
}

async function importRideItem(
  account: AccountContext,
  item: GpxRide,
  options: StepOptions,
): Promise<ImportResult> {
  const {kind, name, points, utcOffsetMin} = item;
  const duplicate = selectDuplicateRide(account.store.getState(), item);
  if (duplicate) {
    return {kind, status: 'duplicate', id: duplicate.id};
  }
  const analysis = await runStepsAsync(analyseRide(points), options);
  const id = createId();
  let isSaved = false;
  try {
    await writeTrackInBatches(account, id, points);
    isSaved =
      !options.signal?.aborted && saveRide(account, {id, name, utcOffsetMin}, {points, analysis});
  } finally {
    if (!isSaved) {
      await account.devices.files.removePath(getTrackPath(account, id));
    }
  }
  return isSaved ? {kind, status: 'imported', id} : {kind, status: 'unusable'};
}

async function importRouteItem(
  account: AccountContext,
  {kind, name, points}: GpxRoute,
): Promise<ImportResult> {
  const {route, isDuplicate} = await importRoute(account, {name: name || 'Imported route', points});
  return {kind, status: isDuplicate ? 'duplicate' : 'imported', id: route.id};
}

/**
 * Saves each item that the rider does not have yet. Rejects with a `GpxError` if none is usable.
 */
export async function importGpxItems(
  account: AccountContext,
  items: readonly GpxItem[],
  {signal, onProgress}: StepOptions = {},
): Promise<ImportResult[]> {
  const results: ImportResult[] = [];
  const reportProgress = (fraction: number): void =>
    onProgress?.((results.length + fraction) / items.length);
  for (const item of items) {
    if (signal?.aborted) {
      break;
    }
    results.push(
      await (item.kind === 'ride'
        ? importRideItem(account, item, {signal, onProgress: reportProgress})
        : importRouteItem(account, item)),
    );
    reportProgress(0);
  }
  if (results.every(result => result.status === 'unusable')) {
    throw new GpxError('The GPS positions in this file are too inaccurate to make a ride from.');
  }
  return results;
}
