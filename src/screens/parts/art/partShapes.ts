import type {PathProps} from 'react-native-svg';
import {colors} from '../../../theme';
import {illustrationColors} from '../../../theme/illustration';
import {buildCircle, buildRays, fillPath, strokePath} from './shapeBuilders';

const {metal, tire, engine, engineShade, plate} = illustrationColors;
const {accent, inset} = colors;

/**
 * Drawings for common parts that look unlike their category's. The first pattern that matches the
 * name wins.
 */
const PART_SHAPES: [pattern: RegExp, shapes: PathProps[]][] = [
  [
    /\b(spray|lube|cleaner|grease)\b/i,
    [
      fillPath('M29 6h5v6h-5Z', plate),
      fillPath('M21 21q0-8 11-8t11 8v37H21Z', metal),
      fillPath('M21 28h22v21H21Z', accent),
      strokePath('M26 35h12M26 41h7', inset, 2.5),
      strokePath('M42 7l7-3M44 10l8 1', tire, 2),
    ],
  ],
  [
    /\bchain\b(?! (guide|slider|roller|breaker|tool))/i,
    [
      strokePath('M24 40l16-16', tire, 11),
      strokePath('M12 52l12-12M40 24l12-12', accent, 11),
      strokePath('M12 52h.1M24 40h.1M40 24h.1M52 12h.1', accent, 15),
      strokePath('M12 52h.1M24 40h.1M40 24h.1M52 12h.1', inset, 5.5),
    ],
  ],
  [
    /\bclutch (plate|kit)/i,
    [
      {...strokePath(buildRays(12, 22, 29), metal, 6), strokeLinecap: 'butt'},
      strokePath(buildCircle(20), accent, 10),
      strokePath(buildRays(24, 15.5, 24.5), inset, 1.2),
    ],
  ],
  [
    /\bspark plug/i,
    [
      strokePath('M32 5v6M36 53v6h-5', metal, 2.8),
      fillPath('M29 12h6l2 17H27Z', plate),
      strokePath('M28 19h8M27.5 23h9', accent, 2),
      fillPath('M23 30h18v8H23Z', metal),
      fillPath('M27 40h10v12H27Z', tire),
      strokePath('M26 44l12-2M26 48l12-2M26 52l12-2', inset, 1.2),
    ],
  ],
  [
    /\bbrake pads?\b/i,
    [
      fillPath('M8 14q24-11 48 0l-5 14H13ZM8 41q24-11 48 0l-5 14H13Z', tire),
      fillPath('M18 15q14-4 28 0l-2 9H20ZM18 42q14-4 28 0l-2 9H20Z', accent),
      strokePath('M32 12v13M32 39v13M12.5 17h.1M51.5 17h.1M12.5 44h.1M51.5 44h.1', inset, 2.5),
    ],
  ],
  [
    /\b(bearing|crank)/i,
    [
      strokePath(buildCircle(23.5), metal, 6),
      strokePath(buildRays(10, 16, 16.1), accent, 7),
      strokePath(buildCircle(9.5), tire, 4.5),
    ],
  ],
  [
    /\b(seal|gasket|shim)/i,
    [
      strokePath(buildCircle(16, 24, 25), tire, 7),
      strokePath(buildCircle(16, 40, 39), inset, 10),
      strokePath(buildCircle(16, 40, 39), accent, 6),
    ],
  ],
  [
    /\b(oil|fuel) filter/i,
    [
      fillPath('M18 16h28v34H18Z', accent),
      strokePath('M22 16v34M27 16v34M32 16v34M37 16v34M42 16v34', engineShade, 1.3),
      strokePath('M28 8h8', engine, 5),
      strokePath('M17 14h30M17 52h30', metal, 7),
    ],
  ],
  [
    /\b(clutch|brake) lever/i,
    [
      strokePath('M20 29q7-2 13 2t23-6', accent, 6),
      fillPath(buildCircle(3.5, 56, 25), accent),
      fillPath('M8 22h12l5 8-5 14H10Z', metal),
      strokePath('M16 29h.1M15 39h.1', inset, 4.5),
    ],
  ],
  [
    /\b(tube|mousse)\b/i,
    [
      strokePath('M32 48v-9', accent, 3.5),
      strokePath(buildCircle(21.5), tire, 11),
      strokePath('M12 25a21 21 0 0 1 13-13', metal, 2.5),
    ],
  ],
];

export function findPartShapes(name: string): PathProps[] | undefined {
  return PART_SHAPES.find(([pattern]) => pattern.test(name))?.[1];
}
