import {TILE_PIXELS, toMercator} from '@roostline/core/geo/mercator';
import {prepareRoute} from '@roostline/core/routes/prepareRoute';
import {expect} from './browserTest';
import {buildRoute} from './builders';
import {toFixes} from './routeFixtures';

/** The zoom at which the map opens on a rider who has no routes. */
const OPENING_ZOOM = 14;

export function putRoute(rider, name, line, segments) {
  const {points, fields} = prepareRoute(line, segments);
  return rider.putRecord('routes', buildRoute({...fields, name, points}));
}

export async function openMapAt(phone, position) {
  await phone.openTab('Map');
  await expect.poll(() => phone.evaluate(({simulator}) => simulator.gps.countWatchers())).toBe(1);
  await phone.emitFixes(toFixes([position]));
  await expect(phone.getField('Your position')).toBeVisible();
}

export async function openRoute(phone, name) {
  await phone.openTab('Map');
  await phone.getText(name).click();
}

export async function downloadOpenRoute(phone) {
  await phone.pressButton('Download');
  await phone.pressDialogButton('Download map');
  await expect(phone.getText('Ready offline')).toBeVisible({timeout: 60_000});
}

export async function savePlannedRoute(phone, name) {
  await phone.pressButton('Save');
  await phone.getField('Name').fill(name);
  await phone.pressDialogButton('Save route');
  await expect(phone.page.getByRole('heading', {name})).toBeVisible();
}

/**
 * Opens the planner on `position`, for a rider with no routes, and returns gestures in map
 * coordinates.
 */
export async function openPlannerAt(phone, position) {
  const {page} = phone;
  let zoom = OPENING_ZOOM;
  await openMapAt(phone, position);
  await phone.pressButton('Plan');
  await expect(phone.getText('Tap the map to place your start.')).toBeVisible();

  async function toPixel(point) {
    const {x, y, width, height} = await phone.getField('Your position').boundingBox();
    const [origin, target] = [position, point].map(toMercator);
    const scale = TILE_PIXELS * 2 ** zoom;
    return [
      x + width / 2 + (target.x - origin.x) * scale,
      y + height / 2 + (target.y - origin.y) * scale,
    ];
  }

  return {
    async changeZoom(stepCount) {
      for (let step = 0; step < Math.abs(stepCount); step += 1) {
        await phone.pressButton(stepCount > 0 ? 'Zoom in' : 'Zoom out');
      }
      zoom += stepCount;
    },
    async tapPoints(...points) {
      for (const point of points) {
        await page.mouse.click(...(await toPixel(point)));
        await expect(phone.getText('Finding the way…')).toBeHidden();
      }
    },
    async dragMarker(label, point) {
      await phone.getButton(label).hover();
      await page.mouse.down();
      await page.mouse.move(...(await toPixel(point)), {steps: 4});
      await page.mouse.up();
    },
  };
}
