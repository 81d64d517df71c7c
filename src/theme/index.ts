import type {TextStyle} from 'react-native';

export const colors = {
  background: '#081041',
  card: '#2C2F5B',
  field: '#282F5A',
  inset: '#0E1333',
  divider: '#43477A',
  outline: '#7D81B0',
  accent: '#FED428',
  onAccent: '#111827',
  text: '#FFFFFF',
  muted: '#A0A3BD',
  ok: '#4ADE80',
  warning: '#FDBA74',
  danger: '#FCA5A5',
  info: '#7DD3FC',
  chartBar: '#565B96',
  backdrop: '#000000',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

/** Opaque backgrounds on which the same-named colour keeps a contrast of 4.5. */
export const toneBackgrounds = {
  ok: '#23454F',
  warning: '#4A4058',
  danger: '#4B3D62',
  info: '#2A426E',
  muted: colors.inset,
} as const;

export type Tone = keyof typeof toneBackgrounds;

export const spacing = {xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24} as const;
export const radii = {small: 10, card: 15, pill: 30} as const;
export const sizes = {target: 48, button: 55, ridingTarget: 64, maxContentWidth: 900} as const;

/** One file per weight: the file name on Android and the PostScript name on iOS are the same. */
export const fonts = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export const typography = {
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 18},
  body: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 21},
  bodyMedium: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 21},
  bodyStrong: {fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 21},
  subheading: {fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24},
  heading: {fontFamily: fonts.semiBold, fontSize: 18, lineHeight: 27},
  title: {fontFamily: fonts.bold, fontSize: 26, lineHeight: 36},
  figure: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 30},
  figureLarge: {fontFamily: fonts.bold, fontSize: 40, lineHeight: 50},
  figureHuge: {fontFamily: fonts.bold, fontSize: 76, lineHeight: 88},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
