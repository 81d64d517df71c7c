import type {TrackPoint} from '@roostline/core/geo/point';
import {GpxError, checkGpxSize} from '@roostline/core/gpx/gpxError';
import type {GpxItem, GpxRide, GpxRoute} from '@roostline/core/gpx/gpxItem';
import {readGpx} from '@roostline/core/gpx/readGpx';
import type {Ride} from '@roostline/core/records/rides';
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

/** Returns the file's rides, then its routes, and removes the temporary copy. Rejects with a `GpxError` for a bad file. */
export async function readGpxFile(
  {devices}: AccountContext,
  file: PickedFile,
  options?: StepOptions,
): Promise<GpxItem[]> {
  try {
    checkGpxSize(file.sizeBytes);
    return await runStepsAsync(readGpx(await devices.files.readBytes(file.path)), options);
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
  for (let offset = 0; offset < points.length; offset += POINTS_PER_WRITE) {
    const lines = encodeTrackLines(points.slice(offset, offset + POINTS_PER_WRITE));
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

/** Saves each item that the rider does not have yet. Rejects with a `GpxError` if none is usable. */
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
