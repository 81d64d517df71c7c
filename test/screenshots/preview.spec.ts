import AxeBuilder from '@axe-core/playwright';
import {seedDemo} from '../../dev/seed/seedDemo';
import {expect, test} from '../support/browserTest';
import {openPreview} from '../support/previewDriver';

test('preview', async ({page, stack}) => {
  await seedDemo(stack);
  const {app, ...preview} = await openPreview(page);
  await page.screenshot({path: 'screenshots/preview-guest.png'});

  await preview.pressControl('Try the demo rider');
  await preview.chooseOption('30×');
  await preview.startRecording();
  await expect(app.getByRole('group', {name: /^Distance [2-9]/})).toBeVisible({timeout: 60_000});
  await preview.chooseOption('1×');
  await expect(app.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  await page.screenshot({path: 'screenshots/preview.png'});

  await preview.pressControl('Rotate');
  await expect(app.getByText('Ascent')).toBeVisible();
  await expect(app.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  await page.screenshot({path: 'screenshots/preview-landscape.png'});

  await preview.pressControl('Rotate');
  await preview.pressControl('Background');
  await page.setViewportSize({width: 1280, height: 660});
  await page.screenshot({path: 'screenshots/preview-background.png'});

  const {violations} = await new AxeBuilder({page}).include('aside').setLegacyMode().analyze();
  expect(violations.map(({id}) => id)).toEqual([]);
});
