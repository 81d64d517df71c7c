import type {GeoPoint} from '@roostline/core/geo/point';
import type {PlanePoint} from '@roostline/core/geo/projection';
import {JUNCTIONS, type JunctionName} from './layout';
import {hashToUnit, sampleNoise} from './noise';
import {getPlaneDistance, practicePlane} from './plane';
import {TERRAIN_RADIUS_M, getValleyY} from './terrain';
import {getPracticeWays} from './ways';

const RIVER_HALF_LENGTH_M = 0.95 * TERRAIN_RADIUS_M;
const RIVER_LEG_M = 25;
const LEGS_PER_REACH = 80;
const BUILDING_CLEARANCE_M = 24;
const BUILDING_COUNTS: [JunctionName, number][] = [
  ['village', 70],
  ['paddock', 16],
  ['chapel', 14],
  ['oldMill', 10],
  ['sawmill', 12],
  ['upperFarm', 8],
  ['highFarm', 7],
  ['northFarm', 7],
  ['southFarm', 9],
  ['hut', 3],
];

/** Drawn on the map but not routed. A building is a short, wide line. */
export interface SceneryLine {
  kind: 'river' | 'building';
  points: GeoPoint[];
}

function getRiverPoint(x: number): PlanePoint {
  const meanderM = 85 * sampleNoise(x / 800, 0, 31) + 28 * sampleNoise(x / 260, 0, 32);
  return {x, y: getValleyY(x) - 210 + meanderM};
}

/** The river is split into reaches, so that a tile draws only the ones that cross it. */
function traceRiverReaches(): PlanePoint[][] {
  const reaches: PlanePoint[][] = [];
  for (let x = -RIVER_HALF_LENGTH_M; x < RIVER_HALF_LENGTH_M; x += LEGS_PER_REACH * RIVER_LEG_M) {
    reaches.push(
      Array.from({length: LEGS_PER_REACH + 1}, (_, index) =>
        getRiverPoint(x + index * RIVER_LEG_M),
      ),
    );
  }
  return reaches;
}

function placeBuildings(
  center: PlanePoint,
  count: number,
  wayPoints: PlanePoint[],
): PlanePoint[][] {
  const radiusM = 40 * Math.sqrt(count);
  const obstacles = wayPoints.filter(point => getPlaneDistance(point, center) < 2 * radiusM);
  const buildings: PlanePoint[][] = [];
  for (let index = 0; index < count; index += 1) {
    const drawUnit = (seed: number): number => hashToUnit(index, center.x, seed);
    const bearing = 2 * Math.PI * drawUnit(33);
    const x = center.x + radiusM * drawUnit(34) ** 0.7 * Math.cos(bearing);
    const y =
      center.y +
      radiusM * drawUnit(34) ** 0.7 * (0.45 * Math.sin(bearing) + 0.3 * Math.cos(bearing));
    if (obstacles.every(point => getPlaneDistance(point, {x, y}) > BUILDING_CLEARANCE_M)) {
      const angle = 0.3 + 0.3 * drawUnit(35) + (drawUnit(36) < 0.3 ? Math.PI / 2 : 0);
      const dx = (7 + 5 * drawUnit(37)) * Math.cos(angle);
      const dy = (7 + 5 * drawUnit(37)) * Math.sin(angle);
      buildings.push([
        {x: x - dx, y: y - dy},
        {x: x + dx, y: y + dy},
      ]);
      obstacles.push({x, y});
    }
  }
  return buildings;
}

export function createScenery(): SceneryLine[] {
  const {project, unproject} = practicePlane;
  const wayPoints = getPracticeWays().flatMap(way => way.points.map(project));
  const buildings = BUILDING_COUNTS.flatMap(([name, count]) =>
    placeBuildings(JUNCTIONS[name], count, wayPoints),
  );
  return [
    ...traceRiverReaches().map((line): SceneryLine => ({
      kind: 'river',
      points: line.map(unproject),
    })),
    ...buildings.map((line): SceneryLine => ({kind: 'building', points: line.map(unproject)})),
  ];
}
