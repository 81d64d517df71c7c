import {createHttpClient, signInRider} from '../../dev/server/signInRider';
import {putOneOfEachKind} from '../../test/support/recordBuilders';
import {setUpStack} from '../../test/support/setUpStack';
import {createLogger} from '../createLogger';

const lines = [];
const stack = setUpStack({
  hasTwoInstances: true,
  logger: createLogger('info', {write: line => lines.push(line)}),
});

test('a request is logged as JSON with its path and status', async () => {
  await createHttpClient(stack.apiUrl).get('/health');
  expect(lines.map(line => JSON.parse(line))).toContainEqual(
    expect.objectContaining({req: {method: 'GET', path: '/health'}, res: {status: 200}}),
  );
});

test('logs hold no address, code, token, position or health note, even after a database error', async () => {
  const rider = await signInRider(stack);
  const {healthNotes, rideEvents} = await putOneOfEachKind(rider);
  await rider.http.get(`/bikes?lat=${rideEvents.lat}`);
  await stack.context.database.runQuery(
    "ALTER TABLE health_notes ADD CHECK (allergies <> 'Penicillin')",
  );
  await expect(
    rider.putRecord('healthNotes', {...healthNotes, allergies: 'Penicillin'}),
  ).rejects.toThrow('500');

  const log = lines.join('');
  const secrets = [
    rider.email,
    `"${stack.inbox.findSignInCode(rider.email)}`,
    rider.accessToken,
    rider.refreshToken,
    String(rideEvents.lat),
    'Penicillin',
  ];
  expect(log).toContain('SequelizeDatabaseError');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});
