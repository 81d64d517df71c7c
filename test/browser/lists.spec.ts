import {expect, test} from '../support/browserTest';
import {buildSquareLoop} from '../support/routeFixtures';
import {putRoute} from '../support/routeScreens';

const ROUTE_COUNT = 30;
const CARDS_IN_THREE_VIEWPORTS = 20;
const CARD_PITCH_PIXELS = 112;
/** Less than the spacing between cards, so that one offset puts the list's window edge there. */
const SCROLL_STEP_PIXELS = 10;

test('a long list mounts only the cards near the viewport, at any offset', async ({
  phone,
  page,
  rider,
}) => {
  for (let index = 0; index < ROUTE_COUNT; index += 1) {
    await putRoute(rider, `Loop ${index}`, buildSquareLoop(1000));
  }
  await phone.signIn(rider);
  await phone.openTab('Map');
  await phone.pressButton('See all');
  const cards = phone.getButton(/^Loop \d/);
  await cards.nth(3).hover();
  // Scrolling back up moves the window's edge over cards that the list has measured.
  await page.mouse.wheel(0, 5 * CARD_PITCH_PIXELS);
  await cards.nth(16).waitFor();
  for (let offset = 0; offset < CARD_PITCH_PIXELS; offset += SCROLL_STEP_PIXELS) {
    await page.mouse.wheel(0, -SCROLL_STEP_PIXELS);
    // The list mounts a batch every 50 ms.
    await page.waitForTimeout(400);
    expect(await cards.count()).toBeLessThanOrEqual(CARDS_IN_THREE_VIEWPORTS);
  }
});
