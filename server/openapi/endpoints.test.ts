import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {RECORD_KINDS, recordKinds} from '@roostline/core/records/kinds';
import {createHttpClient, signInRider} from '../../dev/server/signInRider';
import {putOneOfEachKind} from '../../test/support/recordBuilders';
import {setUpStack} from '../../test/support/setUpStack';
import {buildOpenApiDocument} from './buildOpenApiDocument';
import {endpoints} from './endpoints';

const stack = setUpStack({hasTwoInstances: true});

function sendEmptyRequest(http, endpointKey) {
  const [method, path] = endpointKey.split(' ');
  return http({method, url: path.replace(/\{\w+\}/g, () => randomUUID())});
}

test('docs/openapi.json is current; `npm run openapi` rewrites it', () => {
  expect(readFileSync('docs/openapi.json', 'utf8')).toBe(buildOpenApiDocument());
});

test('exactly the endpoints documented as public answer a guest', async () => {
  for (const [key, {isPublic = false}] of Object.entries(endpoints)) {
    const {status} = await sendEmptyRequest(createHttpClient(stack.apiUrl), key);
    expect({key, isPublic: status !== 401}).toEqual({key, isPublic});
  }
});

test('every documented endpoint exists and handles an empty request', async () => {
  const {http} = await signInRider(stack);
  for (const key of [
    ...Object.keys(endpoints).filter(candidate => candidate !== 'DELETE /me'),
    'DELETE /me',
  ]) {
    const {data} = await sendEmptyRequest(http, key);
    expect(`${key} ${data.error?.code}`).not.toMatch(/unknown_path|internal|sign_in_expired/);
  }
});

test('record responses match their documented schemas', async () => {
  const rider = await signInRider(stack);
  const drafts = await putOneOfEachKind(rider);
  for (const kind of RECORD_KINDS) {
    const {path} = recordKinds[kind];
    const {data} = await rider.http.get(`${path}/${drafts[kind].id}`);
    expect(endpoints[`GET ${path}/{id}`].response.strict().safeParse(data).error).toBeUndefined();
  }
});
