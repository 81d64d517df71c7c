import simplify from 'simplify-js';
import {sumBy} from '../arrays/sumBy';
import type {GeoPoint} from './point';
import {type PlanePoint, createProjection} from './projection';

/** Width and height of the box that an outline is centred in. */
export const OUTLINE_SIZE = 100;
export const MAX_OUTLINE_LENGTH = 600;

const MIN_VERTEX_SPACING = 2;
const MIN_TOLERANCE = 0.7;
const MAX_TOLERANCE = 10;
// A line with fewer vertices than this is short enough to draw with its repeats.
const MAX_UNREDUCED_VERTEX_COUNT = 250;
const CELL_SIZE = 3;
// A cell that was first entered fewer vertices ago than this belongs to the current pass.
const CURRENT_PASS_VERTEX_COUNT = 8;
const NEIGHBOUR_CELL_OFFSETS = [-OUTLINE_SIZE, 0, OUTLINE_SIZE].flatMap(offset => [
  offset - 1,
  offset,
  offset + 1,
]);

/** Projects `lines` into the box, dropping each vertex that is too close to the last one kept. */
function fitToBox(lines: readonly (readonly GeoPoint[])[], origin: GeoPoint): PlanePoint[][] {
  const {project} = createProjection(origin);
  const projectedLines = lines.map(line => line.map(project));
  let [minX, maxX, minY, maxY] = [0, 0, 0, 0];
  for (const line of projectedLines) {
    line.forEach(({x, y}) => {
      minX = Math.min(minX, x);
      maxX = Math.max(maxX, x);
      minY = Math.min(minY, y);
      maxY = Math.max(maxY, y);
    });
  }
  const scale = OUTLINE_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  return projectedLines.map(line =>
    thinVertices(line, MIN_VERTEX_SPACING / scale).map(({x, y}) => ({
      x: OUTLINE_SIZE / 2 + (x - (minX + maxX) / 2) * scale,
      y: OUTLINE_SIZE / 2 - (y - (minY + maxY) / 2) * scale,
    })),
  );
}

function thinVertices(line: PlanePoint[], minSpacing: number): PlanePoint[] {
  const minSquaredSpacing = minSpacing * minSpacing;
  let last = {x: Infinity, y: Infinity};
  return line.filter((vertex, index) => {
    const x = vertex.x - last.x;
    const y = vertex.y - last.y;
    if (x * x + y * y < minSquaredSpacing && index < line.length - 1) {
      return false;
    }
    last = vertex;
    return true;
  });
}

/** Splits `lines` into the branches that cover new ground, so that 100 laps are drawn as one. */
function removeRepeatedPasses(lines: PlanePoint[][]): PlanePoint[][] {
  const firstIndexByCell = new Map<number, number>();
  const branches = new Set<PlanePoint[]>();
  let index = 0;
  const wasVisitedEarlier = (cell: number): boolean =>
    index - (firstIndexByCell.get(cell) ?? index) > CURRENT_PASS_VERTEX_COUNT;

  for (const line of lines) {
    let branch: PlanePoint[] = [];
    for (const vertex of line) {
      const cell =
        Math.floor(vertex.x / CELL_SIZE) * OUTLINE_SIZE + Math.floor(vertex.y / CELL_SIZE);
      index += 1;
      branch.push(vertex);
      if (wasVisitedEarlier(cell)) {
        branch = [vertex];
        continue;
      }
      firstIndexByCell.set(cell, firstIndexByCell.get(cell) ?? index);
      // GPS drift moves a repeated pass into the cells beside the first one.
      if (!NEIGHBOUR_CELL_OFFSETS.some(offset => wasVisitedEarlier(cell + offset))) {
        branches.add(branch);
      }
    }
  }
  return [...branches];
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
  const fittedLines = fitToBox(drawableLines, origin);
  const vertexCount = sumBy(fittedLines, line => line.length);
  const branches =
    vertexCount > MAX_UNREDUCED_VERTEX_COUNT ? removeRepeatedPasses(fittedLines) : fittedLines;
  let tolerance = MIN_TOLERANCE;
  let path = formatPath(branches, tolerance);
  while (path.length > MAX_OUTLINE_LENGTH && tolerance < MAX_TOLERANCE) {
    tolerance *= 1.5;
    path = formatPath(branches, tolerance);
  }
  return path.length <= MAX_OUTLINE_LENGTH
    ? path
    : path.slice(0, path.lastIndexOf('L', MAX_OUTLINE_LENGTH));
}
