import {readFile, stat} from 'node:fs/promises';
import {runWithDatabase} from '../database/runWithDatabase';
import {parseFeed} from './feed/parseFeed';
import {importCatalogue} from './importCatalogue';

const MAX_FEED_MEGABYTES = 200;

async function readFeedFile(feedPath: string): Promise<Uint8Array> {
  if ((await stat(feedPath)).size > MAX_FEED_MEGABYTES * 1024 * 1024) {
    throw new Error(`${feedPath} is larger than the limit of ${MAX_FEED_MEGABYTES} MB.`);
  }
  return readFile(feedPath);
}

async function main(): Promise<void> {
  const [feedPath, ...extraArguments] = process.argv.slice(2);
  if (feedPath === undefined || extraArguments.length > 0) {
    throw new Error('Usage: DATABASE_URL=postgres://… npm run import:catalogue -- FEED.csv');
  }
  const feed = parseFeed(await readFeedFile(feedPath));
  const summary = await runWithDatabase(database => importCatalogue(database, feed, new Date()));
  console.log(
    `Imported ${summary.tireCount} tires and ${summary.partCount} parts in ${feed.currency}: ` +
      `${summary.changedCount} new or changed, ${summary.retiredCount} retired.`,
  );
}

main().catch((error: Error) => {
  console.error(`${error.message}\nNothing was imported.`);
  process.exitCode = 1;
});
