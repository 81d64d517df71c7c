import {
  MAX_POINTS_PER_BATCH,
  columnPageSchema,
  pointCountSchema,
} from '@roostline/core/api/trackPoints';
import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import type {TrackPoint} from '@roostline/core/geo/point';
import type {Ride} from '@roostline/core/records/rides';
import {toDeltaColumns} from '@roostline/core/tracks/deltaColumns';
import {decodeTrackFile, encodeTrackLines} from '@roostline/core/tracks/trackFile';
import type {AccountContext} from '../account/accountContext';
import {readAtomicFile, writeAtomicFile} from '../account/atomicFiles';

export function getTrackPath({directory}: AccountContext, rideId: string): string {
  return `${directory}/tracks/${rideId}.jsonl`;
}

/** Call before saving the ride record, so the record never exists without its points. */
export function writeTrack(
  account: AccountContext,
  rideId: string,
  points: readonly TrackPoint[],
): Promise<void> {
  return writeAtomicFile(
    account.devices.files,
    getTrackPath(account, rideId),
    encodeTrackLines(points),
  );
}

export async function readLocalTrack(
  account: AccountContext,
  rideId: string,
): Promise<TrackPoint[]> {
  return decodeTrackFile(
    (await readAtomicFile(account.devices.files, getTrackPath(account, rideId))) ?? '',
  );
}

async function downloadTrack({api}: AccountContext, rideId: string): Promise<TrackPoint[]> {
  const pages: TrackPoint[][] = [];
  let after: string | undefined;
  do {
    const page = await api.sendRequest({
      method: 'GET',
      path: `/rides/${rideId}/points`,
      query: {after, format: 'columns'},
      schema: columnPageSchema,
    });
    pages.push(page.columns);
    after = page.next ?? undefined;
  } while (after);
  return pages.flat();
}

/**
 * Returns the ride's points from this phone, or else from the server; rejects with an `ApiError` if
 * neither is available. Fewer than `ride.pointCount` are returned while the recording phone is
 * still uploading.
 */
export async function loadTrack(
  account: AccountContext,
  ride: Pick<Ride, 'id' | 'pointCount'>,
): Promise<TrackPoint[]> {
  const localPoints = await readLocalTrack(account, ride.id);
  if (localPoints.length > 0 && localPoints.length >= ride.pointCount) {
    return localPoints;
  }
  const serverPoints = await downloadTrack(account, ride.id).catch((error: unknown) => {
    if (localPoints.length === 0) {
      throw error;
    }
    return [];
  });
  if (serverPoints.length <= localPoints.length) {
    return localPoints;
  }
  if (serverPoints.length === ride.pointCount) {
    // The file is only a cache here, so a full disk must not hide the ride.
    await writeTrack(account, ride.id, serverPoints).catch(() => undefined);
  }
  return serverPoints;
}

/** Resumes after the points that the server already has. */
export async function uploadTrack(
  account: AccountContext,
  ride: Ride,
  signal: AbortSignal,
): Promise<void> {
  if (!(await account.devices.files.exists(getTrackPath(account, ride.id)))) {
    return;
  }
  const path = `/rides/${ride.id}/points`;
  const {pointCount} = await account.api.sendRequest({
    method: 'GET',
    path: `${path}/count`,
    schema: pointCountSchema,
    signal,
  });
  if (pointCount >= ride.pointCount) {
    return;
  }
  const points = await readLocalTrack(account, ride.id);
  for (const batch of splitIntoBatches(points.slice(pointCount), MAX_POINTS_PER_BATCH)) {
    const body = {columns: toDeltaColumns(batch)};
    await account.api.sendRequest({method: 'POST', path, body, schema: pointCountSchema, signal});
  }
}
