import {colors} from '.';

/** Colours drawn over map tiles, which are mostly light. */
export const mapColors = {
  background: '#DCE3C3',
  route: colors.accent,
  routeCasing: colors.background,
  track: '#2563EB',
  trackCasing: colors.text,
  position: '#2563EB',
} as const;
