import type {GeoPoint} from '@roostline/core/geo/point';
import {getBounds} from 'geolib';
import {classifyWay} from '../../server/routing/import/classifyWay';
import {type Network, findRuns, getWayAt} from '../../server/routing/network/buildNetwork';
import {type WayClass, listPoints} from '../../server/routing/network/way';
import {WAY_TAGS} from '../practiceArea/layout';
import type {Bounds} from '../practiceArea/plane';
import {type SceneryLine, createScenery} from '../practiceArea/scenery';
import {type TaggedWay, getPracticeWays} from '../practiceArea/ways';

export type LineKind = WayClass | SceneryLine['kind'] | 'circuit' | 'footpath';

export interface MapLine {
  kind: LineKind;
  points: GeoPoint[];
}

let practiceLines: (MapLine & ReturnType<typeof getBounds>)[] | undefined;

function toMapLine({tags, points}: TaggedWay): MapLine {
  const kind = tags === WAY_TAGS.circuit ? 'circuit' : (classifyWay(tags)?.wayClass ?? 'footpath');
  return {kind, points};
}

export function findPracticeLines({southWest, northEast}: Bounds): MapLine[] {
  practiceLines ??= [...createScenery(), ...getPracticeWays().map(toMapLine)].map(line => ({
    ...line,
    ...getBounds(line.points),
  }));
  return practiceLines.filter(
    line =>
      line.maxLat >= southWest.lat &&
      line.minLat <= northEast.lat &&
      line.maxLng >= southWest.lon &&
      line.minLng <= northEast.lon,
  );
}

export function findNetworkLines(network: Network, {southWest, northEast}: Bounds): MapLine[] {
  const runs = findRuns(network, southWest, northEast);
  return [...new Set(runs.map(run => getWayAt(network, run.first)))].map(way => ({
    kind: way.wayClass,
    points: listPoints(network.coordinates.subarray(way.first * 2, (way.last + 1) * 2)),
  }));
}
