import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {colors, radii} from '../theme';

export interface ThumbnailFrameProps extends Omit<ViewProps, 'style'> {
  size: number;
}

export function ThumbnailFrame({size, ...props}: ThumbnailFrameProps): ReactElement {
  return <View style={[styles.frame, {width: size, height: size}]} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
});
