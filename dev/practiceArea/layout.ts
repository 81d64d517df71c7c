import type {PlanePoint} from '@roostline/core/geo/projection';
import {getValleyY} from './terrain';

export const AREA_HALF_WIDTH_M = 6000;

/** The OpenStreetMap tags of each kind of way. */
export const WAY_TAGS = {
  valleyRoad: {highway: 'secondary', surface: 'asphalt'},
  lane: {highway: 'unclassified', surface: 'asphalt'},
  track: {highway: 'track', surface: 'gravel'},
  trail: {highway: 'path', surface: 'dirt', motorcycle: 'yes'},
  footpath: {highway: 'footway'},
  circuit: {highway: 'raceway', sport: 'motocross', surface: 'dirt', oneway: 'yes'},
} as const;

export type WayKind = keyof typeof WAY_TAGS;

function getValleyPoint(x: number): PlanePoint {
  return {x, y: getValleyY(x)};
}

export const JUNCTIONS = {
  paddock: {x: 0, y: 0},
  circuitGate: {x: -250, y: 110},
  westEnd: getValleyPoint(-AREA_HALF_WIDTH_M),
  sawmill: getValleyPoint(-4500),
  ford: getValleyPoint(-3000),
  oldMill: getValleyPoint(-1500),
  paddockTurn: getValleyPoint(60),
  village: getValleyPoint(1500),
  chapel: getValleyPoint(3000),
  upperFarm: getValleyPoint(4500),
  eastEnd: getValleyPoint(AREA_HALF_WIDTH_M),
  forestGate: {x: 250, y: 1150},
  woodpile: {x: -650, y: 1900},
  spring: {x: -1750, y: 1300},
  meadow: {x: -1350, y: 0},
  saddle: {x: -150, y: 3100},
  lookout: {x: 1150, y: 3750},
  ridgeEnd: {x: 2450, y: 3250},
  hut: {x: 2500, y: 2100},
  orchard: {x: 1350, y: 1500},
  quarry: {x: 750, y: 2450},
  landslide: {x: -900, y: 3750},
  mast: {x: 1350, y: 4550},
  moor: {x: -3100, y: 1900},
  beeches: {x: -4150, y: 900},
  sheepfold: {x: -3900, y: -400},
  gorge: {x: -2900, y: -2900},
  clearing: {x: -1650, y: -3700},
  pass: {x: -100, y: -3300},
  passFoot: {x: -600, y: -2000},
  southFarm: {x: 450, y: -4650},
  southEnd: {x: 300, y: -AREA_HALF_WIDTH_M},
  rockGarden: {x: 1350, y: -2750},
  pines: {x: 2600, y: -1800},
  bridge: {x: 2200, y: -550},
  highFarm: {x: 4300, y: 2700},
  northFarm: {x: 4750, y: 4300},
  northEnd: {x: 4500, y: AREA_HALF_WIDTH_M},
} satisfies Record<string, PlanePoint>;

export type JunctionName = keyof typeof JUNCTIONS;

/** Junctions that generated ways must not connect to. */
export const RESERVED_JUNCTIONS: JunctionName[] = [
  'paddock',
  'circuitGate',
  'quarry',
  'landslide',
  'mast',
];

/** Each consecutive pair of junctions is joined by one way of `kind`. */
export const CHAINS: {kind: WayKind; junctions: JunctionName[]}[] = [
  {
    kind: 'valleyRoad',
    junctions: ['westEnd', 'sawmill', 'ford', 'oldMill', 'paddockTurn'],
  },
  {kind: 'valleyRoad', junctions: ['paddockTurn', 'village', 'chapel', 'upperFarm', 'eastEnd']},
  {kind: 'lane', junctions: ['oldMill', 'passFoot', 'pass', 'southFarm', 'southEnd']},
  {kind: 'lane', junctions: ['upperFarm', 'highFarm', 'northFarm', 'northEnd']},
  {kind: 'lane', junctions: ['paddockTurn', 'paddock']},
  {kind: 'track', junctions: ['paddock', 'circuitGate']},
  {kind: 'track', junctions: ['spring', 'meadow', 'paddock', 'forestGate', 'woodpile', 'saddle']},
  {kind: 'track', junctions: ['saddle', 'lookout', 'ridgeEnd', 'hut', 'orchard', 'village']},
  {kind: 'track', junctions: ['spring', 'moor', 'beeches', 'sheepfold', 'ford', 'gorge']},
  {kind: 'track', junctions: ['rockGarden', 'pines', 'bridge', 'village']},
  {kind: 'track', junctions: ['forestGate', 'quarry']},
  {kind: 'track', junctions: ['lookout', 'mast']},
  {kind: 'trail', junctions: ['woodpile', 'spring']},
  {kind: 'trail', junctions: ['saddle', 'landslide']},
  {kind: 'trail', junctions: ['gorge', 'clearing', 'pass', 'rockGarden']},
  {kind: 'footpath', junctions: ['quarry', 'lookout']},
];

/** Control points of the motocross circuit, in metres from its gate, in riding order. */
// prettier-ignore
export const CIRCUIT_OUTLINE: [x: number, y: number][] = [
  [0, 0], [-90, 0], [-230, 5], [-285, 35], [-270, 90], [-200, 80], [-140, 60], [-100, 95],
  [-140, 135], [-215, 145], [-265, 185], [-225, 240], [-140, 225], [-85, 180], [-40, 195],
  [-25, 255], [35, 265], [60, 205], [15, 145], [-20, 100], [25, 75], [70, 50], [55, 0], [0, 0],
];
