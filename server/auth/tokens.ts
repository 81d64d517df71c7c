import {createSecretKey, type KeyObject} from 'node:crypto';
import {SignJWT, errors, jwtVerify} from 'jose';
import type {ServerContext} from '../context';

export type TokenAudience = 'access' | 'refresh';

export interface TokenClaims {
  userId: string;
  sessionId: string;
  generation: number;
}

function getSigningKey({settings}: ServerContext): KeyObject {
  return createSecretKey(settings.TOKEN_SECRET, 'utf8');
}

export function signToken(
  context: ServerContext,
  audience: TokenAudience,
  claims: TokenClaims,
  expiresAt: Date,
): Promise<string> {
  return new SignJWT({...claims})
    .setProtectedHeader({alg: 'HS256'})
    .setAudience(audience)
    .setExpirationTime(expiresAt)
    .sign(getSigningKey(context));
}

/** Returns the claims of a token that this server signed, expired or not; otherwise undefined. */
export async function readToken(
  context: ServerContext,
  audience: TokenAudience,
  token: string,
): Promise<(TokenClaims & {isExpired: boolean}) | undefined> {
  try {
    const {payload} = await jwtVerify<TokenClaims>(token, getSigningKey(context), {
      algorithms: ['HS256'],
      audience,
      currentDate: new Date(context.clock.now()),
    });
    return {...payload, isExpired: false};
  } catch (error) {
    // jose verifies the signature before the expiry, so these claims are authentic.
    return error instanceof errors.JWTExpired
      ? {...(error.payload as unknown as TokenClaims), isExpired: true}
      : undefined;
  }
}
