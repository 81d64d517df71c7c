const TAP_INTERVAL_MS = 200;

/**
 * Simulates a double tap whose second tap lands on `secondButton`. Page timers are paused, so load
 * cannot stretch the interval.
 */
export async function tapTwice(page, firstButton, secondButton) {
  await firstButton.hover();
  await page.clock.pauseAt(Date.now() + 60_000);
  await firstButton.click();
  await secondButton.waitFor();
  await page.clock.runFor(TAP_INTERVAL_MS);
  const {x, y, width, height} = await secondButton.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.clock.resume();
}
