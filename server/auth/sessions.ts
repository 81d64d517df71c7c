import {randomUUID} from 'node:crypto';
import type {Tokens} from '@roostline/core/api/auth';
import {ERROR_CODES} from '@roostline/core/api/errors';
import {MS_PER_DAY, MS_PER_HOUR} from '@roostline/core/calendar/durations';
import type {ServerContext} from '../context';
import {HttpError} from '../http/HttpError';
import {isAccountDeleted} from './deletedAccounts';
import type {Session} from './models';
import {type TokenClaims, readToken, signToken} from './tokens';

const ACCESS_LIFETIME_MS = MS_PER_HOUR;
// Longer than an off-season, so a rider is still signed in at the first ride of spring.
const REFRESH_LIFETIME_MS = 270 * MS_PER_DAY;

async function issueTokens(context: ServerContext, session: Session): Promise<Tokens> {
  const claims = {userId: session.userId, sessionId: session.id, generation: session.generation};
  return {
    accessToken: await signToken(
      context,
      'access',
      claims,
      new Date(context.clock.now() + ACCESS_LIFETIME_MS),
    ),
    refreshToken: await signToken(context, 'refresh', claims, session.expiresAt),
  };
}

async function createUnauthorizedError(
  context: ServerContext,
  claims: TokenClaims | undefined,
): Promise<HttpError> {
  if (claims && (await isAccountDeleted(context, claims.userId))) {
    return new HttpError(401, ERROR_CODES.accountDeleted, 'This account was deleted.');
  }
  return new HttpError(401, ERROR_CODES.signInExpired, 'Your sign-in has expired. Sign in again.');
}

export async function createSession(context: ServerContext, userId: string): Promise<Tokens> {
  const expiresAt = new Date(context.clock.now() + REFRESH_LIFETIME_MS);
  return issueTokens(
    context,
    await context.database.sessions.create({id: randomUUID(), userId, generation: 0, expiresAt}),
  );
}

/** Checks the session row too, so sign-out and account deletion take effect at once. */
export async function authenticateAccessToken(
  context: ServerContext,
  accessToken: string,
): Promise<TokenClaims> {
  const claims = await readToken(context, 'access', accessToken);
  if (claims && !claims.isExpired) {
    const rows = await context.database.runQuery('SELECT 1 FROM sessions WHERE id = $id', {
      id: claims.sessionId,
    });
    if (rows.length > 0) {
      return claims;
    }
  }
  throw await createUnauthorizedError(context, claims);
}

/**
 * Exchanges a refresh token for its successor. A token stays valid until its successor is used,
 * which covers a lost response. Reuse after that indicates theft and revokes the session.
 */
export async function rotateSession(context: ServerContext, refreshToken: string): Promise<Tokens> {
  const claims = await readToken(context, 'refresh', refreshToken);
  if (claims && !claims.isExpired) {
    const generation = claims.generation + 1;
    const [, [session]] = await context.database.sessions.update(
      {generation, expiresAt: new Date(context.clock.now() + REFRESH_LIFETIME_MS)},
      {where: {id: claims.sessionId, generation: [claims.generation, generation]}, returning: true},
    );
    if (session) {
      return issueTokens(context, session);
    }
    await context.database.sessions.destroy({where: {id: claims.sessionId}});
  }
  throw await createUnauthorizedError(context, claims);
}

export async function revokeSession(context: ServerContext, refreshToken: string): Promise<void> {
  const claims = await readToken(context, 'refresh', refreshToken);
  if (claims) {
    await context.database.sessions.destroy({where: {id: claims.sessionId}});
  }
}
