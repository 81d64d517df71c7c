import {once} from 'node:events';
import {request as sendHttpRequest} from 'node:http';
import {connect, createServer} from 'node:net';
import {MAX_POINTS_PER_BATCH} from '@roostline/core/api/trackPoints';
import {startInbox} from '../../dev/server/inbox';
import {createHttpClient, signInRider} from '../../dev/server/signInRider';
import {spawnServer} from '../../dev/server/spawnServer';
import {saveRecord} from '../../src/store/records/edits';
import {selectQueueEntries} from '../../src/store/records/selectors';
import {loadTrack, writeTrack} from '../../src/sync/trackFiles';
import {buildBike, buildRide, buildTrackPoints} from '../support/builders';
import {setUpStack} from '../support/setUpStack';
import {startTestPhone} from '../support/testPhone';

// Each test runs the production entry in its own process, on the stack's database.
const stack = setUpStack();
const resources = [];
let rider;

beforeEach(async () => {
  rider = await signInRider(stack);
});
afterEach(() => Promise.all(resources.splice(0).map(resource => resource.stop('SIGKILL'))));

async function startProcess(overrides = {}) {
  const server = await spawnServer({...stack.environment, ...overrides});
  resources.push(server);
  return server;
}

/** A TCP relay to the test database. While `isCut` returns true, traffic resets its connection. */
async function startDatabaseRelay() {
  const url = new URL(stack.environment.DATABASE_URL);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const relay = {isCut: _chunk => false, stop: () => server.close()};
  const server = createServer(client => {
    const upstream = connect(target);
    client.on('data', chunk =>
      relay.isCut(chunk) ? client.resetAndDestroy() : upstream.write(chunk),
    );
    upstream.pipe(client);
    client.on('close', () => upstream.destroy()).on('error', () => undefined);
    upstream.on('error', () => client.destroy());
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;
  resources.push(relay);
  return Object.assign(relay, {url: url.href});
}

test('an upload completes after the server is killed in the middle of it', async () => {
  const server = await startProcess();
  const phone = await startTestPhone({...stack, apiUrl: server.url}, rider.email);
  const points = buildTrackPoints(5 * MAX_POINTS_PER_BATCH);
  const ride = buildRide({pointCount: points.length});
  let batchCount = 0;
  phone.proxy.chooseFault = ({method}) => {
    if (method === 'POST' && (batchCount += 1) === 3) {
      setTimeout(() => server.stop('SIGKILL'));
    }
  };
  await writeTrack(phone.account, ride.id, points);
  phone.dispatch(saveRecord('rides', ride));
  await phone.syncNow();
  expect(phone.getState().syncStatus.lastError).toMatch('No connection');

  phone.proxy.targetUrl = (await startProcess()).url;
  await phone.syncNow();
  const secondPhone = await startTestPhone(stack, rider.email);
  expect(await loadTrack(secondPhone.account, ride)).toEqual(points);
});

test('an edit syncs after the database connection is cut in its transaction', async () => {
  const relay = await startDatabaseRelay();
  const server = await startProcess({DATABASE_URL: relay.url});
  const phone = await startTestPhone({...stack, apiUrl: server.url}, rider.email);
  let isOutage = false;
  relay.isCut = chunk => (isOutage ||= chunk.includes('INSERT INTO "bikes"'));
  phone.dispatch(saveRecord('bikes', buildBike()));
  await phone.syncNow();
  expect(phone.getState().syncStatus.lastError).toMatch('Try again shortly');
  expect((await createHttpClient(server.url).get('/health')).status).toBe(503);

  relay.isCut = () => false;
  await phone.syncNow();
  expect(selectQueueEntries(phone.getState())).toEqual([]);
  expect((await rider.http.get('/bikes')).data.items).toHaveLength(1);
});

test('sign-in reports a stopped mail server and works once it is back', async () => {
  const stoppedInbox = await startInbox();
  await stoppedInbox.stop();
  const http = createHttpClient(
    (await startProcess({SMTP_URL: `smtp://127.0.0.1:${stoppedInbox.port}`})).url,
  );
  expect(await http.post('/auth/code', {email: rider.email})).toMatchObject({
    status: 503,
    data: {error: {code: 'mail_unavailable'}},
  });

  resources.push(await startInbox(stoppedInbox.port));
  expect((await http.post('/auth/code', {email: rider.email})).status).toBe(204);
});

test('SIGTERM completes the request in progress and exits with 0', async () => {
  const server = await startProcess();
  const bike = buildBike({updatedAt: new Date().toISOString()});
  const headers = {
    Authorization: `Bearer ${rider.accessToken}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const request = sendHttpRequest(`${server.url}/bikes/${bike.id}`, {
    method: 'PUT',
    headers,
    agent: false,
  });
  await once(request, 'continue');
  const exitCode = server.stop('SIGTERM');
  setTimeout(() => request.end(JSON.stringify(bike)), 200);
  const [response] = await once(request, 'response');
  expect([response.resume().statusCode, await exitCode]).toEqual([200, 0]);
});
