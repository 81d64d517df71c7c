import {colors} from '../theme';

export const LOGO_SIZE = 100;

/** An R drawn as one trail, throwing roost behind it. Each stroke has round caps and no fill. */
export const logoStrokes = [
  {path: 'M43 82 54 18H69A16.5 17 0 0 1 67 52H61L80 82', width: 13, color: colors.accent},
  {path: 'M30 82Q22 77 13 76', width: 6, color: colors.text},
  {path: 'M32 69Q25 60 16 56', width: 6, color: colors.text},
  {path: 'M35 54Q32 46 26 40', width: 6, color: colors.text},
  {path: 'M6 52.5h.1M18 32.5h.1M33 27h.1', width: 6, color: colors.text},
];
