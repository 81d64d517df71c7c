import type {ReactElement} from 'react';
import {
  Text as NativeText,
  PixelRatio,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {type ColorName, type TextVariant, colors, typography} from '../theme';
import {createTokenStyles} from './createTokenStyles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  maxFontSizeMultiplier?: number;
}

/** Text of 22 points and more is legible already, so large system text scales it less. */
function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= 22 ? 1.2 : 2;
}

/**
 * Adds a point of height without moving the layout. Fitting shrinks the font but not the line
 * height, so in a frame rounded to just under one line it would shrink the font to 4 points.
 */
function getFittingStyle(variant: TextVariant, maxFontScale: number): TextStyle {
  const fontScale = Math.min(PixelRatio.getFontScale(), maxFontScale);
  return {minHeight: typography[variant].lineHeight * fontScale + 1, marginBottom: -1};
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier = getMaxFontScale(variant),
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && {textAlign: align},
        props.adjustsFontSizeToFit && getFittingStyle(variant, maxFontSizeMultiplier),
        style,
      ]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = createTokenStyles(colors, color => ({color}));
