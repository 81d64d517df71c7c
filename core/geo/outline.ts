import simplify from 'simplify-js';
import type {GeoPoint} from './point';
import {type PlanePoint, createProjection} from './projection';

/** Width and height of the box that an outline is centred in. */
export const OUTLINE_SIZE = 100;
export const MAX_OUTLINE_LENGTH = 600;

const MIN_VERTEX_SPACING = 2;
const CELL_SIZE = 3;
// A cell that was first entered fewer vertices ago than this belongs to the current pass.
const CURRENT_PASS_VERTEX_COUNT = 8;
// GPS drift moves a repeated pass into unvisited cells for a few vertices at a time.
const MIN_BRANCH_VERTEX_COUNT = 6;

function fitToBox(lines: readonly (readonly GeoPoint[])[], origin: GeoPoint): PlanePoint[][] {
  const {project} = createProjection(origin);
  const projectedLines = lines.map(line => line.map(project));
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const {x, y} of projectedLines.flat()) {
    minX = Math.min(minX, x);
    maxX = Math.max(maxX, x);
    minY = Math.min(minY, y);
    maxY = Math.max(maxY, y);
  }
  const scale = OUTLINE_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  return projectedLines.map(line =>
    line.map(({x, y}) => ({
      x: OUTLINE_SIZE / 2 + (x - (minX + maxX) / 2) * scale,
      y: OUTLINE_SIZE / 2 - (y - (minY + maxY) / 2) * scale,
    })),
  );
}

function thinVertices(line: PlanePoint[]): PlanePoint[] {
  let last: PlanePoint | undefined;
  return line.filter((vertex, index) => {
    const isNearLast =
      last && Math.hypot(vertex.x - last.x, vertex.y - last.y) < MIN_VERTEX_SPACING;
    if (isNearLast && index < line.length - 1) {
      return false;
    }
    last = vertex;
    return true;
  });
}

/** Splits `line` into the branches that cover new ground, so that 100 laps are drawn as one. */
function removeRepeatedPasses(line: PlanePoint[]): PlanePoint[][] {
  const firstIndexByCell = new Map<number, number>();
  const branches: PlanePoint[][] = [];
  let branch: PlanePoint[] = [];
  line.forEach((vertex, index) => {
    const cell = Math.floor(vertex.x / CELL_SIZE) * OUTLINE_SIZE + Math.floor(vertex.y / CELL_SIZE);
    const firstIndex = firstIndexByCell.get(cell) ?? index;
    firstIndexByCell.set(cell, firstIndex);
    branch.push(vertex);
    if (index - firstIndex > CURRENT_PASS_VERTEX_COUNT) {
      branches.push(branch);
      branch = [vertex];
    }
  });
  return [...branches, branch].filter(({length}) => length >= MIN_BRANCH_VERTEX_COUNT);
}

function formatPath(lines: PlanePoint[][], tolerance: number): string {
  return lines
    .map(line => simplify(line, tolerance, true))
    .map(line => `M${line.map(({x, y}) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`)
    .join('');
}

/**
 * Returns SVG path data for a thumbnail of `lines`, north up, in a box of `OUTLINE_SIZE`. It has at
 * most `MAX_OUTLINE_LENGTH` characters, so a record can carry it and a list reads no track.
 */
export function createOutline(lines: readonly (readonly GeoPoint[])[]): string {
  const drawableLines = lines.filter(line => line.length > 1);
  const origin = drawableLines[0]?.[0];
  if (!origin) {
    return '';
  }
  const fittedLines = fitToBox(drawableLines, origin).map(thinVertices);
  let path = formatPath(fittedLines, 0.7);
  if (path.length <= MAX_OUTLINE_LENGTH) {
    return path;
  }
  const branches = removeRepeatedPasses(fittedLines.flat());
  for (let tolerance = 0.7; path.length > MAX_OUTLINE_LENGTH && tolerance < 10; tolerance *= 1.5) {
    path = formatPath(branches, tolerance);
  }
  return path.length <= MAX_OUTLINE_LENGTH
    ? path
    : path.slice(0, path.lastIndexOf('L', MAX_OUTLINE_LENGTH));
}
