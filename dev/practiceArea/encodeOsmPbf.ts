import {deflateSync} from 'node:zlib';
import {splitIntoBatches} from '@roostline/core/arrays/splitIntoBatches';
import Pbf from 'pbf';
import {UNITS_PER_DEGREE} from '../../server/routing/network/way';
import type {TaggedWay} from './ways';

// Field numbers are those of fileformat.proto and osmformat.proto in the OpenStreetMap PBF format.

const ELEMENTS_PER_BLOCK = 8000;

interface PbfNode {
  id: number;
  lat: number;
  lon: number;
  tags: Record<string, string>;
}

interface PbfWay {
  id: number;
  nodeIds: number[];
  tags: Record<string, string>;
}

type StringIndexer = (text: string) => number;

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

function encodeFileBlock(type: 'OSMHeader' | 'OSMData', content: Uint8Array): Buffer {
  const blob = encodeMessage(pbf => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content));
  });
  const blobHeader = encodeMessage(pbf => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(blobHeader.length);
  return Buffer.concat([headerLength, blobHeader, blob]);
}

function encodeNodeGroup(nodes: PbfNode[], indexString: StringIndexer): Uint8Array {
  const denseNodes = encodeMessage(pbf => {
    pbf.writePackedSVarint(1, toDeltas(nodes.map(node => node.id)));
    pbf.writePackedSVarint(8, toDeltas(nodes.map(node => node.lat)));
    pbf.writePackedSVarint(9, toDeltas(nodes.map(node => node.lon)));
    pbf.writePackedVarint(
      10,
      nodes.flatMap(node => [...Object.entries(node.tags).flat().map(indexString), 0]),
    );
  });
  return encodeMessage(pbf => pbf.writeBytesField(2, denseNodes));
}

function encodeWayGroup(ways: PbfWay[], indexString: StringIndexer): Uint8Array {
  const encodedWays = ways.map(way =>
    encodeMessage(pbf => {
      pbf.writeVarintField(1, way.id);
      pbf.writePackedVarint(2, Object.keys(way.tags).map(indexString));
      pbf.writePackedVarint(3, Object.values(way.tags).map(indexString));
      pbf.writePackedSVarint(8, toDeltas(way.nodeIds));
    }),
  );
  return encodeMessage(pbf => encodedWays.forEach(way => pbf.writeBytesField(3, way)));
}

function encodeDataBlocks<Element>(
  elements: Element[],
  encodeGroup: (group: Element[], indexString: StringIndexer) => Uint8Array,
): Buffer[] {
  const blocks: Buffer[] = [];
  for (const batch of splitIntoBatches(elements, ELEMENTS_PER_BLOCK)) {
    const strings = [''];
    const group = encodeGroup(batch, text =>
      strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1,
    );
    const stringTable = encodeMessage(pbf =>
      strings.forEach(text => pbf.writeStringField(1, text)),
    );
    const primitiveBlock = encodeMessage(pbf => {
      pbf.writeBytesField(1, stringTable);
      pbf.writeBytesField(2, group);
    });
    blocks.push(encodeFileBlock('OSMData', primitiveBlock));
  }
  return blocks;
}

/** Encodes `taggedWays` as an .osm.pbf file in which points with equal coordinates are one node. */
export function encodeOsmPbf(taggedWays: TaggedWay[]): Buffer {
  const nodesByPosition = new Map<string, PbfNode>();
  const ways = taggedWays.map(({tags, points}, index) => ({
    id: index + 1,
    tags,
    nodeIds: points.map(point => {
      const lat = Math.round(point.lat * UNITS_PER_DEGREE);
      const lon = Math.round(point.lon * UNITS_PER_DEGREE);
      const position = `${lat},${lon}`;
      if (!nodesByPosition.has(position)) {
        nodesByPosition.set(position, {
          id: nodesByPosition.size + 1,
          lat,
          lon,
          tags: point.tags ?? {},
        });
      }
      return nodesByPosition.get(position)!.id;
    }),
  }));
  const headerBlock = encodeMessage(pbf => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    pbf.writeStringField(4, 'DenseNodes');
  });
  return Buffer.concat([
    encodeFileBlock('OSMHeader', headerBlock),
    ...encodeDataBlocks([...nodesByPosition.values()], encodeNodeGroup),
    ...encodeDataBlocks(ways, encodeWayGroup),
  ]);
}
