import type {PlanePoint} from '@roostline/core/geo/projection';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {MapMarker} from '../../mapView';
import {type ViewSize, type Viewport, fromScreenPoint, toScreenPoint} from './viewport';

const NO_OFFSET: PlanePoint = {x: 0, y: 0};

interface PlainMarkerProps extends MapMarker {
  viewport: Viewport;
  viewSize: ViewSize;
}

export function PlainMarker({
  point,
  content,
  size,
  label,
  onPress,
  onDragEnd,
  viewport,
  viewSize,
}: PlainMarkerProps): ReactElement {
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const {x, y} = toScreenPoint(point, viewport, viewSize);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(() => onPress?.());
  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(onDragEnd !== undefined)
    .onUpdate(event => setDragOffset({x: event.translationX, y: event.translationY}))
    .onEnd(event => {
      setDragOffset(NO_OFFSET);
      onDragEnd?.(
        fromScreenPoint({x: x + event.translationX, y: y + event.translationY}, viewport, viewSize),
      );
    });

  const frame = {
    left: x + dragOffset.x - size / 2,
    top: y + dragOffset.y - size / 2,
    width: size,
    height: size,
  };
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        collapsable={false}
        accessible={label !== undefined}
        role={onPress ? 'button' : 'img'}
        aria-label={label}
        pointerEvents={onPress || onDragEnd ? 'box-only' : 'none'}
        style={[styles.marker, frame]}>
        {content}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  marker: {position: 'absolute', alignItems: 'center', justifyContent: 'center'},
});
