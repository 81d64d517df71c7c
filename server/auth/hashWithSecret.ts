import {createHmac} from 'node:crypto';
import type {ServerSettings} from '../settings';

/** A keyed hash: a database dump alone is not enough to enumerate six-digit codes or addresses. */
export function hashWithSecret(settings: ServerSettings, purpose: string, value: string): string {
  return createHmac('sha256', settings.TOKEN_SECRET)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
