import type {TrackPoint} from '../geo/point';
import {type Steps, scaleProgress} from '../steps/steps';
import type {RideAnalysis, RideSample, RideTotals} from './analysis';
import {findLaps} from './events/findLaps';
import {findStops} from './events/findStops';
import {findTurnarounds} from './events/findTurnarounds';
import {estimateMotion} from './filter/estimateMotion';
import {rejectOutliers} from './filter/rejectOutliers';
import {type ScreenedFix, screenFix} from './filter/screenFix';
import {smoothPositions} from './filter/smoothPositions';
import {type Speedometer, createSpeedometer} from './filter/speedometer';
import type {Stage} from './filter/stage';
import {suppressBlips} from './filter/suppressBlips';
import {type RideLog, createRideLog, toRoundedKph} from './rideLog';
import {findGaps} from './samples';

const POINTS_PER_STEP = 250;
const FILTER_PROGRESS_SHARE = 0.8;

export interface RideAnalyser {
  /** Append-only, and a few seconds behind the last point added. */
  readonly samples: readonly RideSample[];
  /** Takes constant time, however long the ride is. */
  addPoint(point: TrackPoint): void;
  /**
   * Brings samples and totals up to the last point. Call at a pause: no line joins the next point.
   */
  endSegment(): void;
  /** Totals up to the last sample. */
  getTotals(): RideTotals;
  /** Speed at the last point added. */
  getSpeedKph(): number;
  /** Ends the segment and finds the ride's gaps, stops, turnarounds and laps. */
  finish(): Steps<RideAnalysis>;
}

interface SegmentFilter {
  segment: number;
  input: Stage<ScreenedFix>;
  speedometer: Speedometer;
}

function createSegmentFilter(segment: number, log: RideLog): SegmentFilter {
  const speedometer = createSpeedometer(
    smoothPositions(estimateMotion(suppressBlips(leg => log.addLeg(leg, segment)))),
  );
  return {segment, input: rejectOutliers(speedometer), speedometer};
}

export function createRideAnalyser(): RideAnalyser {
  const log = createRideLog();
  const {samples, path} = log;
  let filter: SegmentFilter | undefined;
  let previousT = -Infinity;

  function endSegment(): void {
    filter?.input.flush();
    filter = undefined;
    log.endSegment();
  }

  return {
    samples,
    endSegment,
    getTotals: log.getTotals,
    addPoint(point) {
      const fix = screenFix(point, previousT);
      if (!fix) {
        return;
      }
      previousT = fix.t;
      if (!filter || filter.segment !== point.segment) {
        endSegment();
        filter = createSegmentFilter(point.segment, log);
      }
      filter.input.push(fix);
    },
    getSpeedKph() {
      const isStanding = samples.at(-1)?.motion !== 'moving';
      return toRoundedKph(filter?.speedometer.getSpeedMps(previousT, isStanding) ?? 0);
    },
    *finish() {
      endSegment();
      const stops = yield* scaleProgress(findStops(samples), 0, 0.2);
      const {laps, loops} = yield* scaleProgress(findLaps(path, samples), 0.2, 0.7);
      const turnarounds = yield* scaleProgress(findTurnarounds(path, samples, loops), 0.7, 1);
      return {totals: log.getTotals(), samples, gaps: findGaps(samples), stops, turnarounds, laps};
    },
  };
}

export function* analyseRide(points: readonly TrackPoint[]): Steps<RideAnalysis> {
  const analyser = createRideAnalyser();
  for (let index = 0; index < points.length; index += POINTS_PER_STEP) {
    yield (index / points.length) * FILTER_PROGRESS_SHARE;
    points.slice(index, index + POINTS_PER_STEP).forEach(analyser.addPoint);
  }
  return yield* scaleProgress(analyser.finish(), FILTER_PROGRESS_SHARE, 1);
}
