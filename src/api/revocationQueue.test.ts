import {signInRider} from '../../dev/server/signInRider';
import {setUpStack} from '../../test/support/setUpStack';
import {startTestPhone} from '../../test/support/testPhone';
import {waitUntil} from '../../test/support/waitUntil';

const stack = setUpStack();
/** `signInRider` has a session of its own. */
const API_SESSION_COUNT = 1;
let rider;
let phone;

beforeEach(async () => {
  rider = await signInRider(stack);
  phone = await startTestPhone(stack, rider.email);
});

async function countPhoneSessions() {
  const {sessions} = stack.context.database;
  return (await sessions.count({where: {userId: rider.id}})) - API_SESSION_COUNT;
}

function waitUntilQueueIsEmpty() {
  return waitUntil(() => !phone.stored.secrets.has('pendingRevocations'));
}

async function signOutUnreachable() {
  await phone.session.signOut();
  await waitUntil(() => phone.proxy.requests.includes('POST /auth/sign-out'));
  expect(await countPhoneSessions()).toBe(1);
}

test('an offline sign-out is revoked on reconnecting', async () => {
  phone.simulator.isOnline.setValue(false);
  await signOutUnreachable();
  phone.simulator.isOnline.setValue(true);
  await waitUntilQueueIsEmpty();
  expect(await countPhoneSessions()).toBe(0);
});

test('a restart revokes the queued session and keeps a newer one', async () => {
  phone.proxy.chooseFault = ({url}) => (url === '/auth/sign-out' ? 'dropRequest' : undefined);
  await signOutUnreachable();
  await phone.signIn();
  phone.proxy.chooseFault = () => undefined;
  await phone.killAndRestart();
  await waitUntilQueueIsEmpty();
  await phone.syncNow();
  expect(await countPhoneSessions()).toBe(1);
  expect(phone.getState().syncStatus.isSignInExpired).toBe(false);
});
