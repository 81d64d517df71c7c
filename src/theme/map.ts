import {colors} from '.';

/** Colours drawn over map tiles, which are mostly light. */
export const mapColors = {
  background: '#DCE3C3',
  route: colors.accent,
  routeCasing: colors.background,
  inactiveRoute: '#C9CCE0',
  wayBack: '#DC2626',
  track: '#2563EB',
  trackCasing: colors.text,
  position: '#2563EB',
  positionHalo: '#2563EB38',
  creditBackground: '#081041D9',
} as const;
