import {DEMO_EMAIL} from '../../dev/seed/demoRider';
import {seedDemo} from '../../dev/seed/seedDemo';
import {startTemporaryStack} from '../../dev/server/startTemporaryStack';
import {sendSignInCode} from '../../server/auth/signInCodes';

// Serves the demo data from its own process, since the server cannot load under React Native's Jest
// preset.
async function main() {
  const stack = await startTemporaryStack();
  await seedDemo(stack);
  await sendSignInCode(stack.context, DEMO_EMAIL);
  process.once('SIGTERM', () => stack.stop());
  console.log(
    JSON.stringify({
      port: new URL(stack.apiUrl).port,
      code: stack.inbox.findSignInCode(DEMO_EMAIL),
    }),
  );
}

void main();
