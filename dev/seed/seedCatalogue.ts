import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseFeed} from '../../server/catalogue/feed/parseFeed';
import {findCatalogueInfo} from '../../server/catalogue/findParts';
import {importCatalogue} from '../../server/catalogue/importCatalogue';
import type {Stack} from '../server/startStack';

export const SAMPLE_FEED_PATH = path.resolve(__dirname, '../retailer/sampleFeed.csv');

/**
 * Imports the sample feed unless the database has a catalogue, which may be the developer's own.
 */
export async function seedCatalogue({context: {database}, clock}: Stack): Promise<void> {
  if (!(await findCatalogueInfo(database))) {
    const feed = parseFeed(await readFile(SAMPLE_FEED_PATH));
    await importCatalogue(database, feed, new Date(clock.now()));
  }
}
