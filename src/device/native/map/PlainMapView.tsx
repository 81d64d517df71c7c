import {clamp} from '@roostline/core/math/clamp';
import {type ReactElement, useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Svg, {Polyline} from 'react-native-svg';
import type {MapViewProps} from '../../mapView';
import {PlainMarker} from './PlainMarker';
import {
  type ViewSize,
  type Viewport,
  fitViewport,
  fromScreenPoint,
  toScreenPoint,
} from './viewport';

const MIN_ZOOM = 2;
const MAX_ZOOM = 20;

/** Lines and markers on a plain background, always north-up, for a phone with no map provider. */
export function PlainMapView({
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

  useEffect(() => {
    if (camera?.kind === 'center') {
      setViewport(current => ({center: camera.point, zoom: camera.zoom ?? current.zoom}));
    } else if (camera) {
      setViewport(current => fitViewport(camera, size) ?? current);
    }
  }, [camera, size]);
  const reportViewport = useEffectEvent(() => onViewportChange?.(viewport));
  useEffect(() => {
    reportViewport();
  }, [viewport]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(event => onPress?.(fromScreenPoint(event, viewport, size)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isInteractive)
    .onStart(() => onPan?.())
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
    .onChange(({scaleChange}) =>
      setViewport(current => ({
        ...current,
        zoom: clamp(current.zoom + Math.log2(scaleChange), MIN_ZOOM, MAX_ZOOM),
      })),
    );

  return (
    <>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}>
        <View collapsable={false} pointerEvents="box-only" style={StyleSheet.absoluteFill}>
          <Svg width={size.width} height={size.height}>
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
