import {sumBy} from '@roostline/core/arrays/sumBy';
import {interpolatePoint} from '@roostline/core/geo/distance';
import type {GeoPoint} from '@roostline/core/geo/point';
import {estimateDistanceM} from '@roostline/core/geo/projection';
import {subdivideLine} from '../network/subdivideLine';
import {type Way, createWay} from '../network/way';
import {type OsmWayRules, classifyWay, isClosedBarrier} from './classifyWay';
import {scanOsmFile} from './scanOsmFile';

/** Close enough for an elevation profile, and for a rider's own track to join at a nearby point. */
const MAX_POINT_SPACING_M = 30;
const BARRIER_CLEARANCE_M = 1;

export type ProgressReporter = (stage: string, fraction: number) => void;

interface OsmNode extends GeoPoint {
  isBarrier: boolean;
}

/** The nodes that the open ways refer to, in typed arrays ordered by id. */
class NodeTable {
  private readonly ids: Float64Array;
  private readonly lats: Float64Array;
  private readonly lons: Float64Array;
  private readonly barrierIds = new Set<number>();

  constructor(idLists: number[][]) {
    this.ids = new Float64Array(sumBy(idLists, ids => ids.length));
    let offset = 0;
    for (const ids of idLists) {
      this.ids.set(ids, offset);
      offset += ids.length;
    }
    this.ids.sort();
    this.lats = new Float64Array(offset).fill(NaN);
    this.lons = new Float64Array(offset);
  }

  /** Ignores a node that no way refers to. */
  setNode(id: number, {lat, lon}: GeoPoint, isBarrier: boolean): void {
    const index = this.findIndex(id);
    if (this.ids[index] === id) {
      this.lats[index] = lat;
      this.lons[index] = lon;
      if (isBarrier) {
        this.barrierIds.add(id);
      }
    }
  }

  /** Undefined for a node that the extract omits, as one clipped at a border does. */
  getNode(id: number): OsmNode | undefined {
    const index = this.findIndex(id);
    const lat = this.lats[index]!;
    return Number.isNaN(lat)
      ? undefined
      : {lat, lon: this.lons[index]!, isBarrier: this.barrierIds.has(id)};
  }

  private findIndex(id: number): number {
    let low = 0;
    let high = this.ids.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.ids[middle]! < id) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }
}

/** A line ends just short of a barrier, so that the lines on its two sides share no point. */
function getLegEnd(node: OsmNode, otherEnd: GeoPoint): GeoPoint {
  if (!node.isBarrier) {
    return node;
  }
  const fraction = Math.min(BARRIER_CLEARANCE_M / estimateDistanceM(node, otherEnd), 1 / 3);
  return interpolatePoint(node, otherEnd, fraction);
}

/** Splits a way at its barriers and missing nodes. */
function splitIntoOpenLines(nodes: (OsmNode | undefined)[]): GeoPoint[][] {
  const lines: GeoPoint[][] = [];
  for (let index = 1; index < nodes.length; index += 1) {
    const from = nodes[index - 1];
    const to = nodes[index];
    if (from && to) {
      if (index === 1 || !nodes[index - 2] || from.isBarrier) {
        lines.push([getLegEnd(from, to)]);
      }
      lines.at(-1)!.push(getLegEnd(to, from));
    }
  }
  return lines;
}

/**
 * Reads the ways open to motorcycles. It takes two passes, so that only their nodes are held in
 * memory.
 */
export async function readOsmWays(file: string, reportProgress: ProgressReporter): Promise<Way[]> {
  const openWays: {rules: OsmWayRules; nodeIds: number[]}[] = [];
  await scanOsmFile(
    file,
    'way',
    element => {
      if (element.type === 'way') {
        const rules = classifyWay(element.tags ?? {});
        if (rules) {
          openWays.push({rules, nodeIds: rules.isReversed ? element.refs.reverse() : element.refs});
        }
      }
    },
    fraction => reportProgress('Reading ways', fraction),
  );

  const nodeTable = new NodeTable(openWays.map(way => way.nodeIds));
  await scanOsmFile(
    file,
    'node',
    element => {
      if (element.type === 'node') {
        nodeTable.setNode(element.id, element, isClosedBarrier(element.tags ?? {}));
      }
    },
    fraction => reportProgress('Reading nodes', fraction),
  );

  return openWays.flatMap(({rules, nodeIds}) =>
    splitIntoOpenLines(nodeIds.map(id => nodeTable.getNode(id))).map(line =>
      createWay(rules, subdivideLine(line, MAX_POINT_SPACING_M)),
    ),
  );
}
