import {writeGpx} from '@roostline/core/gpx/writeGpx';
import {RECORD_KINDS, type RecordKind, recordKinds} from '@roostline/core/records/kinds';
import {runSteps} from '@roostline/core/steps/steps';
import type {ServerContext} from '../context';
import {listAllOrders} from '../orders/orderStore';
import {addDerivedFields} from '../records/addDerivedFields';
import {findRecords} from '../records/findRecords';
import {readRidePoints} from '../tracks/ridePoints';
import {readRoutePoints} from '../tracks/routePoints';
import {listReferencedMediaIds} from './listReferencedMediaIds';
import {readProfile} from './profile';
import type {ZipEntry} from './writeZip';

const MAX_FILE_NAME_CHARACTERS = 40;

const README = `Your Roostline export

profile.json  Your account and preferences.
orders.json   Your parts orders.
records/      One JSON list for each kind of record. Quantities are metric, and times are UTC.
rides/        One GPX file for each ride, with the whole recording, trimmed parts included.
routes/       One GPX file for each route.
photos/       Your photos. A record's "/media/<id>" is the file photos/<id>.jpg.

The name of each GPX file ends with the id of its record.
`;

function createJsonEntry(path: string, readValue: () => Promise<unknown>): ZipEntry {
  return {path, readContent: async () => JSON.stringify(await readValue(), null, 2)};
}

/**
 * Keeps only letters and digits of `name`, so it cannot form a path. `id` makes the file name
 * unique.
 */
function createGpxFileName(instant: string, name: string, id: string): string {
  const shortName = Array.from(name).slice(0, MAX_FILE_NAME_CHARACTERS).join('');
  const words = shortName.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[instant.slice(0, 10), ...words, id].join('-')}.gpx`;
}

function createRecordsEntry(context: ServerContext, ownerId: string, kind: RecordKind): ZipEntry {
  return createJsonEntry(`records${recordKinds[kind].path}.json`, async () => {
    const records = await findRecords(context.database, kind, {
      where: {ownerId},
      order: ['updatedAt', 'id'],
    });
    return addDerivedFields(context, ownerId, kind, records);
  });
}

async function listRideEntries({database}: ServerContext, ownerId: string): Promise<ZipEntry[]> {
  const rides = await findRecords(database, 'rides', {where: {ownerId}});
  return rides.map(({id, name, startedAt, utcOffsetMin}) => ({
    path: `rides/${createGpxFileName(startedAt, name, id)}`,
    async readContent() {
      const {points} = await readRidePoints(database, id);
      return runSteps(writeGpx({kind: 'ride', name, points, utcOffsetMin}));
    },
  }));
}

async function listRouteEntries({database}: ServerContext, ownerId: string): Promise<ZipEntry[]> {
  const routes = await findRecords(database, 'routes', {where: {ownerId}});
  return routes.map(({id, name, createdAt, pointsVersion}) => ({
    path: `routes/${createGpxFileName(createdAt, name, id)}`,
    async readContent() {
      // The server sets `pointsVersion` on every route. The points are gone if it was deleted since
      // the listing.
      const points = (await readRoutePoints(database, ownerId, id, pointsVersion as string)) ?? [];
      return runSteps(writeGpx({kind: 'route', name, points}));
    },
  }));
}

async function listPhotoEntries(
  {database, mediaStore}: ServerContext,
  ownerId: string,
): Promise<ZipEntry[]> {
  const uploadedPhotos = await database.runQuery<{id: string}>(
    'SELECT id FROM media WHERE owner_id = $ownerId AND id = ANY($ids::uuid[])',
    {ownerId, ids: await listReferencedMediaIds(database, ownerId)},
  );
  return uploadedPhotos.map(({id}) => ({
    path: `photos/${id}.jpg`,
    readContent: () => mediaStore.readPhoto(ownerId, id),
    isPrecompressed: true,
  }));
}

/** Lists every file of the rider's export. No track or photo is read until its entry is. */
export async function listExportEntries(
  context: ServerContext,
  ownerId: string,
): Promise<ZipEntry[]> {
  return [
    {path: 'README.txt', readContent: async () => README},
    createJsonEntry('profile.json', () => readProfile(context, ownerId)),
    createJsonEntry('orders.json', () => listAllOrders(context.database, ownerId)),
    ...RECORD_KINDS.map(kind => createRecordsEntry(context, ownerId, kind)),
    ...(await listRideEntries(context, ownerId)),
    ...(await listRouteEntries(context, ownerId)),
    ...(await listPhotoEntries(context, ownerId)),
  ];
}
