import type {Terrain} from '@roostline/core/tires/tireModel';

/** A knob's extent across the tread, from -1 (left shoulder) to 1 (right shoulder). */
type KnobSpan = [start: number, end: number];

/** Angles are radians around the wheel. */
interface TreadPattern {
  rowPitch: number;
  knobLength: number;
  /** How far the shoulders lead the centre, which curves a row into a scoop. */
  sweep: number;
  /** Alternating rows. Only the centre and the right half are listed. */
  rows: [KnobSpan[], KnobSpan[]];
}

export interface KnobRow {
  path: string;
  opacity: number;
}

// prettier-ignore
const PATTERNS: Record<Terrain, TreadPattern> = {
  hard: {rowPitch: 0.24, knobLength: 0.14, sweep: 0, rows: [[[0.1, 0.48], [0.68, 1]], [[-0.2, 0.2], [0.4, 0.8]]]},
  intermediate: {rowPitch: 0.29, knobLength: 0.15, sweep: 0.04, rows: [[[-0.2, 0.2], [0.7, 1.03]], [[0.2, 0.58]]]},
  soft: {rowPitch: 0.36, knobLength: 0.14, sweep: 0.16, rows: [[[0.12, 0.44], [0.74, 1.08]], [[-0.18, 0.18], [0.48, 0.76]]]},
  sand: {rowPitch: 0.23, knobLength: 0.1, sweep: 0.4, rows: [[[-0.7, 0.7]], [[0.84, 1.08]]]},
  mud: {rowPitch: 0.34, knobLength: 0.12, sweep: 0.08, rows: [[[-0.1, 0.1], [0.84, 1.12]], [[0.36, 0.56]]]},
};

// The tire is seen head-on, in a 100 × 100 box.
const CENTER = {x: 50, y: 49};
const HALF_WIDTH = 24;
const CROWN_RADIUS = 42;
const SHOULDER_DROP = 9;
const MAX_ROW_ANGLE = 1.3;
const EDGE_FRACTIONS = [0, 0.17, 0.33, 0.5, 0.67, 0.83, 1];

function projectPoint(across: number, angle: number): string {
  const x = CENTER.x + across * HALF_WIDTH * (0.8 + 0.2 * Math.cos(angle));
  const y = CENTER.y + (CROWN_RADIUS - SHOULDER_DROP * across ** 2) * Math.sin(angle);
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

function buildKnobPath([start, end]: KnobSpan, rowAngle: number, pattern: TreadPattern): string {
  const projectEdge = (angle: number): string[] =>
    EDGE_FRACTIONS.map(fraction => {
      const across = start + (end - start) * fraction;
      return projectPoint(across, angle - pattern.sweep * across ** 2);
    });
  const topEdge = projectEdge(rowAngle - pattern.knobLength / 2);
  const bottomEdge = projectEdge(rowAngle + pattern.knobLength / 2).reverse();
  return `M${[...topEdge, ...bottomEdge].join('L')}Z`;
}

function mirrorKnobs(spans: KnobSpan[]): KnobSpan[] {
  const leftSpans = spans
    .filter(([start]) => start > 0)
    .map(([start, end]): KnobSpan => [-end, -start]);
  return [...leftSpans, ...spans];
}

/** Rows fade as they curve away from the viewer. */
export function buildKnobRows(terrain: Terrain): KnobRow[] {
  const pattern = PATTERNS[terrain];
  const [evenRow, oddRow] = pattern.rows;
  const rowsPerSide = Math.floor(MAX_ROW_ANGLE / pattern.rowPitch);
  return Array.from({length: 2 * rowsPerSide + 1}, (_, index) => {
    const angle = (index - rowsPerSide) * pattern.rowPitch;
    const spans = mirrorKnobs(index % 2 === 0 ? evenRow : oddRow);
    return {
      path: spans.map(span => buildKnobPath(span, angle, pattern)).join(''),
      opacity: 0.25 + 0.75 * Math.cos(angle),
    };
  });
}
