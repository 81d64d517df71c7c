import type {ReactElement, ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../theme';
import {Touchable} from './Touchable';

export interface CardProps {
  children: ReactNode;
  /** Makes the whole card one button, so it must not contain other controls. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({onPress, style, ...props}: CardProps): ReactElement {
  if (onPress) {
    return <Touchable onPress={() => onPress()} style={[styles.card, style]} {...props} />;
  }
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
