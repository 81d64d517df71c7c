/** Slowest first. Lightness rises with speed, so the order also reads without colour vision. */
export const speedColors = [
  '#5B4BF5',
  '#A233DB',
  '#E23A9A',
  '#FA654B',
  '#FDA22E',
  '#FEE640',
] as const;
