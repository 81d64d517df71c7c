import {randomUUID} from 'node:crypto';
import {type Identity, type Tokens, signInResponseSchema} from '@roostline/core/api/auth';
import {MAX_POINTS_PER_BATCH} from '@roostline/core/api/trackPoints';
import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import type {RoutePoint, TrackPoint} from '@roostline/core/geo/point';
import {
  type RecordDraft,
  type RecordKind,
  type RecordOf,
  recordKinds,
} from '@roostline/core/records/kinds';
import {toDeltaColumns} from '@roostline/core/tracks/deltaColumns';
import axios, {type AxiosInstance, type AxiosResponse} from 'axios';
import type {Stack} from './startStack';

/** A signed-in rider who talks to the API directly, for seeds, tests and benchmarks. */
export interface ApiRider extends Identity, Tokens {
  /** Resolves for every status. */
  http: AxiosInstance;
  /** Rejects if the server refuses. A route takes its `points`. */
  putRecord<Kind extends RecordKind>(
    kind: Kind,
    draft: RecordDraft<Kind> & {updatedAt?: string; points?: readonly RoutePoint[]},
  ): Promise<RecordOf<Kind>>;
  uploadPoints(rideId: string, points: readonly TrackPoint[]): Promise<void>;
}

function requireSuccess<Body>({status, data, config}: AxiosResponse<Body>): Body {
  if (status >= 300) {
    throw new Error(`${config.method} ${config.url} returned ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

export function createHttpClient(baseURL: string, accessToken?: string): AxiosInstance {
  return axios.create({
    baseURL,
    proxy: false,
    validateStatus: null,
    headers: accessToken ? {Authorization: `Bearer ${accessToken}`} : {},
  });
}

export async function signInRider(
  stack: Stack,
  email = `${randomUUID().slice(0, 8)}@roostline.example`,
): Promise<ApiRider> {
  const {code} = requireSuccess(
    await createHttpClient(stack.standInUrl).post('/control/sign-in-code', {email}),
  );
  const {user, ...tokens} = signInResponseSchema.parse(
    requireSuccess(await createHttpClient(stack.apiUrl).post('/auth/verify', {email, code})),
  );
  const http = createHttpClient(stack.apiUrl, tokens.accessToken);
  return {
    ...user,
    ...tokens,
    http,
    async putRecord(kind, draft) {
      const record = {updatedAt: new Date(stack.clock.now()).toISOString(), ...draft};
      return requireSuccess(
        await http.put(`${recordKinds[kind].path}/${(draft as {id?: string}).id}`, record),
      );
    },
    async uploadPoints(rideId, points) {
      for (const batch of splitIntoBatches(points, MAX_POINTS_PER_BATCH)) {
        requireSuccess(
          await http.post(`/rides/${rideId}/points`, {
            columns: toDeltaColumns(batch),
          }),
        );
      }
    },
  };
}
