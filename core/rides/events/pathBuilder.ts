import {measureChordM} from '../../geo/vector';
import type {Leg} from '../filter/estimateMotion';
import type {SmoothedFix} from '../filter/smoothPositions';
import {NODE_SPACING_M, type Path} from './path';

const INITIAL_CAPACITY = 1024;
const GROWTH_FACTOR = 4;
const COLUMN_NAMES = ['x', 'y', 'z', 't', 'heightM', 'sectionEndIndex'] as const;

export interface PathBuilder {
  /** Can be searched once its last section has ended. */
  readonly path: Path;
  addLeg(leg: Leg, heightM: number): void;
  endSection(): void;
}

function createPath(capacity: number): Path {
  return {
    nodeCount: 0,
    x: new Float64Array(capacity),
    y: new Float64Array(capacity),
    z: new Float64Array(capacity),
    t: new Float64Array(capacity),
    heightM: new Float32Array(capacity),
    sectionEndIndex: new Int32Array(capacity),
  };
}

function growPath(path: Path): void {
  const larger = createPath(GROWTH_FACTOR * path.nodeCount);
  COLUMN_NAMES.forEach(name => larger[name].set(path[name]));
  Object.assign(path, larger, {nodeCount: path.nodeCount});
}

/** Appends the point at `fraction` of the way from `start` to `end`. */
function appendNode(
  path: Path,
  start: SmoothedFix,
  end: SmoothedFix,
  fraction: number,
  heightM: number,
): void {
  const index = path.nodeCount;
  if (index === path.x.length) {
    growPath(path);
  }
  path.x[index] = start.x + (end.x - start.x) * fraction;
  path.y[index] = start.y + (end.y - start.y) * fraction;
  path.z[index] = start.z + (end.z - start.z) * fraction;
  path.t[index] = start.t + (end.t - start.t) * fraction;
  path.heightM[index] = heightM;
  path.nodeCount += 1;
}

export function createPathBuilder(): PathBuilder {
  const path = createPath(INITIAL_CAPACITY);
  let sectionStartIndex = 0;
  let previous: SmoothedFix | undefined;
  let lastMovingFix: SmoothedFix | undefined;
  let previousHeightM = 0;
  let nextNodeOffsetM = 0;

  function addNodes(start: SmoothedFix, end: SmoothedFix, endHeightM: number): void {
    const lengthM = measureChordM(start, end);
    let offsetM = nextNodeOffsetM;
    for (; offsetM < lengthM; offsetM += NODE_SPACING_M) {
      const fraction = offsetM / lengthM;
      const heightM = previousHeightM + (endHeightM - previousHeightM) * fraction;
      appendNode(path, start, end, fraction, heightM);
    }
    nextNodeOffsetM = offsetM - lengthM;
    lastMovingFix = end;
  }

  function endSection(): void {
    // Rounds the section's length to the nearest node.
    if (lastMovingFix && nextNodeOffsetM < NODE_SPACING_M / 2) {
      appendNode(path, lastMovingFix, lastMovingFix, 0, previousHeightM);
    }
    path.sectionEndIndex.fill(path.nodeCount - 1, sectionStartIndex, path.nodeCount);
    sectionStartIndex = path.nodeCount;
    lastMovingFix = undefined;
    nextNodeOffsetM = 0;
  }

  return {
    path,
    endSection,
    addLeg({end, motion}, heightM) {
      const hasJumped =
        previous &&
        measureChordM(previous, end) > end.lineLengthM - previous.lineLengthM + NODE_SPACING_M;
      if (motion === 'start' || motion === 'gap' || hasJumped) {
        endSection();
      } else if (previous && motion === 'moving') {
        addNodes(previous, end, heightM);
      }
      previous = end;
      previousHeightM = heightM;
    },
  };
}
