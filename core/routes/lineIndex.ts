import Flatbush from 'flatbush';
import type {GeoPoint} from '../geo/point';
import {type PlanePoint, createProjection} from '../geo/projection';
import {clamp} from '../math/clamp';
import type {MeasuredLine} from './measuredLine';

/** The point of one leg that is nearest to a position. */
export interface LegMatch {
  alongM: number;
  offsetM: number;
  /** The leg's direction as a unit vector; zero if the leg has no length. */
  direction: PlanePoint;
}

/** Leg `n` runs from point `n` to point `n + 1`. Positions come from `project`. */
export interface LineIndex {
  project(point: GeoPoint): PlanePoint;
  matchLeg(legIndex: number, position: PlanePoint): LegMatch;
  findMatchesWithin(position: PlanePoint, radiusM: number): LegMatch[];
  findNearestMatch(position: PlanePoint): LegMatch;
  isWithin(position: PlanePoint, radiusM: number): boolean;
}

/** `line` needs two points or more. */
export function createLineIndex(line: MeasuredLine): LineIndex {
  const {project} = createProjection(line[Math.floor(line.length / 2)]!);
  const vertices = line.map(project);
  const tree = new Flatbush(line.length - 1);
  const legs = vertices.slice(1).map((end, index) => {
    const start = vertices[index]!;
    tree.add(
      Math.min(start.x, end.x),
      Math.min(start.y, end.y),
      Math.max(start.x, end.x),
      Math.max(start.y, end.y),
    );
    const length = Math.hypot(end.x - start.x, end.y - start.y) || Number.MIN_VALUE;
    const startM = line[index]!.alongM;
    return {
      start,
      length,
      direction: {x: (end.x - start.x) / length, y: (end.y - start.y) / length},
      startM,
      spanM: line[index + 1]!.alongM - startM,
    };
  });
  tree.finish();

  function matchLeg(legIndex: number, {x, y}: PlanePoint): LegMatch {
    const {start, length, direction, startM, spanM} = legs[legIndex]!;
    const projected = (x - start.x) * direction.x + (y - start.y) * direction.y;
    const clamped = clamp(projected, 0, length);
    const east = x - start.x - direction.x * clamped;
    const north = y - start.y - direction.y * clamped;
    return {
      alongM: startM + (clamped / length) * spanM,
      offsetM: Math.sqrt(east * east + north * north),
      direction,
    };
  }

  function findMatchesWithin(position: PlanePoint, radiusM: number): LegMatch[] {
    return tree
      .neighbors(position.x, position.y, Infinity, radiusM)
      .map(legIndex => matchLeg(legIndex, position))
      .filter(match => match.offsetM <= radiusM);
  }

  return {
    project,
    matchLeg,
    findMatchesWithin,
    findNearestMatch(position) {
      // The tree ranks bounding boxes, so its first leg only bounds the distance.
      const bound = matchLeg(tree.neighbors(position.x, position.y, 1)[0]!, position);
      return findMatchesWithin(position, bound.offsetM).reduce(
        (nearest, match) => (match.offsetM < nearest.offsetM ? match : nearest),
        bound,
      );
    },
    isWithin: (position, radiusM) =>
      tree.collides(
        position.x - radiusM,
        position.y - radiusM,
        position.x + radiusM,
        position.y + radiusM,
        legIndex => matchLeg(legIndex, position).offsetM <= radiusM,
      ),
  };
}
