import {colors} from './index';

const ORANGE = '#F97316';
const BLUE = '#3B82F6';
const RED = '#EF4444';

const COLORS_BY_MAKE = new Map([
  ['ktm', ORANGE],
  ['yamaha', BLUE],
  ['sherco', BLUE],
  ['tm', '#38BDF8'],
  ['honda', RED],
  ['gasgas', RED],
  ['beta', RED],
  ['fantic', RED],
  ['rieju', RED],
  ['ducati', RED],
  ['kawasaki', '#65D22A'],
  ['husqvarna', '#DDE3F5'],
]);

/** The colour of the plastics in the illustration of a bike that has no photo. */
export function getMakeColor(make: string): string {
  return COLORS_BY_MAKE.get(make.toLowerCase().replace(/[^a-z]/g, '')) ?? colors.accent;
}
