import type {GeoPoint} from '@roostline/core/geo/point';
import {createProjection} from '@roostline/core/geo/projection';

// A cell and its neighbours span about the width of the drawn line at riding zoom.
const CELL_SIZE_M = 5;
const ROW_STRIDE = 2 ** 24;
const NEIGHBOUR_OFFSETS = [-ROW_STRIDE, 0, ROW_STRIDE].flatMap(row => [row - 1, row, row + 1]);

/** Remembers the ground that drawn lines cover. */
export interface CoverageGrid {
  addLine(points: readonly GeoPoint[]): void;
  coversLine(points: readonly GeoPoint[]): boolean;
}

export function createCoverageGrid(origin: GeoPoint): CoverageGrid {
  const {project} = createProjection(origin);
  const coveredCells = new Set<number>();

  function listCells(points: readonly GeoPoint[]): number[] {
    return points.map(project).flatMap((to, index, projected) => {
      const from = projected[index - 1] ?? to;
      const stepCount = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / CELL_SIZE_M) || 1;
      return Array.from({length: stepCount}, (_, step) => {
        const fraction = (step + 1) / stepCount;
        const column = Math.round((from.x + (to.x - from.x) * fraction) / CELL_SIZE_M);
        const row = Math.round((from.y + (to.y - from.y) * fraction) / CELL_SIZE_M);
        return row * ROW_STRIDE + column;
      });
    });
  }

  return {
    addLine(points) {
      for (const cell of listCells(points)) {
        NEIGHBOUR_OFFSETS.forEach(offset => coveredCells.add(cell + offset));
      }
    },
    coversLine: points => listCells(points).every(cell => coveredCells.has(cell)),
  };
}
