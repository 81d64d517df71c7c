import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {sumBy} from '../arrays/sumBy';
import {MS_PER_HOUR} from '../calendar/durations';
import type {TrackPoint} from '../geo/point';
import {isPlausibleElevation} from '../geo/elevation';
import {findSortedIndex} from '../rides/findSortedIndex';
import type {Steps} from '../steps/steps';
import {GpxError, checkGpxSize} from './gpxError';
import type {GpxItem, GpxRide, GpxRoute} from './gpxItem';
import {normalizeName, parseUtcOffsetMin} from './parseValues';
import {type GpxContents, type GpxLine, scanGpx} from './scanGpx';

// GPS time begins in 1980. Planners stamp their tracks from 1970 or earlier.
const MIN_RIDE_T = Date.UTC(1980, 0, 6);
const MAX_RIDE_T = Date.UTC(2200, 0, 1);

// A longer interval is a device that was switched off, which is a pause and not a stop.
const MAX_STOP_MS = 6 * MS_PER_HOUR;

function hasRideTime({t}: TrackPoint): boolean {
  return t >= MIN_RIDE_T && t < MAX_RIDE_T;
}

/**
 * Keeps the points whose times advance. Where time steps back, the shorter side is the wrong one.
 */
function dropOutOfOrder(points: readonly TrackPoint[]): TrackPoint[] {
  const ordered: TrackPoint[] = [];
  let latest: TrackPoint | undefined;
  points.forEach((point, index) => {
    if (latest && point.t <= latest.t) {
      const firstAheadIndex = findSortedIndex(ordered, 't', point.t);
      const aheadCount = ordered.length - firstAheadIndex;
      const laterT = points[index + aheadCount - 1]?.t ?? Infinity;
      const hasAsManyBehind = laterT >= point.t && laterT < latest.t;
      if (!hasAsManyBehind) {
        return;
      }
      ordered.length = firstAheadIndex;
    }
    ordered.push(point);
    latest = point;
  });
  return ordered;
}

/** Numbers the segments in time order and keeps the points whose times advance. */
function orderByTime(segments: TrackPoint[][]): TrackPoint[] {
  const points: TrackPoint[] = [];
  let previousT = -Infinity;
  for (const segmentPoints of segments.map(dropOutOfOrder).sort((a, b) => a[0]!.t - b[0]!.t)) {
    let segment = (points.at(-1)?.segment ?? -1) + 1;
    segmentPoints.forEach(point => {
      if (point.t > previousT) {
        if (point.t - previousT > MAX_STOP_MS && points.at(-1)?.segment === segment) {
          segment += 1;
        }
        point.segment = segment;
        points.push(point);
        previousT = point.t;
      }
    });
  }
  return points;
}

function countPoints(segments: TrackPoint[][]): number {
  return sumBy(segments, points => points.length);
}

function toRide({isTrack, segments, firstTime = ''}: GpxLine, name: string): GpxRide | undefined {
  if (!isTrack) {
    return undefined;
  }
  if (firstTime && segments.every(points => points.every(point => Number.isNaN(point.t)))) {
    throw new GpxError(
      `The times in this GPX file can't be read. "${normalizeName(firstTime)}" should look like 2026-05-03T08:00:00Z.`,
    );
  }
  const timedSegments = segments
    .map(points => points.filter(hasRideTime))
    .filter(points => points.length > 0);
  const points = orderByTime(timedSegments);
  if (points.length < 2 || countPoints(timedSegments) < countPoints(segments) / 2) {
    return undefined;
  }
  return {kind: 'ride', name, points, utcOffsetMin: parseUtcOffsetMin(firstTime)};
}

function toRoute({segments}: GpxLine, name: string): GpxRoute | undefined {
  const points = segments
    .flat()
    .map(({lat, lon, ele}) => (isPlausibleElevation(ele) ? {lat, lon, ele} : {lat, lon}));
  return points.length < 2 ? undefined : {kind: 'route', name, points};
}

function describeEmptyFile({lines, hasWaypoints, hasUnreadablePoints}: GpxContents): string {
  if (hasUnreadablePoints) {
    return 'The points in this GPX file have no latitude and longitude that can be read.';
  }
  if (lines.some(line => countPoints(line.segments) > 0)) {
    return 'This GPX file has only one point. A ride or route needs at least two.';
  }
  return hasWaypoints
    ? 'This GPX file has only waypoints, with no ride or route between them.'
    : 'This GPX file has no points in it.';
}

/** Returns the file's rides, then its routes. Throws a `GpxError` when there is none to return. */
export function* readGpx(bytes: Uint8Array): Steps<GpxItem[]> {
  checkGpxSize(bytes.length);
  const contents = yield* scanGpx(legacyHookDecode(bytes));
  const items = contents.lines.flatMap<GpxItem>(line => {
    const name = normalizeName(line.name) || normalizeName(contents.name);
    return toRide(line, name) ?? toRoute(line, name) ?? [];
  });
  if (items.length === 0) {
    throw new GpxError(describeEmptyFile(contents));
  }
  return [
    ...items.filter(item => item.kind === 'ride'),
    ...items.filter(item => item.kind === 'route'),
  ];
}
