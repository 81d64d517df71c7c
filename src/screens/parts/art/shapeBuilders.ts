import type {PathProps} from 'react-native-svg';

// Coordinates are in a 64 × 64 box, whose centre is the default origin.

export function fillPath(d: string, color: string): PathProps {
  return {d, fill: color, stroke: color, strokeWidth: 2};
}

export function strokePath(d: string, color: string, strokeWidth: number): PathProps {
  return {d, fill: 'none', stroke: color, strokeWidth, strokeLinecap: 'round'};
}

export function buildCircle(radius: number, x = 32, y = 32): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function getPolarPoint(radius: number, turns: number): string {
  const angle = 2 * Math.PI * turns;
  return `${(32 + radius * Math.cos(angle)).toFixed(1)} ${(32 + radius * Math.sin(angle)).toFixed(1)}`;
}

/** Lines around the centre. `twist` is the turn fraction between a line's two ends. */
export function buildRays(
  count: number,
  innerRadius: number,
  outerRadius: number,
  twist = 0,
): string {
  return Array.from(
    {length: count},
    (_, index) =>
      `M${getPolarPoint(innerRadius, index / count)}L${getPolarPoint(outerRadius, index / count + twist)}`,
  ).join('');
}
