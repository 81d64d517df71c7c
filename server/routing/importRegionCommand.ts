import {parseArgs} from 'node:util';
import {runWithDatabase} from '../database/runWithDatabase';
import {type ImportSummary, importRegion} from './import/importRegion';
import type {ProgressReporter} from './import/readOsmWays';

const USAGE = 'Usage: npm run import:region -- [--name NAME] OSM.pbf [ELEVATION.hgt[.zip] ...]';
const PROGRESS_STEP_PERCENT = 20;

function createProgressPrinter(): ProgressReporter {
  let previousLine = '';
  return (stage, fraction) => {
    const percent = Math.floor((fraction * 100) / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${stage}: ${percent}%`;
    if (line !== previousLine) {
      console.error(line);
      previousLine = line;
    }
  };
}

function printSummary(summary: ImportSummary): void {
  const {name, wasReplaced, wayCount, storedTiles, missingTiles} = summary;
  console.log(`${wasReplaced ? 'Replaced' : 'Imported'} region "${name}".`);
  console.log(`Ways open to motorcycles: ${wayCount}`);
  console.log(`Elevation tiles: ${storedTiles.join(', ') || 'none'}`);
  if (missingTiles.length > 0) {
    console.log(`Tiles not supplied, where ways have no heights: ${missingTiles.join(', ')}`);
  }
}

async function main(): Promise<void> {
  const {values, positionals} = parseArgs({
    options: {name: {type: 'string'}, help: {type: 'boolean'}},
    allowPositionals: true,
  });
  const [osmFile, ...elevationFiles] = positionals;
  if (values.help || !osmFile) {
    console.log(USAGE);
    process.exitCode = values.help ? 0 : 2;
    return;
  }
  const reportProgress = createProgressPrinter();
  const summary = await runWithDatabase(database =>
    importRegion(database, {osmFile, elevationFiles, name: values.name, reportProgress}),
  );
  printSummary(summary);
}

main().catch((error: Error) => {
  console.error(`Nothing was imported. ${error.message}`);
  process.exit(1);
});
