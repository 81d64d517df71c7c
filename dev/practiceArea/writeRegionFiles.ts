import {writeFile} from 'node:fs/promises';
import path from 'node:path';
import type {RegionImport} from '../../server/routing/import/importRegion';
import {encodeHgt} from './encodeHgt';
import {encodeOsmPbf} from './encodeOsmPbf';
import {getTerrainHeight} from './terrain';
import {getPracticeWays} from './ways';

export const PRACTICE_REGION_NAME = 'practice-area';

const ELEVATION_BOUNDS = {southWest: {lat: 45.42, lon: 3.401}, northEast: {lat: 45.58, lon: 3.599}};

/** Writes the practice area into `directory` as an OpenStreetMap extract and an SRTM tile. */
export async function writeRegionFiles(directory: string): Promise<RegionImport> {
  const osmFile = path.join(directory, `${PRACTICE_REGION_NAME}.osm.pbf`);
  const elevationFile = path.join(directory, 'N45E003.hgt');
  await writeFile(osmFile, encodeOsmPbf(getPracticeWays()));
  await writeFile(elevationFile, encodeHgt(ELEVATION_BOUNDS, getTerrainHeight));
  return {osmFile, elevationFiles: [elevationFile]};
}
