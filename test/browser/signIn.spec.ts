import {randomUUID} from 'node:crypto';
import {MS_PER_DAY} from '@roostline/core/calendar/durations';
import {expect, test} from '../support/browserTest';

async function requestCode(phone, typedEmail) {
  await phone.openAsGuest();
  await phone.pressButton('Skip');
  await phone.getField('E-mail').fill(typedEmail);
  await phone.pressButton('Send code');
}

async function reachCodeStep(phone) {
  const email = `${randomUUID()}@roostline.example`;
  await requestCode(phone, ` ${email.toUpperCase()} `);
  await expect(phone.getText(`We sent a code to ${email}`)).toBeVisible();
  return email;
}

test('a guest sees no tabs', async ({phone, page}) => {
  await phone.openAsGuest();
  await expect(phone.getButton('Skip')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a mailed code, pasted with a space, opens the Garage', async ({phone, page, stack}) => {
  const code = stack.inbox.findSignInCode(await reachCodeStep(phone));
  await phone.getField('Code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByRole('heading', {name: 'Garage'})).toBeVisible();
});

test('a wrong code shows the error', async ({phone, stack}) => {
  const code = stack.inbox.findSignInCode(await reachCodeStep(phone));
  await phone.getField('Code').fill(code === '000000' ? '111111' : '000000');
  await expect(phone.getText('Code invalid or expired')).toBeVisible();
});

test('a resend is offered after 30 s', async ({phone, stack}) => {
  const email = await reachCodeStep(phone);
  await expect(phone.getText(/^Resend code in \d+ s$/)).toBeVisible();
  await phone.advanceClock(30_000);
  await phone.pressButton('Resend code');
  await expect
    .poll(() => stack.inbox.messages.filter(message => message.to === email))
    .toHaveLength(2);
});

test('a malformed address shows an error beside the field', async ({phone}) => {
  await requestCode(phone, 'rider@');
  await expect(phone.getText('Enter an e-mail address, such as rider@example.com')).toBeVisible();
});

test('an expired sign-in keeps the app open and can be renewed', async ({phone, rider, stack}) => {
  await phone.signIn(rider);
  await phone.advanceClock(365 * MS_PER_DAY);
  await phone.pressButton('Sign in');
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone.getField('Code').fill(stack.inbox.findSignInCode(rider.email));
  await expect(phone.getButton('Pit card')).toBeVisible();
  await expect(phone.getText(/Your sign-in expired/)).toHaveCount(0);
});
