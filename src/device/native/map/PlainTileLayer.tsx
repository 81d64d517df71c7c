import type {MapLayer} from '@roostline/core/api/config';
import {buildTileUrl} from '@roostline/core/routes/corridor';
import {type ReactElement, memo, useState} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {useDevices} from '../../devices';
import type {ImageSource} from '../../imageView';
import {type Tile, getTileKey, listVisibleTiles} from './tileGrid';
import type {ViewSize, Viewport} from './viewport';

/** How many zoom levels further out a missing tile may be enlarged from. */
const FALLBACK_LEVEL_COUNTS = [1, 2, 3, 4];

interface PlainTileProps extends Tile {
  urlTemplate: string;
  directory: string;
  isOffline: boolean;
}

interface TileImage {
  source: ImageSource;
  levelCount: number;
}

/**
 * In order of preference: the downloaded tile, the provider's, then downloaded tiles further out.
 */
function listTileImages({urlTemplate, directory, isOffline, ...tile}: PlainTileProps): TileImage[] {
  const url = buildTileUrl(urlTemplate, getTileKey(tile));
  const getStoredImage = (levelCount: number): TileImage => ({
    source: {path: `${directory}/${getTileKey(tile, levelCount)}`},
    levelCount,
  });
  return [
    getStoredImage(0),
    ...(isOffline ? [] : [{source: {url, headers: {}, cacheKey: url}, levelCount: 0}]),
    ...FALLBACK_LEVEL_COUNTS.map(getStoredImage),
  ];
}

/** Sizes and shifts a covering tile's image so that the part for `tile` fills the parent. */
function getImageFrame({x, y}: Tile, levelCount: number): ViewStyle {
  const scale = 2 ** levelCount;
  return {
    position: 'absolute',
    left: `${-100 * (x % scale)}%`,
    top: `${-100 * (y % scale)}%`,
    width: `${100 * scale}%`,
    height: `${100 * scale}%`,
  };
}

const PlainTile = memo(function PlainTileView(props: PlainTileProps): ReactElement | null {
  const {ImageView} = useDevices();
  const [imageIndex, setImageIndex] = useState(0);
  const image = listTileImages(props)[imageIndex];
  return image ? (
    <View style={getImageFrame(props, image.levelCount)}>
      <ImageView
        key={imageIndex}
        source={image.source}
        label=""
        fit="cover"
        onError={() => setImageIndex(imageIndex + 1)}
      />
    </View>
  ) : null;
});

interface PlainTileLayerProps extends Pick<PlainTileProps, 'directory' | 'isOffline'> {
  layer: MapLayer;
  viewport: Viewport;
  size: ViewSize;
}

export function PlainTileLayer({
  layer,
  viewport,
  size,
  ...tileProps
}: PlainTileLayerProps): ReactElement[] {
  const {urlTemplate} = layer;
  if (urlTemplate === undefined) {
    return [];
  }
  return listVisibleTiles(viewport, size, layer).map(({frame, ...tile}) => (
    <View key={getTileKey(tile)} style={[styles.tile, frame]}>
      <PlainTile urlTemplate={urlTemplate} {...tile} {...tileProps} />
    </View>
  ));
}

const styles = StyleSheet.create({tile: {position: 'absolute', overflow: 'hidden'}});
