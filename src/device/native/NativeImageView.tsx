import {Image} from 'expo-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {ImageViewProps} from '../imageView';
import {toFileUrl} from './files';

export function NativeImageView({source, label, fit, onError}: ImageViewProps): ReactElement {
  const isLocal = 'path' in source;
  return (
    <Image
      source={
        isLocal
          ? {uri: toFileUrl(source.path)}
          : {uri: source.url, headers: source.headers, cacheKey: source.cacheKey}
      }
      cachePolicy={isLocal ? 'memory' : 'memory-disk'}
      contentFit={fit}
      accessibilityLabel={label}
      onError={() => onError?.()}
      style={StyleSheet.absoluteFill}
    />
  );
}

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}
