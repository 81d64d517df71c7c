import type {RoutePoint} from '@roostline/core/geo/point';
import type {PlanePoint} from '@roostline/core/geo/projection';
import {roundTo} from '@roostline/core/math/roundTo';
import {JUNCTIONS, type JunctionName} from './layout';
import {practicePlane} from './plane';
import {getTerrainHeight} from './terrain';
import {traceWay} from './traceWay';
import {DESIGNED_LINKS, traceCircuit} from './ways';

export type TerrainPoint = Required<RoutePoint>;

const TO_WOODPILE: JunctionName[] = ['paddock', 'forestGate', 'woodpile'];
const SPRING_TO_FORD: JunctionName[] = ['spring', 'moor', 'beeches', 'sheepfold', 'ford'];
const PASS_TO_BRIDGE: JunctionName[] = ['pass', 'rockGarden', 'pines', 'bridge'];
const FROM_VILLAGE: JunctionName[] = ['village', 'paddockTurn', 'paddock'];

const TRAILS = {
  forestLoop: [...TO_WOODPILE, 'spring', 'meadow', 'paddock'],
  ridgeLoop: [...TO_WOODPILE, 'saddle', 'lookout', 'ridgeEnd', 'hut', 'orchard', ...FROM_VILLAGE],
  passLoop: ['paddock', 'paddockTurn', 'oldMill', 'passFoot', ...PASS_TO_BRIDGE, ...FROM_VILLAGE],
  grandLoop: [
    ...TO_WOODPILE,
    ...SPRING_TO_FORD,
    'gorge',
    'clearing',
    ...PASS_TO_BRIDGE,
    ...FROM_VILLAGE,
  ],
  moorCrossing: ['paddock', 'meadow', ...SPRING_TO_FORD],
  /** Ends at a dead end. */
  quarryClimb: ['paddock', 'forestGate', 'quarry'],
  /** Turns around at three dead ends. */
  ridgeScouting: [
    'paddock',
    'forestGate',
    'quarry',
    'forestGate',
    'woodpile',
    'saddle',
    'landslide',
    'saddle',
    'lookout',
    'mast',
    'lookout',
    'ridgeEnd',
    'hut',
  ],
  circuitAccess: ['paddock', 'circuitGate'],
} satisfies Record<string, JunctionName[]>;

export type TrailName = keyof typeof TRAILS;

function toTerrainPoint(point: PlanePoint): TerrainPoint {
  const position = practicePlane.unproject(point);
  return {...position, ele: roundTo(getTerrainHeight(position), 1)};
}

function traceLeg(fromName: JunctionName, toName: JunctionName): PlanePoint[] {
  const ends = [JUNCTIONS[fromName], JUNCTIONS[toName]];
  const link = DESIGNED_LINKS.find(({from, to}) => ends.includes(from) && ends.includes(to));
  if (!link) {
    throw new Error(`No way joins junctions ${fromName} and ${toName}`);
  }
  const line = traceWay(link.kind, link.from, link.to);
  return link.from === ends[0] ? line : line.reverse();
}

export function getJunction(name: JunctionName): TerrainPoint {
  return toTerrainPoint(JUNCTIONS[name]);
}

/**
 * Points about 12 m apart along the area's ways, starting at the paddock. A loop also ends there.
 */
export function getTrailPoints(name: TrailName): TerrainPoint[] {
  const junctions: JunctionName[] = TRAILS[name];
  return junctions
    .slice(1)
    .flatMap((toName, index) => traceLeg(junctions[index]!, toName).slice(index === 0 ? 0 : 1))
    .map(toTerrainPoint);
}

/** One clockwise lap of the one-way motocross circuit; it starts and ends at `circuitGate`. */
export function getCircuitLap(): TerrainPoint[] {
  return traceCircuit().map(toTerrainPoint);
}
