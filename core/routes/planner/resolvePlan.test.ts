import fc from 'fast-check';
import {
  buildLine,
  buildPoint,
  buildSquareLoop,
  sampleLine,
} from '../../../test/support/routeFixtures';
import {prepareRoute} from '../prepareRoute';
import {resolvePlan} from './resolvePlan';
import {joinSegments, restorePlan} from './savedPlan';
import {
  appendWaypoint,
  closeLoop,
  insertWaypoint,
  isClosed,
  moveWaypoint,
  removeWaypoint,
  setSegmentMode,
} from './waypoints';

function snapToGrid({lat, lon}) {
  return {lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3))};
}

/** Answers every request as a server would whose tracks lie on a grid. */
function resolveFully({waypoints, segmentsByKey = {}}) {
  const resolved = resolvePlan({waypoints, segmentsByKey});
  if (resolved.missingRequests.size === 0) {
    return resolved;
  }
  const replies = [...resolved.missingRequests].map(([key, {from, to, mode}]) => [
    key,
    mode === 'tracks'
      ? {kind: 'tracks', points: [from, to].map(snapToGrid)}
      : {kind: 'straight', reason: 'requested', points: [from, to]},
  ]);
  return resolveFully({
    waypoints,
    segmentsByKey: {...segmentsByKey, ...Object.fromEntries(replies)},
  });
}

function buildWaypoints(line, mode = 'tracks') {
  return line.reduce((waypoints, point) => appendWaypoint(waypoints, point, mode), []);
}

const coordinate = fc.integer({min: -3000, max: 3000});
const arbitraryWaypoints = fc
  .uniqueArray(fc.tuple(coordinate, coordinate, fc.constantFrom('tracks', 'straight')), {
    minLength: 2,
    selector: ([x]) => x,
  })
  .map(taps => taps.map(([x, y, mode]) => ({...buildPoint(x, y), mode})));

test('each segment starts where the previous one ends, in any mix of modes', () => {
  fc.assert(
    fc.property(arbitraryWaypoints, waypoints => {
      const {segments} = resolveFully({waypoints});
      expect(segments.slice(1).map(({points}) => points[0])).toEqual(
        segments.slice(0, -1).map(({points}) => points.at(-1)),
      );
    }),
  );
});

test('a closed plan ends exactly at its start, also after the start is moved', () => {
  fc.assert(
    fc.property(arbitraryWaypoints, fc.constantFrom('tracks', 'straight'), (waypoints, mode) => {
      const moved = moveWaypoint(closeLoop(waypoints, mode), 0, buildPoint(3456, 789));
      const {points} = joinSegments(resolveFully({waypoints: moved}).segments);
      expect(points.at(-1)).toEqual(points[0]);
    }),
  );
});

test('a segment with no reply is straight and marked unanswered', () => {
  const line = buildLine([0, 0], [0, 500]);
  const {segments} = resolvePlan({waypoints: buildWaypoints(line), segmentsByKey: {}});
  expect(segments).toEqual([{kind: 'straight', reason: 'unanswered', points: line}]);
});

test('a double tap adds one waypoint', () => {
  expect(buildWaypoints(buildLine([0, 0], [0, 500], [0, 500]))).toHaveLength(2);
});

test('changing the mode of one segment leaves the others', () => {
  const waypoints = setSegmentMode(
    buildWaypoints(buildLine([0, 0], [0, 500], [500, 500])),
    2,
    'straight',
  );
  expect(resolveFully({waypoints}).segments.map(({kind}) => kind)).toEqual(['tracks', 'straight']);
});

describe('a saved route', () => {
  const importedLine = sampleLine(buildSquareLoop(4800), 100);

  test('reopens as drawn, although a counter-clockwise loop is stored in reverse', () => {
    const drawn = joinSegments(
      resolveFully({waypoints: buildWaypoints(buildSquareLoop(4000).reverse())}).segments,
    );
    const {fields, points} = prepareRoute(drawn.points, drawn.segments);
    const plan = restorePlan(fields, points);

    expect(joinSegments(resolvePlan(plan).segments)).toEqual(drawn);
    expect(isClosed(plan.waypoints)).toBe(true);
  });

  test('reopens as an imported line if its plan does not fit its points', () => {
    const plan = {isReversed: true, segments: [{kind: 'tracks', endIndex: 900, usesOneWay: false}]};
    const {segments} = resolvePlan(restorePlan({plan}, importedLine));
    expect(joinSegments(segments).points).toEqual(importedLine);
  });

  test.each([
    ['moving', waypoints => moveWaypoint(waypoints, 3, buildPoint(-500, 900)), [2, 3]],
    ['inserting', waypoints => insertWaypoint(waypoints, 3, buildPoint(-500, 900)), [2, 3]],
    ['removing', waypoints => removeWaypoint(waypoints, 3), [2]],
  ])('%s a waypoint replaces only the segments beside it', (_, edit, expectedIndexes) => {
    const plan = restorePlan({}, importedLine);
    const {segments} = resolveFully({...plan, waypoints: edit(plan.waypoints)});
    expect(segments.flatMap(({kind}, index) => (kind === 'imported' ? [] : index))).toEqual(
      expectedIndexes,
    );
  });
});
