import {expect} from '@playwright/test';

/** Runs in the page. Returns how far a sliding sheet or toast has moved `element`, in pixels. */
function measureSlideOffset(element) {
  const slidingView = element.closest('[style*="translateY"]');
  return Math.abs(new DOMMatrix(slidingView?.style.transform).m42);
}

/**
 * Under load, an animation driven by JavaScript can stall for long enough to pass Playwright's
 * stability check, and then move the control between mouse down and mouse up.
 */
export async function clickWhenSettled(locator) {
  await expect.poll(() => locator.evaluate(measureSlideOffset), {intervals: [50]}).toBeLessThan(1);
  await locator.click();
}
