import {mkdir} from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import sharp from 'sharp';
import {LANDSCAPE, PORTRAIT, SMALL_PORTRAIT, expect} from './browserTest';

const OUTPUT_DIRECTORY = 'screenshots';
const README_SCREENS = ['garage', 'ride-detail', 'recording-route', 'pit-card'];
const GAP_PIXELS = 12;
const ANIMATION_MS = 300;

async function captureViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(ANIMATION_MS);
  await expect(page.locator('.leaflet-tile:not(.leaflet-tile-loaded)')).toHaveCount(0);
  return page.screenshot();
}

export function scrollToTop(locator) {
  return locator.evaluate(element => element.scrollIntoView({block: 'start'}));
}

/**
 * Writes `screenshots/<name>.png` with the screen at all three sizes, and reports serious axe
 * findings.
 */
export async function captureScreen(page, name) {
  const landscape = await captureViewport(page, LANDSCAPE);
  const small = await captureViewport(page, SMALL_PORTRAIT);
  const portrait = await captureViewport(page, PORTRAIT);

  if (README_SCREENS.includes(name)) {
    await sharp(portrait).png({palette: true}).toFile(`docs/screenshots/${name}.png`);
  }

  const smallLeft = PORTRAIT.width + GAP_PIXELS;
  const landscapeLeft = smallLeft + SMALL_PORTRAIT.width + GAP_PIXELS;
  await mkdir(OUTPUT_DIRECTORY, {recursive: true});
  await sharp({
    create: {
      width: landscapeLeft + LANDSCAPE.width,
      height: PORTRAIT.height,
      channels: 3,
      background: '#D9DBE8',
    },
  })
    .composite([
      {input: portrait, left: 0, top: 0},
      {input: small, left: smallLeft, top: 0},
      {input: landscape, left: landscapeLeft, top: 0},
    ])
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);

  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .analyze();
  const findings = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
  expect.soft(findings, `axe findings on ${name}`).toEqual([]);
}
