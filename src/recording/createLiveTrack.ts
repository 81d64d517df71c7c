import type {GeoPoint} from '@roostline/core/geo/point';
import {simplifyLine} from '@roostline/core/geo/simplifyLine';
import type {RideSample} from '@roostline/core/rides/analysis';
import {type CoverageGrid, createCoverageGrid} from './createCoverageGrid';

export const MAX_TAIL_POINTS = 30;
const MAX_CHUNK_POINTS = 500;
const SIMPLIFY_TOLERANCE_M = 2;

export interface TrackChunk {
  points: readonly GeoPoint[];
  /** Travel with no signal. */
  isGap: boolean;
}

/**
 * The drawn track: immutable chunks, and a short tail that alone changes with each fix. A stretch
 * over ground that is drawn already is dropped, so lapping one circuit all day adds nothing to
 * draw.
 */
export interface LiveTrack {
  addSample(sample: RideSample): void;
  getChunks(): readonly TrackChunk[];
  getTail(): readonly RideSample[];
}

export function createLiveTrack(): LiveTrack {
  let chunks: readonly TrackChunk[] = [];
  let tail: RideSample[] = [];
  let coverage: CoverageGrid | undefined;

  function freezeTail(): void {
    const [first] = tail;
    if (!first || tail.length < 2 || coverage?.coversLine(tail)) {
      return;
    }
    const points = simplifyLine(tail, SIMPLIFY_TOLERANCE_M);
    coverage ??= createCoverageGrid(first);
    coverage.addLine(points);

    const last = chunks.at(-1);
    const extendsLast =
      last && !last.isGap && last.points.at(-1) === first && last.points.length < MAX_CHUNK_POINTS;
    chunks = extendsLast
      ? [...chunks.slice(0, -1), {points: [...last.points, ...points.slice(1)], isGap: false}]
      : [...chunks, {points, isGap: false}];
  }

  return {
    addSample(sample) {
      const previous = tail.at(-1);
      const isConnected = sample.motion !== 'start' && sample.motion !== 'gap';
      if (isConnected) {
        tail.push(sample);
      }
      if (!isConnected || tail.length >= MAX_TAIL_POINTS) {
        freezeTail();
        tail = [sample];
      }
      if (previous && sample.motion === 'gap') {
        chunks = [...chunks, {points: [previous, sample], isGap: true}];
      }
    },
    getChunks: () => chunks,
    getTail: () => tail,
  };
}
