import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {finished} from 'node:stream/promises';
import {OSMTransform} from 'osm-pbf-parser-node';
import type {Tags} from './classifyWay';

const SIGNATURE_LENGTH = 32;

export type OsmElement =
  | {type: 'node'; id: number; lat: number; lon: number; tags?: Tags}
  | {type: 'way'; refs: number[]; tags?: Tags}
  | {type: 'relation'}
  | {type?: undefined; required_features: string[]};

function createDamageError(file: string, cause: unknown): Error {
  return new Error(
    `${file} is truncated or damaged (${(cause as Error).message}). Download it again.`,
  );
}

/**
 * Calls `visitElement` for each element of the PBF `file`. Only elements of `taggedType` carry
 * their tags.
 */
export async function scanOsmFile(
  file: string,
  taggedType: 'node' | 'way',
  visitElement: (element: OsmElement) => void,
  reportFraction: (fraction: number) => void,
): Promise<void> {
  const {size} = await stat(file);
  const parser = new OSMTransform({
    withTags: {node: taggedType === 'node', way: taggedType === 'way', relation: false},
  });
  let byteCount = 0;
  // The parser throws from `write` instead of emitting an error, so it cannot be piped into.
  for await (const chunk of createReadStream(file) as AsyncIterable<Buffer>) {
    if (byteCount === 0 && !chunk.subarray(0, SIGNATURE_LENGTH).includes('OSMHeader')) {
      throw new Error(`${file} is not an OpenStreetMap extract in PBF format (.osm.pbf).`);
    }
    try {
      parser.write(chunk);
    } catch (error) {
      throw createDamageError(file, error);
    }
    for (let batch: OsmElement[] | null = parser.read(); batch; batch = parser.read()) {
      for (const element of batch) {
        if (!element.type && element.required_features.includes('HistoricalInformation')) {
          throw new Error(
            `${file} is a history file, which includes deleted ways. Use a current extract.`,
          );
        }
        visitElement(element);
      }
    }
    byteCount += chunk.length;
    reportFraction(byteCount / size);
  }
  await finished(parser.end().resume()).catch(error => {
    throw createDamageError(file, error);
  });
}
