import {stat} from 'node:fs/promises';
import path from 'node:path';
import type {Transaction} from 'sequelize';
import type {Database} from '../../database/openDatabase';
import {type Way, encodeWays, listPoints} from '../network/way';
import {formatTileName, splitIntoBlocks} from '../regions/elevationGrid';
import {readElevationTiles} from './readElevationTiles';
import {type ProgressReporter, readOsmWays} from './readOsmWays';

const WAYS_PER_BATCH = 2000;

export interface RegionImport {
  osmFile: string;
  elevationFiles: string[];
  /** Defaults to the name of `osmFile`. */
  name?: string;
  reportProgress?: ProgressReporter;
}

export interface ImportSummary {
  name: string;
  wasReplaced: boolean;
  wayCount: number;
  /** The names of the elevation tiles that were stored. */
  storedTiles: string[];
  /** The names of the elevation tiles that ways lie in but that were not supplied. */
  missingTiles: string[];
}

interface RegionTransaction {
  database: Database;
  transaction: Transaction;
  regionId: number;
}

/**
 * Drops what differs between two downloads of one region: `-latest`, a date, and a browser's `
 * (1)`.
 */
export function deriveRegionName(osmFile: string): string {
  return path
    .basename(osmFile)
    .toLowerCase()
    .replace(/ ?\(\d+\)/, '')
    .replace(/(-latest|-\d{6}|-\d{8})?(\.osm)?(\.pbf)?$/, '');
}

async function requireFile(file: string): Promise<void> {
  const stats = await stat(file).catch(() => undefined);
  if (!stats?.isFile()) {
    throw new Error(`${file} does not exist or is not a file.`);
  }
  if (stats.size === 0) {
    throw new Error(`${file} is empty.`);
  }
}

function listRequiredTiles(ways: Way[]): string[] {
  const names = new Set<string>();
  let corner = {lat: NaN, lon: NaN};
  for (const way of ways) {
    for (const {lat, lon} of listPoints(way.coordinates)) {
      if (Math.floor(lat) !== corner.lat || Math.floor(lon) !== corner.lon) {
        corner = {lat: Math.floor(lat), lon: Math.floor(lon)};
        names.add(formatTileName(corner));
      }
    }
  }
  return [...names].sort();
}

async function storeWays(
  {database, transaction, regionId}: RegionTransaction,
  ways: Way[],
  reportProgress: ProgressReporter,
): Promise<void> {
  const batchCount = Math.ceil(ways.length / WAYS_PER_BATCH);
  for (let batchIndex = 0; batchIndex < batchCount; batchIndex += 1) {
    const batch = ways.slice(batchIndex * WAYS_PER_BATCH, (batchIndex + 1) * WAYS_PER_BATCH);
    await database.runQuery(
      'INSERT INTO region_ways VALUES ($regionId, $batchIndex, $bytes)',
      {regionId, batchIndex, bytes: encodeWays(batch)},
      transaction,
    );
    reportProgress('Storing ways', (batchIndex + 1) / batchCount);
  }
}

/** Stores each tile once, holding one file in memory at a time, and returns the tiles' names. */
async function storeElevation(
  {database, transaction, regionId}: RegionTransaction,
  files: string[],
  reportProgress: ProgressReporter,
): Promise<string[]> {
  const storedTiles = new Set<string>();
  for (const [fileIndex, file] of files.entries()) {
    for (const tile of await readElevationTiles(file)) {
      storedTiles.add(formatTileName(tile.southWest));
      for (const {cell, samples} of splitIntoBlocks(tile)) {
        await database.runQuery(
          'INSERT INTO elevation_blocks VALUES ($cell, $regionId, $samples) ON CONFLICT DO NOTHING',
          {cell, regionId, samples},
          transaction,
        );
      }
    }
    reportProgress('Storing heights', (fileIndex + 1) / files.length);
  }
  return [...storedTiles].sort();
}

/** Replaces the region of the same name in one transaction. If it rejects, nothing has changed. */
export async function importRegion(
  database: Database,
  {osmFile, elevationFiles, name: givenName, reportProgress = () => undefined}: RegionImport,
): Promise<ImportSummary> {
  const name = givenName?.trim().toLowerCase() || deriveRegionName(osmFile);
  await Promise.all([osmFile, ...elevationFiles].map(requireFile));
  const ways = await readOsmWays(osmFile, reportProgress);
  if (ways.length === 0) {
    throw new Error(`${osmFile} contains no ways that are open to motorcycles.`);
  }
  const requiredTiles = listRequiredTiles(ways);

  return database.sequelize.transaction(async transaction => {
    // Concurrent imports wait for each other; readers do not.
    await database.runQuery('LOCK TABLE regions IN EXCLUSIVE MODE', undefined, transaction);
    const replacedRows = await database.runQuery(
      'DELETE FROM regions WHERE name = $name RETURNING id',
      {name},
      transaction,
    );
    const [region] = await database.runQuery<{id: number}>(
      'INSERT INTO regions (name) VALUES ($name) RETURNING id',
      {name},
      transaction,
    );
    const scope = {database, transaction, regionId: region!.id};
    await storeWays(scope, ways, reportProgress);
    const storedTiles = await storeElevation(scope, elevationFiles, reportProgress);
    const missingTiles = requiredTiles.filter(tile => !storedTiles.includes(tile));
    if (storedTiles.length > 0 && missingTiles.length === requiredTiles.length) {
      throw new Error(
        `The elevation tiles ${storedTiles.join(', ')} do not cover ${osmFile}, which lies in ${requiredTiles.join(', ')}.`,
      );
    }
    const wasReplaced = replacedRows.length > 0;
    return {name, wasReplaced, wayCount: ways.length, storedTiles, missingTiles};
  });
}
