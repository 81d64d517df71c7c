import {expect} from './browserTest';
import {clickWhenSettled} from './clickWhenSettled';

/** Opens the preview page, with `email` signed in if it is given. */
export async function openPreview(page, email = undefined) {
  const app = page.frameLocator('iframe');
  const panel = page.getByRole('complementary');
  await page.setViewportSize({width: 1440, height: 800});
  await page.goto('/');
  await expect(panel.getByRole('button', {name: 'Rotate'})).toBeVisible();
  if (email) {
    await page.evaluate(async address => (await window.frames[0].phone).signIn(address), email);
  }
  const pressAppButton = name => clickWhenSettled(app.getByRole('button', {name, exact: true}));
  return {
    app,
    panel,
    pressAppButton,
    pressControl: name => panel.getByRole('button', {name, exact: true}).click(),
    chooseOption: name => panel.getByRole('radio', {name, exact: true}).check(),
    async startRecording() {
      await app.getByRole('tab', {name: 'Map'}).click();
      await pressAppButton('Record');
    },
  };
}
