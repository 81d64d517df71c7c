import type {ReactElement} from 'react';
import {Text as NativeText, StyleSheet, type TextProps as NativeTextProps} from 'react-native';
import {type ColorName, type TextVariant, colors, typography} from '../theme';
import {createTokenStyles} from './createTokenStyles';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

/** Text of 22 points and more is legible already, so large system text scales it less. */
function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= 22 ? 1.2 : 2;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[variantStyles[variant], colorStyles[color], align && {textAlign: align}, style]}
      {...props}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const colorStyles = createTokenStyles(colors, color => ({color}));
