import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {seedCatalogue} from '../../dev/seed/seedCatalogue';
import {signInRider} from '../../dev/server/signInRider';
import {enqueueOrderChecks} from '../../server/orders/startOrderJobs';
import {buildTrackPoints} from './builders';
import {createPhoto, uploadPhoto} from './photos';
import {putOneOfEachKind} from './recordBuilders';

/** Resolves to the photo's `id` and `url`. */
export async function addPhoto(rider) {
  return (await uploadPhoto(rider, await createPhoto())).data;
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

/**
 * Creates a rider with one record of every kind, a track, two photos and an order. `markers` are
 * the strings that identify this rider's data.
 */
export async function createPopulatedRider(stack) {
  const rider = await signInRider(stack);
  const text = `text-${randomUUID().slice(0, 8)}`;
  const photos = [await addPhoto(rider), await addPhoto(rider)];
  const records = await putOneOfEachKind(rider);
  const changesByKind = {
    healthNotes: {allergies: text},
    bikes: {photoUrl: photos[0].url},
    servicePlans: {intervalDays: 90},
    serviceRecords: {photoUrls: [photos[1].url]},
  };
  for (const [kind, changes] of Object.entries(changesByKind)) {
    await rider.putRecord(kind, {...records[kind], ...changes});
  }
  const points = buildTrackPoints(120);
  await rider.uploadPoints(records.rides.id, points);
  const order = await placeOrder(stack, rider, text);
  const ids = [rider, order, ...photos, ...Object.values(records)].map(({id}) => id);
  return {...rider, records, points, photos, order, text, markers: [rider.email, text, ...ids]};
}

/**
 * Counts the rows of every table in every schema, and the media paths, that contain one of
 * `markers`. Omits counts of zero.
 */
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
