import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

const DRAG_THRESHOLD = 6;
const SCROLL_THRESHOLD = 14;

export interface SliderSurfaceProps extends Pick<ViewProps, 'children' | 'style' | 'onLayout'> {
  label: string;
  /** The current position, from 0 to 1. */
  fraction: number;
  valueText: string;
  /** Receives the x of a tap or horizontal drag, relative to this view. */
  onPoint: (x: number) => void;
  /** Receives a screen reader's increment or decrement. */
  onStep: (direction: 1 | -1) => void;
}

/**
 * The input side of a horizontal slider. A vertical drag is left to the surrounding scroll view.
 */
export function SliderSurface({
  label,
  fraction,
  valueText,
  onPoint,
  onStep,
  ...viewProps
}: SliderSurfaceProps): ReactElement {
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onUpdate(event => onPoint(event.x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SCROLL_THRESHOLD)
    .onStart(event => onPoint(event.x));
  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        // iOS does not map `role="slider"` to the adjustable trait.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(fraction * 100)}
        aria-valuetext={valueText}
        accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
        onAccessibilityAction={event =>
          onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        {...viewProps}
      />
    </GestureDetector>
  );
}
