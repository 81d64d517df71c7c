import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import type {Network} from '../network/buildNetwork';
import {findPath} from '../network/findPath';
import {RiderGraph} from '../network/RiderGraph';
import {type Snap, snapToNetwork} from '../network/snapToNetwork';
import {subdivideLine} from '../network/subdivideLine';
import {COST_FACTORS, type Way, type WayRules, createWay, getPoint} from '../network/way';
import {PointGrid, getCellKey} from './PointGrid';

export const OWN_WAY_RULES: WayRules = {wayClass: 'own', isOneWay: false, isOffGround: false};

const SAMPLE_SPACING_M = 15;
/** A track this close to a way touches it. */
const TOUCH_RADIUS_M = 15;
/** A stretch that stays this close to known ways is taken for GPS drift. */
const DRIFT_RADIUS_M = 40;
/** About 10 m. */
const TOUCHING_CELL_DEGREES = 0.0001;

/** The point of a known way at which a stretch joins it. Only a shared way has a `snap`. */
interface Anchor {
  point: GeoPoint;
  snap?: Snap;
}

/** A run of samples that touch no known way. */
interface Stretch {
  start?: Anchor;
  samples: GeoPoint[];
  end?: Anchor;
}

/**
 * Keeps only the stretches of a rider's lines that leave the known ways, each joined to the ways at
 * its ends. Riding a mapped way therefore neither duplicates it nor lifts its one-way rule.
 */
export class OwnWayCollector {
  readonly ways: Way[] = [];
  pointCount = 0;
  private readonly ownPoints = new PointGrid();
  /**
   * Cells in which a sample touched a way. Riders repeat their trails, so this saves most searches.
   */
  private readonly touchingCells = new Set<number>();
  private readonly sharedGraph: RiderGraph;

  constructor(private readonly shared: Network) {
    this.sharedGraph = new RiderGraph(shared);
  }

  addLine(line: readonly GeoPoint[]): void {
    const samples = subdivideLine(line, SAMPLE_SPACING_M);
    for (let index = 0; index < samples.length; index += 1) {
      if (!this.touchesKnownWay(samples[index]!)) {
        const stretch = this.followStretch(samples, index);
        this.addStretch(stretch);
        index += stretch.samples.length;
      }
    }
  }

  private findAnchor(sample: GeoPoint, radiusM: number): Anchor | undefined {
    const snap = snapToNetwork(this.shared, sample, radiusM);
    const ownPoint = this.ownPoints.findNearest(sample, snap?.distanceM ?? radiusM);
    if (ownPoint) {
      return {point: ownPoint};
    }
    return (
      snap && {
        snap,
        point: getPoint(this.shared.coordinates, snap.index + Math.round(snap.fraction)),
      }
    );
  }

  private touchesKnownWay(sample: GeoPoint): boolean {
    const cellKey = getCellKey(sample, TOUCHING_CELL_DEGREES);
    if (!this.touchingCells.has(cellKey)) {
      if (!this.findAnchor(sample, TOUCH_RADIUS_M)) {
        return false;
      }
      this.touchingCells.add(cellKey);
    }
    return true;
  }

  /**
   * Follows `samples` from `startIndex` until they touch a known way or close a loop on themselves.
   */
  private followStretch(samples: GeoPoint[], startIndex: number): Stretch {
    const previous = samples[startIndex - 1];
    const start = previous && this.findAnchor(previous, DRIFT_RADIUS_M);
    const passedPoints = new PointGrid();
    let passedIndex = startIndex;
    for (let index = startIndex + 1; index < samples.length; index += 1) {
      const sample = samples[index]!;
      // A sample can be touched only after the line has left it behind.
      while (estimateDistanceM(samples[passedIndex]!, sample) > DRIFT_RADIUS_M) {
        passedPoints.addPoint(samples[passedIndex]!);
        passedIndex += 1;
      }
      const loopPoint = passedPoints.findNearest(sample, TOUCH_RADIUS_M);
      const end = this.findAnchor(sample, TOUCH_RADIUS_M) ?? (loopPoint && {point: loopPoint});
      if (end) {
        return {start, samples: samples.slice(startIndex, index), end};
      }
    }
    return {start, samples: samples.slice(startIndex)};
  }

  /** True if the stretch links two shared ways that have no comparably short connection. */
  private bridgesGap({start, samples, end}: Stretch): boolean {
    if (!start?.snap || !end?.snap) {
      return false;
    }
    const maxCost = (samples.length * SAMPLE_SPACING_M + DRIFT_RADIUS_M) * COST_FACTORS.motorway;
    return (
      !findPath(this.sharedGraph, start.snap, end.snap, maxCost) &&
      !findPath(this.sharedGraph, end.snap, start.snap, maxCost)
    );
  }

  private addStretch(stretch: Stretch): void {
    const {start, samples, end} = stretch;
    const points = [start?.point, ...samples, end?.point].filter(point => point !== undefined);
    const leavesKnownWays = samples.some(sample => !this.findAnchor(sample, DRIFT_RADIUS_M));
    if (points.length > 1 && (leavesKnownWays || this.bridgesGap(stretch))) {
      this.ways.push(createWay(OWN_WAY_RULES, points));
      this.pointCount += points.length;
      samples.forEach(sample => this.ownPoints.addPoint(sample));
    }
  }
}
