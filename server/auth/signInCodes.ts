import {randomInt} from 'node:crypto';
import {SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN} from '@roostline/core/api/auth';
import {MS_PER_MINUTE} from '@roostline/core/calendar/durations';
import type {ServerContext} from '../context';
import {HttpError} from '../http/HttpError';
import {hashWithSecret} from './hashWithSecret';
import {composeSignInMail} from './signInMail';

const MAX_ATTEMPTS = 5;

function hashCredentials(
  {settings}: ServerContext,
  email: string,
  code: string,
): {emailHash: string; codeHash: string} {
  return {
    emailHash: hashWithSecret(settings, 'email', email),
    codeHash: hashWithSecret(settings, 'code', `${email}:${code}`),
  };
}

/**
 * Mails a new code to `email`, replacing any earlier one. Never reads `users`, so the response
 * cannot reveal an account.
 */
export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = new Date(context.clock.now() + SIGN_IN_CODE_LIFETIME_MIN * MS_PER_MINUTE);
  await context.database.runQuery(
    `INSERT INTO sign_in_codes VALUES ($emailHash, $codeHash, 0, $expiresAt)
     ON CONFLICT (email_hash) DO UPDATE
     SET code_hash = $codeHash, attempt_count = 0, expires_at = $expiresAt`,
    {...hashCredentials(context, email, code), expiresAt},
  );
  try {
    await context.mailer.sendMail(composeSignInMail(email, code));
  } catch (error) {
    context.logger.error({err: error}, 'sign-in mail delivery failed');
    throw new HttpError(
      503,
      'mail_unavailable',
      'We could not send the e-mail. Check the address and try again in a minute.',
    );
  }
}

/** Returns whether `code` is valid for `email`, and invalidates it if so. */
export async function consumeSignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<boolean> {
  const hashes = hashCredentials(context, email, code);
  // The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit.
  const countedRows = await context.database.runQuery(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE email_hash = $emailHash AND attempt_count < ${MAX_ATTEMPTS} AND expires_at > $now
     RETURNING 1`,
    {emailHash: hashes.emailHash, now: new Date(context.clock.now())},
  );
  if (countedRows.length === 0) {
    return false;
  }
  const deletedRows = await context.database.runQuery(
    'DELETE FROM sign_in_codes WHERE email_hash = $emailHash AND code_hash = $codeHash RETURNING 1',
    hashes,
  );
  return deletedRows.length === 1;
}
