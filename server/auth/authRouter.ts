import {randomUUID} from 'node:crypto';
import {
  codeRequestSchema,
  codeVerificationSchema,
  refreshRequestSchema,
} from '@roostline/core/api/auth';
import {SEC_PER_DAY} from '@roostline/core/calendar/durations';
import {Router, json} from 'express';
import {readProfile} from '../account/profile';
import type {ServerContext} from '../context';
import {HttpError} from '../http/HttpError';
import {parseInput} from '../http/parseInput';
import {createRateLimiter} from '../http/rateLimits';
import {createSession, revokeSession, rotateSession} from './sessions';
import {consumeSignInCode, sendSignInCode} from './signInCodes';

export function createAuthRouter(context: ServerContext): Router {
  const countAddressBurst = createRateLimiter(context, {
    name: 'code-burst',
    maxRequests: 5,
    windowSec: 600,
  });
  const countAddressDay = createRateLimiter(context, {
    name: 'code-day',
    maxRequests: 30,
    windowSec: SEC_PER_DAY,
  });
  // A whole paddock can share one Wi-Fi address.
  const countClientCode = createRateLimiter(context, {
    name: 'code-client',
    maxRequests: 60,
    windowSec: 600,
  });
  const countClientAttempt = createRateLimiter(context, {
    name: 'verify-client',
    maxRequests: 180,
    windowSec: 600,
  });

  return Router()
    .use(json({limit: '10kb'}))
    .post('/code', async (request, response) => {
      const {email} = parseInput(codeRequestSchema, request.body);
      await countClientCode(request.ip ?? '');
      await countAddressBurst(email);
      await countAddressDay(email);
      await sendSignInCode(context, email);
      response.status(204).end();
    })
    .post('/verify', async (request, response) => {
      const {email, code} = parseInput(codeVerificationSchema, request.body);
      await countClientAttempt(request.ip ?? '');
      if (!(await consumeSignInCode(context, email, code))) {
        throw new HttpError(401, 'invalid_code', 'Code invalid or expired');
      }
      const [user] = await context.database.users.findCreateFind({
        where: {email},
        defaults: {
          id: randomUUID(),
          email,
          pushToken: null,
          createdAt: new Date(context.clock.now()),
        },
      });
      response.json({
        ...(await createSession(context, user.id)),
        user: await readProfile(context, user.id),
      });
    })
    .post('/refresh', async (request, response) => {
      response.json(
        await rotateSession(context, parseInput(refreshRequestSchema, request.body).refreshToken),
      );
    })
    .post('/sign-out', async (request, response) => {
      await revokeSession(context, parseInput(refreshRequestSchema, request.body).refreshToken);
      response.status(204).end();
    });
}
