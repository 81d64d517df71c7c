import sharp from 'sharp';
import {HttpError} from '../http/HttpError';

const MAX_EDGE_PIXELS = 2048;
const MAX_INPUT_PIXELS = 120_000_000;
// Excludes SVG, which sharp would otherwise rasterise.
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/**
 * Returns `bytes` as an upright JPEG. Re-encoding drops all metadata, the GPS position included.
 */
export async function reencodePhoto(bytes: Buffer): Promise<Buffer> {
  try {
    const image = sharp(bytes, {limitInputPixels: MAX_INPUT_PIXELS, autoOrient: true});
    const {format} = await image.metadata();
    if (!PHOTO_FORMATS.includes(format)) {
      throw new Error(`Unsupported image format: ${format}`);
    }
    return await image
      .resize(MAX_EDGE_PIXELS, MAX_EDGE_PIXELS, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 82})
      .toBuffer();
  } catch {
    throw new HttpError(
      415,
      'unsupported_media',
      'That file is not a photo we can read. Use JPEG, PNG or WebP; HEIC is not supported.',
    );
  }
}
