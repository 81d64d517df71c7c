import type {GeoPoint} from '@roostline/core/geo/point';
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

let practiceLines: (MapLine & Bounds)[] | undefined;

function toMapLine({tags, points}: TaggedWay): MapLine {
  const kind = tags === WAY_TAGS.circuit ? 'circuit' : (classifyWay(tags)?.wayClass ?? 'footpath');
  return {kind, points};
}

function getBounds(points: GeoPoint[]): Bounds {
  const lats = points.map(point => point.lat);
  const lons = points.map(point => point.lon);
  return {
    southWest: {lat: Math.min(...lats), lon: Math.min(...lons)},
    northEast: {lat: Math.max(...lats), lon: Math.max(...lons)},
  };
}

export function findPracticeLines({southWest, northEast}: Bounds): MapLine[] {
  practiceLines ??= [...createScenery(), ...getPracticeWays().map(toMapLine)].map(line => ({
    ...line,
    ...getBounds(line.points),
  }));
  return practiceLines.filter(
    line =>
      line.northEast.lat >= southWest.lat &&
      line.southWest.lat <= northEast.lat &&
      line.northEast.lon >= southWest.lon &&
      line.southWest.lon <= northEast.lon,
  );
}

export function findNetworkLines(network: Network, {southWest, northEast}: Bounds): MapLine[] {
  const runs = findRuns(network, southWest, northEast);
  return [...new Set(runs.map(run => getWayAt(network, run.first)))].map(way => ({
    kind: way.wayClass,
    points: listPoints(network.coordinates.subarray(way.first * 2, (way.last + 1) * 2)),
  }));
}
