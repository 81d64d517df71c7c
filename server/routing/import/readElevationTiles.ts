import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {crc32} from 'node:zlib';
import {type Unzipped, type UnzipFileInfo, unzipSync} from 'fflate';
import {
  BYTES_PER_SAMPLE,
  type ElevationTile,
  VOID_SAMPLE,
  isPlausibleHeight,
} from '../regions/elevationGrid';

/** The sizes of a tile with 3 and with 1 arc-second between samples. */
const TILE_SIZES = [1201, 3601].map(side => side ** 2 * BYTES_PER_SAMPLE);
const TILE_NAME = /([NS])(\d{2})([EW])(\d{3})/;
/**
 * Real tiles have a few spikes, which are read as voids. More than this share means another format.
 */
const MAX_IMPLAUSIBLE_SHARE = 0.01;

function countImplausibleSamples(samples: Buffer): number {
  const view = new DataView(samples.buffer, samples.byteOffset, samples.length);
  let count = 0;
  for (let offset = 0; offset < samples.length; offset += BYTES_PER_SAMPLE) {
    const height = view.getInt16(offset);
    if (height !== VOID_SAMPLE && !isPlausibleHeight(height)) {
      count += 1;
    }
  }
  return count;
}

function parseTile(file: string, samples: Buffer): ElevationTile {
  const match = TILE_NAME.exec(path.basename(file).toUpperCase());
  if (!match) {
    throw new Error(`${file} must be named after its south-west corner, such as N49E011.hgt.`);
  }
  if (!TILE_SIZES.includes(samples.length)) {
    throw new Error(
      `${file} is truncated or not an SRTM tile: it has ${samples.length} bytes, expected ${TILE_SIZES.join(' or ')}.`,
    );
  }
  const sampleCount = samples.length / BYTES_PER_SAMPLE;
  if (countImplausibleSamples(samples) > sampleCount * MAX_IMPLAUSIBLE_SHARE) {
    throw new Error(`${file} does not hold big-endian 16-bit heights in metres.`);
  }
  const [, latHemisphere, lat, lonHemisphere, lon] = match;
  return {
    southWest: {
      lat: Number(lat) * (latHemisphere === 'S' ? -1 : 1),
      lon: Number(lon) * (lonHemisphere === 'W' ? -1 : 1),
    },
    samples,
  };
}

/** Archives made on macOS have a `._` metadata entry beside each file. */
function isTileEntry({name}: UnzipFileInfo): boolean {
  return /\.hgt$/i.test(name) && !path.basename(name).startsWith('._');
}

function unzipTiles(file: string, bytes: Buffer): Unzipped {
  try {
    return unzipSync(bytes, {filter: isTileEntry});
  } catch (error) {
    throw new Error(`${file} is truncated or not a ZIP archive (${(error as Error).message}).`);
  }
}

/** fflate neither verifies nor exposes the CRC-32 that an archive records for each entry. */
function hasChecksumOf(archive: Buffer, entry: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(entry));
  return archive.includes(checksum);
}

/** Reads an .hgt file, or every .hgt file in a .zip archive. */
export async function readElevationTiles(file: string): Promise<ElevationTile[]> {
  const extension = path.extname(file).toLowerCase();
  if (extension === '.hgt') {
    return [parseTile(file, await readFile(file))];
  }
  if (extension !== '.zip') {
    throw new Error(`${file} is not an SRTM tile: expected an .hgt or .hgt.zip file.`);
  }
  const archive = await readFile(file);
  const entries = Object.entries(unzipTiles(file, archive));
  if (entries.length === 0) {
    throw new Error(`${file} contains no .hgt file.`);
  }
  if (!entries.every(([, bytes]) => hasChecksumOf(archive, bytes))) {
    throw new Error(`${file} is damaged (checksum mismatch). Download it again.`);
  }
  return entries.map(([name, bytes]) =>
    parseTile(`${file}/${name}`, Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)),
  );
}
