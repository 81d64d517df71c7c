import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {createProjection} from '@roostline/core/geo/projection';
import {encodeHgt} from '../../dev/practiceArea/encodeHgt';

export const testPlane = createProjection({lat: 47.05, lon: 11.05});

/** `position` is `'x,y'` in metres east and north of the test origin, which is in tile N47E011. */
export function buildPoint(position) {
  const [x, y] = position.split(',').map(Number);
  return testPlane.unproject({x, y});
}

/** `positions` are separated by spaces, as in an SVG polyline. */
export function buildLine(positions) {
  return positions.split(' ').map(buildPoint);
}

export function buildOsmWay(positions, tags = {}) {
  return {tags: {highway: 'track', ...tags}, points: buildLine(positions)};
}

/**
 * Tile N47E011, with `getHeight({x, y})` within about 1.5 km of the test origin and voids beyond.
 */
export function buildHgt(getHeight = () => 800, samplesPerDegree = 1200) {
  const bounds = {southWest: {lat: 47.03, lon: 11.03}, northEast: {lat: 47.07, lon: 11.07}};
  return encodeHgt(bounds, point => getHeight(testPlane.project(point)), samplesPerDegree);
}

/** Returns a function that writes a file into a directory that is removed after the tests. */
export function setUpFileWriter() {
  const directory = mkdtempSync(path.join(tmpdir(), 'roostline-region-'));
  afterAll(() => rmSync(directory, {recursive: true}));
  return (name, bytes) => {
    const file = path.join(directory, name);
    writeFileSync(file, bytes);
    return file;
  };
}
