import {randomUUID} from 'node:crypto';
import {createHttpClient, signInRider} from '../../dev/server/signInRider';
import {setUpStack} from '../../test/support/setUpStack';

const stack = setUpStack({hasTwoInstances: true, environment: {TRUST_PROXY: '1'}});
let clientCount = 0;
let http;
let email;

/** Each client has its own forwarded address, from the range reserved for documentation. */
function createClient() {
  const client = createHttpClient(stack.apiUrl);
  clientCount += 1;
  client.defaults.headers['X-Forwarded-For'] = `192.0.2.${clientCount}`;
  return client;
}

async function requestCode() {
  await http.post('/auth/code', {email});
  return stack.inbox.findSignInCode(email);
}

const verifyCode = code => http.post('/auth/verify', {email, code});
const refreshTokens = ({refreshToken}) => http.post('/auth/refresh', {refreshToken});
const repeatRequest = (count, send) => Promise.all(Array.from({length: count}, send));
const countStatus = (responses, status) =>
  responses.filter(response => response.status === status).length;

beforeEach(() => {
  http = createClient();
  email = `${randomUUID()}@roostline.example`;
});

describe('codes', () => {
  test('a mailed six-digit code returns tokens and the user', async () => {
    const code = await requestCode();
    expect(code).toMatch(/^\d{6}$/);
    expect((await verifyCode(code)).data).toMatchObject({
      accessToken: expect.any(String),
      refreshToken: expect.any(String),
      user: {email},
    });
  });

  test('letter case and spaces select the same account', async () => {
    const rider = await signInRider(stack, email);
    const code = await requestCode();
    const {data} = await http.post('/auth/verify', {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(data.user.id).toBe(rider.id);
  });

  test('a wrong code returns 401', async () => {
    await requestCode();
    expect(await verifyCode('wrong')).toMatchObject({
      status: 401,
      data: {error: {message: 'Code invalid or expired'}},
    });
  });

  test('a code is accepted once, also under concurrent use', async () => {
    const code = await requestCode();
    expect(countStatus(await repeatRequest(4, () => verifyCode(code)), 200)).toBe(1);
  });

  test.each([
    [9.9, 200],
    [10, 401],
  ])('after %d minutes a code returns %d', async (minutes, status) => {
    const code = await requestCode();
    stack.clock.advanceBy(minutes * 60_000);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('after %d wrong attempts the right code returns %d', async (attemptCount, status) => {
    const code = await requestCode();
    await repeatRequest(attemptCount, () => verifyCode('wrong'));
    expect((await verifyCode(code)).status).toBe(status);
  });

  test('neither the code nor the address is stored in clear text', async () => {
    const code = await requestCode();
    const rows = await stack.context.database.runQuery('SELECT * FROM sign_in_codes');
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${code}|${email}`));
  });

  test('the response is the same for a known and an unknown address', async () => {
    const known = await http.post('/auth/code', {email: (await signInRider(stack)).email});
    const unknown = await http.post('/auth/code', {email});
    expect([known.status, known.data]).toEqual([unknown.status, unknown.data]);
  });
});

describe('rate limits', () => {
  test('an address receives 5 codes, whichever client or instance is asked', async () => {
    const responses = await repeatRequest(7, () => createClient().post('/auth/code', {email}));
    expect([countStatus(responses, 204), countStatus(responses, 429)]).toEqual([5, 2]);
  });

  test('clients behind the proxy are counted separately', async () => {
    await repeatRequest(60, () => http.post('/auth/code', {email}));
    const otherAddress = {email: `other-${email}`};
    expect((await http.post('/auth/code', otherAddress)).status).toBe(429);
    expect((await createClient().post('/auth/code', otherAddress)).status).toBe(204);
  });
});

describe('tokens', () => {
  test('a refresh token can be repeated after a lost response', async () => {
    const rider = await signInRider(stack);
    await refreshTokens(rider);
    const repeated = await refreshTokens(rider);
    expect((await refreshTokens(repeated.data)).status).toBe(200);
  });

  test('reuse of a superseded refresh token revokes the session', async () => {
    const first = await signInRider(stack);
    const second = (await refreshTokens(first)).data;
    const third = (await refreshTokens(second)).data;
    expect((await refreshTokens(first)).status).toBe(401);
    expect((await refreshTokens(third)).status).toBe(401);
  });

  test('a refresh token is not an access token', async () => {
    const {refreshToken} = await signInRider(stack);
    expect((await createHttpClient(stack.apiUrl, refreshToken).get('/me')).status).toBe(401);
  });

  test('an access token expires after an hour', async () => {
    const rider = await signInRider(stack);
    stack.clock.advanceBy(3_601_000);
    expect((await rider.http.get('/me')).status).toBe(401);
  });

  test('sign-out invalidates both tokens at once', async () => {
    const rider = await signInRider(stack);
    await http.post('/auth/sign-out', {refreshToken: rider.refreshToken});
    expect([(await rider.http.get('/me')).status, (await refreshTokens(rider)).status]).toEqual([
      401, 401,
    ]);
  });
});
