import type {GeoPoint} from '@roostline/core/geo/point';
import type {PlanePoint} from '@roostline/core/geo/projection';
import {
  AREA_HALF_WIDTH_M,
  CHAINS,
  CIRCUIT_OUTLINE,
  JUNCTIONS,
  RESERVED_JUNCTIONS,
  WAY_TAGS,
  type WayKind,
} from './layout';
import {hashToUnit} from './noise';
import {getPlaneDistance, interpolateOnPlane, practicePlane} from './plane';
import {roundCorners, traceWay} from './traceWay';

const JUNCTION_ATTEMPT_COUNT = 500;
const MIN_JUNCTION_SPACING_M = 950;
const MAX_LINK_LENGTH_M = 2000;
/** The links left out make dead ends and detours. */
const LINK_SHARE = 0.68;
const TRAIL_SHARE = 0.2;

export interface Link {
  kind: WayKind;
  from: PlanePoint;
  to: PlanePoint;
}

export interface TaggedWay {
  tags: Record<string, string>;
  /** Ways connect where their points have equal coordinates. */
  points: (GeoPoint & {tags?: Record<string, string>})[];
}

export const DESIGNED_LINKS: Link[] = CHAINS.flatMap(({kind, junctions}) =>
  junctions
    .slice(1)
    .map((name, index) => ({kind, from: JUNCTIONS[junctions[index]!], to: JUNCTIONS[name]})),
);

/**
 * True if `point` is inside the circle whose diameter is the link. Links with empty circles never
 * cross (a Gabriel graph).
 */
function isInsideLinkCircle(point: PlanePoint, {from, to}: Link): boolean {
  const radius = getPlaneDistance(from, to) / 2;
  return getPlaneDistance(point, interpolateOnPlane(from, to, 0.5)) < radius - 1;
}

function scatterJunctions(designedJunctions: PlanePoint[]): PlanePoint[] {
  const junctions = [...designedJunctions];
  for (let attempt = 0; attempt < JUNCTION_ATTEMPT_COUNT; attempt += 1) {
    const point = {
      x: (2 * hashToUnit(attempt, 0, 21) - 1) * AREA_HALF_WIDTH_M,
      y: (2 * hashToUnit(attempt, 1, 21) - 1) * AREA_HALF_WIDTH_M,
    };
    if (
      junctions.every(other => getPlaneDistance(point, other) > MIN_JUNCTION_SPACING_M) &&
      !DESIGNED_LINKS.some(link => isInsideLinkCircle(point, link))
    ) {
      junctions.push(point);
    }
  }
  return junctions;
}

/** Fills the space between the designed ways with tracks and trails. */
function generateLinks(): Link[] {
  const designedJunctions: PlanePoint[] = Object.values(JUNCTIONS);
  const reservedJunctions = RESERVED_JUNCTIONS.map(name => JUNCTIONS[name]);
  const junctions = scatterJunctions(designedJunctions);
  const links: Link[] = [];
  for (let toIndex = designedJunctions.length; toIndex < junctions.length; toIndex += 1) {
    junctions.slice(0, toIndex).forEach((from, fromIndex) => {
      const draw = hashToUnit(fromIndex, toIndex, 22);
      const link: Link = {
        kind: draw < TRAIL_SHARE ? 'trail' : 'track',
        from,
        to: junctions[toIndex]!,
      };
      if (
        draw < LINK_SHARE &&
        !reservedJunctions.includes(from) &&
        getPlaneDistance(from, link.to) < MAX_LINK_LENGTH_M &&
        !junctions.some(junction => isInsideLinkCircle(junction, link))
      ) {
        links.push(link);
      }
    });
  }
  return links;
}

/** One lap from the gate back to the gate, in the one-way direction. */
export function traceCircuit(): PlanePoint[] {
  const gate = JUNCTIONS.circuitGate;
  return roundCorners(
    CIRCUIT_OUTLINE.map(([x, y]) => ({x: gate.x + x, y: gate.y + y})),
    3,
  );
}

function createPracticeWays(): TaggedWay[] {
  const lines = [...DESIGNED_LINKS, ...generateLinks()].map(({kind, from, to}) => ({
    kind,
    line: traceWay(kind, from, to),
  }));
  lines.push({kind: 'circuit', line: traceCircuit()});
  return lines.map(({kind, line}) => ({
    tags: WAY_TAGS[kind],
    points: line.map(point => practicePlane.unproject(point)),
  }));
}

let practiceWays: TaggedWay[] | undefined;

/** Every way of the practice area, tagged as in OpenStreetMap. They are generated on first use. */
export function getPracticeWays(): TaggedWay[] {
  practiceWays ??= createPracticeWays();
  return practiceWays;
}
