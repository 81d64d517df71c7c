import type {GeoPoint} from '@roostline/core/geo/point';
import {type ReactElement, memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {type LatLng, Marker, Polyline} from 'react-native-maps';
import type {MapLine, MapMarker} from '../../mapView';

const CENTER_ANCHOR = {x: 0.5, y: 0.5};
const MARKER_RENDER_MS = 500;

export function toLatLng({lat, lon}: GeoPoint): LatLng {
  return {latitude: lat, longitude: lon};
}

export function toGeoPoint({latitude, longitude}: LatLng): GeoPoint {
  return {lat: latitude, lon: longitude};
}

/** Memoised, because any new `coordinates` array rebuilds the native line. */
export const PlatformLine = memo(function PlatformLineView({
  points,
  color,
  width,
  isDashed,
  zIndex,
}: MapLine & {zIndex: number}): ReactElement {
  return (
    <Polyline
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={isDashed ? [width * 1.5, width * 2.5] : undefined}
      zIndex={zIndex}
    />
  );
});

export function PlatformMarker({
  point,
  content,
  size,
  label,
  onPress,
  onDragEnd,
  zIndex,
}: MapMarker & {zIndex: number}): ReactElement {
  // Android re-rasterises a tracked marker on every frame, so tracking ends once new content is
  // drawn.
  const [renderedContent, setRenderedContent] = useState<ReactElement>();
  useEffect(() => {
    const timeout = setTimeout(() => setRenderedContent(content), MARKER_RENDER_MS);
    return () => clearTimeout(timeout);
  }, [content]);

  return (
    <Marker
      coordinate={toLatLng(point)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      accessibilityLabel={label}
      tracksViewChanges={renderedContent !== content}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={event => onDragEnd?.(toGeoPoint(event.nativeEvent.coordinate))}>
      <View collapsable={false} style={[styles.marker, {width: size, height: size}]}>
        {content}
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({marker: {alignItems: 'center', justifyContent: 'center'}});
