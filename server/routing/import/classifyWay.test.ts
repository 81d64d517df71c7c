import {classifyWay, isClosedBarrier} from './classifyWay';

function parseTags(text) {
  return Object.fromEntries(text.split(' ').map(tag => tag.split('=')));
}

test.each([
  'highway=footway',
  'highway=path',
  'highway=path access=yes',
  'highway=cycleway',
  'highway=bridleway',
  'highway=steps motorcycle=yes',
  'highway=construction',
  'highway=track access=private',
  'highway=track motor_vehicle=no',
  'highway=track vehicle=agricultural;forestry',
  'highway=track motor_vehicle=yes motorcycle=no',
  'highway=path motor_vehicle=yes motorcycle=no',
  'highway=service area=yes',
  'highway=primary oneway=reversible',
  'highway=constructor',
  'waterway=stream',
])('%s is closed', tags => {
  expect(classifyWay(parseTags(tags))).toBeUndefined();
});

test.each([
  ['highway=track', 'track'],
  ['highway=track motorcar=no', 'track'],
  ['highway=track access=no motorcycle=yes', 'track'],
  ['highway=unclassified surface=gravel', 'track'],
  ['highway=raceway sport=motocross', 'track'],
  ['highway=path motorcycle=designated', 'trail'],
  ['highway=bridleway motor_vehicle=permissive', 'trail'],
  ['highway=track surface=concrete:lanes', 'minorRoad'],
  ['highway=track tracktype=grade1', 'minorRoad'],
  ['highway=residential', 'minorRoad'],
  ['highway=primary_link', 'majorRoad'],
])('%s has the class %s', (tags, expectedClass) => {
  expect(classifyWay(parseTags(tags)).wayClass).toBe(expectedClass);
});

test.each([
  ['highway=track oneway=true', {isOneWay: true, isReversed: false}],
  ['highway=track oneway=-1', {isOneWay: true, isReversed: true}],
  ['highway=track motor_vehicle:forward=no', {isOneWay: true, isReversed: true}],
  ['highway=primary junction=roundabout', {isOneWay: true, isReversed: false}],
  ['highway=motorway', {isOneWay: true, isReversed: false}],
  ['highway=motorway oneway=no', {isOneWay: false}],
  ['highway=track oneway=yes oneway:motorcycle=no', {isOneWay: false}],
])('%s has the direction %j', (tags, expectedDirection) => {
  expect(classifyWay(parseTags(tags))).toMatchObject(expectedDirection);
});

test.each([
  ['barrier=bollard', true],
  ['barrier=bollard motorcycle=yes', false],
  ['barrier=gate', false],
  ['barrier=gate access=private', true],
  ['barrier=gate locked=yes', true],
  ['barrier=cattle_grid', false],
])('a node with %s is closed: %s', (tags, isClosed) => {
  expect(isClosedBarrier(parseTags(tags))).toBe(isClosed);
});
