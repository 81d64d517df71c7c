import {expect, test} from '../support/browserTest';
import {captureScreen} from '../support/captureScreen';

test('sign-in', async ({phone, page, stack}) => {
  const email = 'rider@roostline.example';
  await phone.openAsGuest();
  for (const [index, buttonLabel] of ['Next', 'Next', 'Get started'].entries()) {
    await captureScreen(page, `onboarding-${index + 1}`);
    await phone.pressButton(buttonLabel);
  }
  await captureScreen(page, 'sign-in-email');
  await phone.getField('E-mail').fill(email);
  await phone.setOnline(false);
  await phone.pressButton('Send code');
  await expect(phone.getText(/^No connection/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
  await phone.setOnline(true);
  await phone.pressButton('Send code');
  await expect(phone.getText('Check your e-mail')).toBeVisible();
  await phone
    .getField('Code')
    .fill(stack.inbox.findSignInCode(email) === '481902' ? '481903' : '481902');
  await expect(phone.getText('Code invalid or expired')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
  await page.setContent(stack.inbox.messages[0].html);
  await captureScreen(page, 'sign-in-mail');
});
