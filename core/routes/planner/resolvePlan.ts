import type {SegmentRequest, StraightReason} from '../../api/routing';
import type {GeoPoint, RoutePoint} from '../../geo/point';
import type {RoutePlan} from '../../records/routes';
import {isSamePoint} from '../isSamePoint';
import {type SegmentMode, type Waypoints, isClosed} from './waypoints';

/** A reply from the server, or a segment of a saved route. */
export interface Segment {
  kind: RoutePlan['segments'][number]['kind'];
  points: readonly RoutePoint[];
  usesOneWay?: boolean;
  /** Why the segment is straight. `unanswered` means that the server has not replied yet. */
  reason?: StraightReason | 'unanswered';
}

/**
 * Segments are keyed by their request, not by their index in the route. A late reply therefore
 * cannot overwrite a newer edit, and undo needs no request.
 */
export interface Plan {
  waypoints: Waypoints;
  segmentsByKey: Readonly<Record<string, Segment>>;
}

export interface ResolvedPlan {
  /** Where each waypoint lies after snapping to a track. */
  anchors: GeoPoint[];
  /** Segment `n` runs from anchor `n` to anchor `n + 1`. */
  segments: Segment[];
  /** The entries of `segmentsByKey` that the plan uses. */
  usedSegments: Record<string, Segment>;
  /** The requests that the plan still needs a reply to, by key. */
  missingRequests: Map<string, SegmentRequest>;
}

/** Extends a segment whose ends snapped elsewhere than its neighbours'. */
function joinToAnchors(segment: Segment, from: RoutePoint, to: RoutePoint): Segment {
  const before = isSamePoint(from, segment.points[0]!) ? [] : [from];
  const after = isSamePoint(to, segment.points.at(-1)!) ? [] : [to];
  return before.length + after.length === 0
    ? segment
    : {...segment, points: [...before, ...segment.points, ...after]};
}

/** Builds the line from the replies received so far. A segment without one is straight. */
export function resolvePlan({waypoints, segmentsByKey}: Plan): ResolvedPlan {
  const usedSegments: ResolvedPlan['usedSegments'] = {};
  const missingRequests: ResolvedPlan['missingRequests'] = new Map();

  function findSegment(
    from: GeoPoint,
    to: GeoPoint,
    mode: SegmentMode,
    savedKey?: string,
  ): Segment | undefined {
    const key = savedKey ?? [mode, from.lat, from.lon, to.lat, to.lon].join();
    const segment = segmentsByKey[key];
    if (segment) {
      usedSegments[key] = segment;
    } else {
      missingRequests.set(key, {from, to, mode});
    }
    return segment;
  }

  // Saved and routed segments come first, because they decide where the straight ones end.
  const outcomes = waypoints
    .slice(1)
    .map((to, index): {fixed?: Segment; reason?: Segment['reason']} => {
      if (to.mode === 'straight' && !to.savedKey) {
        return {reason: 'requested'};
      }
      const segment = findSegment(waypoints[index]!, to, to.mode, to.savedKey);
      return segment && !segment.reason
        ? {fixed: segment}
        : {reason: segment?.reason ?? 'unanswered'};
    });

  const isClosedPlan = isClosed(waypoints);
  const anchors = waypoints.map(({lat, lon}, index) => {
    const arriving = outcomes[index - 1] ?? (isClosedPlan ? outcomes.at(-1) : undefined);
    const leaving = outcomes[index] ?? (isClosedPlan ? outcomes[0] : undefined);
    return arriving?.fixed?.points.at(-1) ?? leaving?.fixed?.points[0] ?? {lat, lon};
  });

  const segments = outcomes.map(({fixed, reason}, index): Segment => {
    const from = anchors[index]!;
    const to = anchors[index + 1]!;
    if (fixed) {
      return joinToAnchors(fixed, from, to);
    }
    const sampled = reason === 'unanswered' ? undefined : findSegment(from, to, 'straight');
    return {kind: 'straight', reason, points: sampled?.points ?? [from, to]};
  });

  return {anchors, segments, usedSegments, missingRequests};
}
