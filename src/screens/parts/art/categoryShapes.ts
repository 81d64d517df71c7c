import type {Category} from '@roostline/core/catalogue/categories';
import type {PathProps} from 'react-native-svg';
import {colors} from '../../../theme';
import {illustrationColors} from '../../../theme/illustration';
import {buildCircle, buildRays, fillPath, strokePath} from './shapeBuilders';

const {metal, tire, engine, engineShade, plate} = illustrationColors;
const {accent, inset} = colors;

/** Paths from back to front. */
export const CATEGORY_SHAPES: Record<Exclude<Category, 'tires'>, PathProps[]> = {
  oils: [
    fillPath('M19 6h10v6H19Z', accent),
    fillPath('M15 24l5-9h14l15 9v33H15Z', metal),
    strokePath('M36 21l8 5', inset, 3.5),
    fillPath('M20 33h24v19H20Z', accent),
    fillPath('M32 37q4 5 4 7.5a4 4 0 0 1-8 0q0-2.5 4-7.5Z', inset),
  ],
  filters: [
    fillPath('M5 45a27 11 0 0 0 54 0a27 11 0 0 0-54 0Z', engine),
    fillPath('M11 42l7-25q14-10 28 0l7 25q-4 8-21 8t-21-8Z', accent),
    strokePath('M18 18q14 9 28 0', engineShade, 1.5),
    strokePath('M30 16h4', engineShade, 4),
    strokePath(
      'M22 28h.1M29 30h.1M36 30h.1M43 28h.1M18 34h.1M25 36h.1M32 37h.1M39 36h.1M46 34h.1M16 41h.1M22 43h.1M29 44h.1M36 44h.1M43 43h.1M49 41h.1',
      engineShade,
      1.8,
    ),
  ],
  engine: [
    fillPath('M29 28h6l2 18H27Z', tire),
    strokePath(buildCircle(7, 32, 51), accent, 5),
    fillPath('M17 6h30v26h-5q-10-6-20 0h-5Z', metal),
    strokePath('M16 11h32M16 16h32', engineShade, 1.8),
    fillPath(buildCircle(2.5, 32, 23), engineShade),
  ],
  drive: [
    strokePath(buildRays(22, 22, 26), accent, 3.6),
    strokePath(buildRays(6, 11, 20, 0.06), accent, 4.5),
    strokePath(buildCircle(21.5), accent, 5.5),
    strokePath(buildCircle(10), metal, 5.5),
    strokePath(buildRays(6, 10, 10.2), inset, 2.2),
  ],
  brakes: [
    strokePath(buildRays(6, 7, 17, -0.05), tire, 3.5),
    strokePath(buildCircle(7), tire, 3.5),
    strokePath(buildCircle(20), metal, 9),
    strokePath(buildRays(14, 18.5, 21.5, 0.02), inset, 1.8),
    strokePath('M41 13a21 21 0 0 1 12 16', accent, 13),
    strokePath('M43 14.5h.1M52 26h.1', inset, 4.5),
  ],
  suspension: [
    strokePath('M30 12v42', metal, 4),
    strokePath(`${buildCircle(3.5, 30, 7)}${buildCircle(3.5, 30, 57)}`, metal, 3),
    fillPath('M25 13h10v24H25Z', tire),
    strokePath('M34 15h13', tire, 4),
    strokePath('M49 16v12', metal, 9),
    strokePath('M20 24l20 3M20 31l20 3M20 38l20 3M20 45l20 3', accent, 4),
  ],
  wheels: [
    strokePath(`${buildRays(9, 5, 23, 0.14)}${buildRays(9, 5, 23, -0.14)}`, metal, 1),
    strokePath(buildCircle(26), engineShade, 5),
    strokePath(buildCircle(22.5), accent, 3.5),
    fillPath(buildCircle(5.5), metal),
    fillPath(buildCircle(1.5), inset),
  ],
  controls: [
    strokePath('M27 38v9M37 38v9', tire, 4),
    strokePath('M19 49h26', engine, 6),
    strokePath('M6 25l10 2q4 1 5 6t6 5h10q5 0 6-5t5-6l10-2', metal, 4),
    strokePath('M18 25l-3-6-9-2M46 25l3-6 9-2', tire, 2.5),
    strokePath('M6 25l8 1.6M58 25l-8 1.6', accent, 7),
    strokePath('M28 31h8', accent, 8),
  ],
  exhaust: [
    strokePath('M24 38l-10 6q-7 5-5 12', tire, 6),
    strokePath('M52 19l6-4', tire, 5),
    fillPath('M19 33l26-19 9 1 2 12-28 18-7-3Z', metal),
    fillPath('M45 14l9 1 2 12-3 2Z', engine),
    fillPath('M30 25l6-4.4 9 13.6-6 3.8Z', accent),
  ],
  bodywork: [
    fillPath('M3 15l27 7-3 7Z', accent),
    fillPath('M12 26l21 4-5 15-9-3Z', plate),
    strokePath('M20 31l6 1-4 7', inset, 2.2),
    fillPath('M29 27l19-9 13 6-6 14 2 10-9-9-7-6Z', accent),
    strokePath('M16 18l18 4 12-6', tire, 5.5),
    strokePath('M45 28l9-2M49 33l3-1', inset, 2.2),
  ],
  workshop: [
    strokePath('M12 12l26 26', tire, 3.5),
    strokePath('M40 40l12 12', accent, 10),
    strokePath('M13 51l30-30', metal, 8),
    fillPath(buildCircle(10, 45, 19), metal),
    strokePath('M46 18l10-10', inset, 8),
    strokePath('M13.5 50.5h.1', inset, 3.5),
  ],
};
