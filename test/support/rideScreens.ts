import {expect} from './browserTest';

export function getRideCard(phone, name) {
  return phone.page.getByTestId('ride-card').filter({hasText: name, visible: true});
}

export function getFigure(phone, name) {
  return phone.page.getByRole('group', {name});
}

export function getMapLines(phone, idPrefix) {
  return phone.page
    .getByTestId('map')
    .filter({visible: true})
    .locator(`[data-line-id^="${idPrefix}"]`);
}

export async function openRide(phone, name = 'Forest loop') {
  await phone.openTab('Rides');
  await getRideCard(phone, name).click();
}

export async function waitForTrack(phone) {
  await expect(phone.getButton('Full-screen map')).toBeVisible();
}

export async function pickGpxFile(phone, text) {
  await phone.pickFile('Import GPX', {
    name: 'ride.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(text),
  });
}

/** Drags across the chart named `name`; positions are fractions of its width. */
export async function dragChart({page}, name, fromFraction, toFraction) {
  const chart = page.getByRole('slider', {name});
  await chart.scrollIntoViewIfNeeded();
  const {x, y, width, height} = await chart.boundingBox();
  await page.mouse.move(x + width * fromFraction, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * toFraction, y + height / 2, {steps: 5});
  await page.mouse.up();
}
