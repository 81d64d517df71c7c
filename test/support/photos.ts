import sharp from 'sharp';

/** A JPEG whose metadata names the camera. */
export function createPhoto() {
  return sharp({create: {width: 64, height: 48, channels: 3, background: 'orange'}})
    .withExif({IFD0: {Make: 'PhoneMaker'}})
    .jpeg()
    .toBuffer();
}

export function uploadPhoto(rider, bytes, id) {
  const form = new FormData();
  if (id) {
    form.append('id', id);
  }
  form.append('file', new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return rider.http.post('/media', form);
}
