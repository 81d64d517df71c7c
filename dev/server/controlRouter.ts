import {Router, json} from 'express';
import {sendSignInCode} from '../../server/auth/signInCodes';
import type {ServerContext} from '../../server/context';
import type {DevClock} from '../devices/clock';
import type {Inbox} from './inbox';

/** What the preview's panel and the tests use to read the inbox and move the server's clock. */
export function createControlRouter(context: ServerContext, clock: DevClock, inbox: Inbox): Router {
  return (
    Router()
      .use(json())
      .get('/inbox', (_request, response) => {
        response.json(inbox.messages);
      })
      // The clock only moves forward, so the app and the server converge on the larger offset.
      .post('/clock', (request, response) => {
        clock.offsetMs.setValue(
          Math.max(clock.offsetMs.getSnapshot(), Number(request.body.offsetMs) || 0),
        );
        response.json({offsetMs: clock.offsetMs.getSnapshot()});
      })
      // A test login: mails a real code, outside the request limits, and returns it.
      .post('/sign-in-code', async (request, response) => {
        await context.database.runQuery("DELETE FROM rate_limits WHERE key LIKE 'verify-client:%'");
        await sendSignInCode(context, request.body.email);
        response.json({code: inbox.findSignInCode(request.body.email)});
      })
  );
}
