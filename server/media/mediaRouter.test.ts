import {randomUUID} from 'node:crypto';
import {MAX_PHOTO_BYTES} from '@roostline/core/records/fields';
import sharp from 'sharp';
import {signInRider} from '../../dev/server/signInRider';
import {buildBike} from '../../test/support/builders';
import {createPhoto, uploadPhoto} from '../../test/support/photos';
import {setUpStack} from '../../test/support/setUpStack';

const stack = setUpStack({hasTwoInstances: true});
let rider;
let photo;

beforeAll(async () => {
  rider = await signInRider(stack);
  photo = await createPhoto();
});

test('a photo is served without its metadata', async () => {
  const {url} = (await uploadPhoto(rider, photo)).data;
  const {width, exif} = await sharp(
    (await rider.http.get(url, {responseType: 'arraybuffer'})).data,
  ).metadata();
  expect({width, exif}).toEqual({width: 64, exif: undefined});
});

test('a retried upload returns the same URL', async () => {
  const id = randomUUID();
  await uploadPhoto(rider, photo, id);
  expect((await uploadPhoto(rider, photo, id)).data.url).toBe(`/media/${id}`);
});

test.each([
  [MAX_PHOTO_BYTES, 201],
  [MAX_PHOTO_BYTES + 1, 413],
])('a photo of %d bytes returns %d', async (sizeBytes, status) => {
  expect((await uploadPhoto(rider, Buffer.concat([photo], sizeBytes))).status).toBe(status);
});

test.each(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', ''])(
  'the file %j is not a photo',
  async text => {
    expect((await uploadPhoto(rider, Buffer.from(text))).status).toBe(415);
  },
);

test('a request without a file is refused', async () => {
  expect((await rider.http.post('/media', {})).status).toBe(400);
});

test('another rider cannot read, replace or attach a photo', async () => {
  const {id, url} = (await uploadPhoto(rider, photo)).data;
  const otherRider = await signInRider(stack);
  expect((await otherRider.http.get(url)).status).toBe(404);
  expect((await uploadPhoto(otherRider, photo, id)).status).toBe(404);
  await expect(otherRider.putRecord('bikes', buildBike({photoUrl: url}))).rejects.toThrow('404');
});
