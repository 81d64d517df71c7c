import type {PlanePoint} from '../geo/projection';
import type {LegMatch, LineIndex} from './lineIndex';
import {type MeasuredLine, findLegIndex, getLengthM} from './measuredLine';

/** A heading is measured over this distance, which GPS jitter at a standstill does not reach. */
export const HEADING_BASELINE_M = 20;

// Costs are in metres of offset. Riding against a leg costs more than a jump, so turning round on a
// stretch that is used both ways changes leg, while crossing another part of the route does not.
const FORWARD_JUMP_COST = 35;
const BACKWARD_JUMP_COST = 45;
const OPPOSITE_HEADING_COST = 60;
// Among otherwise equal passes, the one nearest along the route wins.
const FULL_LENGTH_COST = 5;
// A winding trail is longer than the straight line between two fixes.
const WINDING_FACTOR = 1.5;
const PROGRESS_TOLERANCE_M = 15;

/** Returns the match for the next position, or undefined if no leg is within the radius. */
export type ProgressMatcher = (position: PlanePoint) => LegMatch | undefined;

/**
 * Chooses among the legs near each position by offset, heading and continuity with the last match.
 */
export function createProgressMatcher(
  line: MeasuredLine,
  index: LineIndex,
  radiusM: number,
): ProgressMatcher {
  const lengthM = getLengthM(line) || 1;
  let progressM = 0;
  let lastMatchedPosition: PlanePoint | undefined;
  let headingOrigin: PlanePoint | undefined;
  let heading: PlanePoint | undefined;

  function updateHeading(position: PlanePoint): void {
    headingOrigin ??= position;
    const east = position.x - headingOrigin.x;
    const north = position.y - headingOrigin.y;
    const distanceM = Math.hypot(east, north);
    if (distanceM >= HEADING_BASELINE_M) {
      heading = {x: east / distanceM, y: north / distanceM};
      headingOrigin = position;
    }
  }

  function computeCost({alongM, offsetM, direction}: LegMatch, reachM: number): number {
    const jumpM = alongM - progressM;
    const jumpCost =
      jumpM >= 0
        ? Math.min(jumpM - reachM, FORWARD_JUMP_COST)
        : Math.min(-jumpM - PROGRESS_TOLERANCE_M, BACKWARD_JUMP_COST);
    const alignment = heading ? heading.x * direction.x + heading.y * direction.y : 1;
    return (
      offsetM +
      Math.max(0, jumpCost) +
      (OPPOSITE_HEADING_COST * (1 - alignment)) / 2 +
      (FULL_LENGTH_COST * Math.abs(jumpM)) / lengthM
    );
  }

  function findCheapest(
    matches: LegMatch[],
    reachM: number,
    maxCost: number,
  ): LegMatch | undefined {
    let cheapest: LegMatch | undefined;
    let lowestCost = maxCost;
    for (const match of matches) {
      const cost = computeCost(match, reachM);
      if (cost < lowestCost) {
        cheapest = match;
        lowestCost = cost;
      }
    }
    return cheapest;
  }

  /** A match that costs less than any jump makes the search of the whole route unnecessary. */
  function findContinuousMatch(position: PlanePoint, reachM: number): LegMatch | undefined {
    const firstLeg = findLegIndex(line, progressM - PROGRESS_TOLERANCE_M - FORWARD_JUMP_COST);
    const lastLeg = findLegIndex(line, progressM + reachM + FORWARD_JUMP_COST);
    const matches: LegMatch[] = [];
    for (let legIndex = firstLeg; legIndex <= lastLeg; legIndex += 1) {
      matches.push(index.matchLeg(legIndex, position));
    }
    return findCheapest(matches, reachM, FORWARD_JUMP_COST);
  }

  return position => {
    updateHeading(position);
    const {x, y} = lastMatchedPosition ?? position;
    const reachM =
      Math.hypot(position.x - x, position.y - y) * WINDING_FACTOR + PROGRESS_TOLERANCE_M;
    const match =
      findContinuousMatch(position, reachM) ??
      findCheapest(index.findMatchesWithin(position, radiusM), reachM, Infinity);
    lastMatchedPosition = match && position;
    progressM = match?.alongM ?? progressM;
    return match;
  };
}
