/* eslint-disable no-bitwise -- integer hashing */

export interface PointLinks {
  /** For each point, its node: the index of the first point with the same coordinates. */
  nodes: Uint32Array;
  /** For each point, the next point of the same node, as a circular list. */
  nextInNode: Uint32Array;
}

const EMPTY_SLOT = -1;

/**
 * Uses an open-addressing table because a Map holds neither 64-bit keys nor a large region's
 * points.
 */
export function linkEqualPoints(coordinates: Int32Array): PointLinks {
  const pointCount = coordinates.length / 2;
  const nodes = new Uint32Array(pointCount);
  const nextInNode = new Uint32Array(pointCount);
  const slots = new Int32Array(pointCount * 2 + 1).fill(EMPTY_SLOT);

  function findSlot(lat: number, lon: number): number {
    let slot = ((Math.imul(lat, 0x9e3779b1) ^ Math.imul(lon, 0x85ebca6b)) >>> 1) % slots.length;
    for (let node = slots[slot]!; node !== EMPTY_SLOT; node = slots[slot]!) {
      if (coordinates[node * 2] === lat && coordinates[node * 2 + 1] === lon) {
        break;
      }
      slot = (slot + 1) % slots.length;
    }
    return slot;
  }

  for (let index = 0; index < pointCount; index += 1) {
    const slot = findSlot(coordinates[index * 2]!, coordinates[index * 2 + 1]!);
    const node = slots[slot] === EMPTY_SLOT ? index : slots[slot]!;
    slots[slot] = node;
    nodes[index] = node;
    nextInNode[index] = nextInNode[node]!;
    nextInNode[node] = index;
  }
  return {nodes, nextInNode};
}
