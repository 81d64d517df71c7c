import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {importRegion} from '../../server/routing/import/importRegion';
import {listRegions} from '../../server/routing/regions/createRegionCache';
import {PRACTICE_REGION_NAME, writeRegionFiles} from '../practiceArea/writeRegionFiles';
import type {Stack} from '../server/startStack';

/** Imports the practice area as any other region is imported, unless it is loaded already. */
export async function seedRegion({context: {database}}: Stack): Promise<void> {
  if ((await listRegions(database)).some(region => region.name === PRACTICE_REGION_NAME)) {
    return;
  }
  const directory = await mkdtemp(path.join(tmpdir(), 'roostline-region-'));
  try {
    await importRegion(database, await writeRegionFiles(directory));
  } finally {
    await rm(directory, {recursive: true});
  }
}
