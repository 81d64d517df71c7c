import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../../theme';
import {Photo} from './Photo';

interface PhotoThumbnailProps {
  photoUrl: string | undefined;
  label: string;
  width: number;
  /** Shown without a photo, and while the photo cannot be loaded. */
  fallback?: ReactElement;
}

/** A rounded 4:3 frame. */
export function PhotoThumbnail({
  photoUrl,
  label,
  width,
  fallback,
}: PhotoThumbnailProps): ReactElement {
  return (
    <View style={[styles.frame, {width, height: width * 0.75}]}>
      {photoUrl ? <Photo photoUrl={photoUrl} label={label} fallback={fallback} /> : fallback}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
});
