import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {deriveId} from '@roostline/core/records/deriveId';
import {getBikeSpecId} from '@roostline/core/records/pitCard';
import sharp from 'sharp';
import {seedCatalogue} from '../../dev/seed/seedCatalogue';
import {signInRider} from '../../dev/server/signInRider';
import {enqueueOrderChecks} from '../../server/orders/startOrderJobs';
import {buildBike, buildReading, buildRide, buildRoute, buildTrackPoints} from './builders';

/** Resolves to the photo's `id` and `url`. */
export async function uploadPhoto(rider) {
  const jpeg = await sharp({create: {width: 8, height: 8, channels: 3, background: 'orange'}})
    .jpeg()
    .toBuffer();
  const form = new FormData();
  form.append('file', new Blob([jpeg], {type: 'image/jpeg'}), 'photo.jpg');
  return (await rider.http.post('/media', form)).data;
}

async function placeOrder(stack, rider, name) {
  await seedCatalogue(stack);
  const [{sku}] = await stack.context.database.runQuery(
    "SELECT sku FROM catalogue_items WHERE availability = 'inStock' LIMIT 1",
  );
  const {data: order} = await rider.http.post('/orders', {
    id: randomUUID(),
    items: [{sku, qty: 1}],
    shipTo: {name, line1: '1 Pit Lane', city: 'Lyon', postalCode: '69001', country: 'FR'},
  });
  await enqueueOrderChecks(stack.context, [{id: order.id, ownerId: rider.id}]);
  return order;
}

/** Creates a rider with one record of every kind, a track, two photos and an order. `markers` are the strings that identify this rider's data. */
export async function createPopulatedRider(stack) {
  const rider = await signInRider(stack);
  const text = `text-${randomUUID().slice(0, 8)}`;
  const photos = [await uploadPhoto(rider), await uploadPhoto(rider)];
  const bike = buildBike({photoUrl: photos[0].url});
  const bikeId = bike.id;
  const points = buildTrackPoints(120);
  const ride = buildRide({bikeId, pointCount: points.length});
  const records = {
    settings: {displayName: text, units: 'metric', currency: 'EUR', notificationsEnabled: true},
    healthNotes: {allergies: text},
    racePapers: {licence: text},
    checklists: {items: [{id: randomUUID(), text}]},
    carts: {items: [], currency: 'EUR'},
    bikes: bike,
    hourReadings: buildReading(bikeId),
    servicePlans: {bikeId, task: text, intervalDays: 90},
    serviceRecords: {
      bikeId,
      date: '2026-05-01',
      hours: 0,
      planIds: [],
      parts: [],
      currency: 'EUR',
      notes: text,
      photoUrls: [photos[1].url],
    },
    tireSetups: {
      bikeId,
      position: 'rear',
      tireModelId: 'unlisted',
      fittedAt: '2026-05-01',
      fittedHours: 0,
    },
    bikeSpecs: {id: getBikeSpecId(bikeId), bikeId, plate: text},
    bikeSetups: {bikeId, name: text},
    routes: buildRoute(),
    rides: ride,
    rideEvents: {rideId: ride.id, kind: 'stop', at: ride.startedAt, lat: 47.12345, lon: 11.54321},
  };
  for (const [kind, draft] of Object.entries(records)) {
    records[kind] = await rider.putRecord(kind, {id: deriveId(rider.id, kind), ...draft});
  }
  await rider.uploadPoints(ride.id, points);
  const order = await placeOrder(stack, rider, text);
  const ids = [rider, order, ...photos, ...Object.values(records)].map(({id}) => id);
  return {...rider, records, points, photos, order, text, markers: [rider.email, text, ...ids]};
}

/** Counts the rows of every table in every schema, and the media paths, that contain one of `markers`. Omits counts of zero. */
export async function countTraces(stack, markers) {
  const {runQuery} = stack.context.database;
  // The stand-in retailer's schema represents the partner's own systems.
  const tables = await runQuery(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema', 'retailer_stand_in')`,
  );
  const counts = [];
  for (const {name} of tables) {
    const rows = await runQuery(
      `SELECT 1 FROM ${name} AS row WHERE row::text LIKE ANY($patterns)`,
      {
        patterns: markers.map(marker => `%${marker}%`),
      },
    );
    counts.push([name, rows.length]);
  }
  const paths = await readdir(stack.environment.MEDIA_DIR, {recursive: true});
  const markedPaths = paths.filter(path => markers.some(marker => path.includes(marker)));
  counts.push(['mediaDirectory', markedPaths.length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}
