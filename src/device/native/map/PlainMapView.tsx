import {clamp} from '@roostline/core/math/clamp';
import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Polyline} from 'react-native-svg';
import type {MapCamera, MapViewProps} from '../../mapView';
import {PlainMarker} from './PlainMarker';
import {PlainTileLayer} from './PlainTileLayer';
import {
  type ViewSize,
  type Viewport,
  fromScreenPoint,
  resolveCamera,
  toScreenPoint,
} from './viewport';

const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

/**
 * A map made of images and SVG, always north-up, for a build that cannot use the system's map view.
 */
export function PlainMapView({
  layer,
  tileCacheDirectory,
  isOffline = false,
  camera,
  size,
  lines = [],
  markers = [],
  isInteractive = true,
  onPress,
  onPan,
  onViewportChange,
}: MapViewProps & {size: ViewSize}): ReactElement {
  const [viewport, setViewport] = useState<Viewport>({center: {lat: 0, lon: 0}, zoom: MIN_ZOOM});
  const pannedCamera = useRef<MapCamera>(undefined);

  useEffect(() => {
    if (camera && camera !== pannedCamera.current) {
      setViewport(current => resolveCamera(camera, size, current.zoom) ?? current);
    }
  }, [camera, size]);
  const reportViewport = useEffectEvent(() => onViewportChange?.(viewport));
  useEffect(() => {
    reportViewport();
  }, [viewport]);

  function startGesture(): void {
    pannedCamera.current = camera;
    onPan?.();
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(event => onPress?.(fromScreenPoint(event, viewport, size)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart(startGesture)
    .onChange(({changeX, changeY}) =>
      setViewport(current => ({
        ...current,
        center: fromScreenPoint(
          {x: size.width / 2 - changeX, y: size.height / 2 - changeY},
          current,
          size,
        ),
      })),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart(startGesture)
    .onChange(({scaleChange}) =>
      setViewport(current => ({
        ...current,
        zoom: clamp(current.zoom + Math.log2(scaleChange), MIN_ZOOM, MAX_ZOOM),
      })),
    );

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, styles.surface]}>
          {layer && tileCacheDirectory !== undefined && (
            <PlainTileLayer
              // Tiles that failed to load try again once the connection changes.
              key={`${layer.id}-${isOffline}`}
              layer={layer}
              directory={tileCacheDirectory}
              isOffline={isOffline}
              viewport={viewport}
              size={size}
            />
          )}
          <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
            {lines.map(({id, points, color, width, isDashed}) => (
              <Polyline
                key={id}
                points={points
                  .map(point => toScreenPoint(point, viewport, size))
                  .flatMap(({x, y}) => [Math.round(x), Math.round(y)])}
                fill="none"
                stroke={color}
                strokeWidth={width}
                strokeLinecap="round"
                strokeLinejoin="round"
                strokeDasharray={isDashed ? [width * 1.5, width * 2.5] : undefined}
              />
            ))}
          </Svg>
        </View>
      </GestureDetector>
      {markers.map(marker => (
        <PlainMarker key={marker.id} viewport={viewport} viewSize={size} {...marker} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({surface: {pointerEvents: 'box-only'}});
