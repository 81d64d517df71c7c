import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors} from '../../theme';
import {ChartPlot, type ChartPlotProps, PLOT_MARGINS, createXScale} from './ChartPlot';
import {SliderSurface} from './SliderSurface';
import {useLayoutWidth} from './useLayoutWidth';

const CURSOR_STEP_POINTS = 12;
const CURSOR_KNOB_SIZE = 10;
const HANDLE_SIZE = 28;

/** A range of x that is picked out or faded. */
export interface ChartBand {
  fromX: number;
  toX: number;
  kind: 'highlighted' | 'dimmed';
}

export interface ChartCursor {
  /** Undefined hides the cursor until the chart is touched. */
  x: number | undefined;
  /** What a screen reader says for the current position. */
  valueText: string;
  /** Adds a grip, for a cursor that sets a value. */
  hasHandle?: boolean;
  onChange: (x: number) => void;
}

/** Memoise `line`, `area` and `xAxis`: the plot is redrawn when their identity changes. */
export interface LineChartProps extends Pick<ChartPlotProps, 'line' | 'area' | 'xAxis'> {
  label: string;
  height?: number;
  bands?: readonly ChartBand[];
  cursor?: ChartCursor;
}

export function LineChart({
  label,
  height = 150,
  bands = [],
  cursor,
  ...series
}: LineChartProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const plotProps = {...series, width, height};
  const xScale = createXScale(plotProps);

  const content = width > 0 && (
    <View aria-hidden style={styles.content}>
      <ChartPlot {...plotProps} />
      {bands.map(({fromX, toX, kind}, index) => (
        <View
          key={index}
          style={[
            styles.overlay,
            kind === 'dimmed' ? styles.dimmed : styles.highlighted,
            {left: xScale(fromX), width: xScale(toX) - xScale(fromX)},
          ]}
        />
      ))}
      {cursor?.x !== undefined && (
        <View style={[styles.overlay, styles.cursor, {left: xScale(cursor.x) - 1}]}>
          {cursor.hasHandle ? (
            <View style={styles.handle}>
              <ChevronsLeftRight size={18} color={colors.onAccent} />
            </View>
          ) : (
            <View style={styles.cursorKnob} />
          )}
        </View>
      )}
    </View>
  );

  if (!cursor) {
    return (
      <View accessible role="img" aria-label={label} onLayout={onLayout} style={{height}}>
        {content}
      </View>
    );
  }
  const {x = 0, valueText, onChange} = cursor;
  return (
    <SliderSurface
      label={label}
      fraction={x / (series.xAxis.max || 1)}
      valueText={valueText}
      onPoint={position => onChange(xScale.invert(position))}
      onStep={direction => onChange(xScale.invert(xScale(x) + direction * CURSOR_STEP_POINTS))}
      onLayout={onLayout}
      style={{height}}>
      {content}
    </SliderSurface>
  );
}

const styles = StyleSheet.create({
  // Absolute, so that the plot's fixed width does not stop the chart from shrinking on rotation.
  content: {position: 'absolute', pointerEvents: 'none'},
  overlay: {position: 'absolute', top: PLOT_MARGINS.top - 4, bottom: PLOT_MARGINS.bottom},
  highlighted: {backgroundColor: colors.text, opacity: 0.16},
  dimmed: {backgroundColor: colors.inset, opacity: 0.75},
  cursor: {width: 2, alignItems: 'center', backgroundColor: colors.text},
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    marginVertical: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: colors.text,
  },
  cursorKnob: {
    width: CURSOR_KNOB_SIZE,
    height: CURSOR_KNOB_SIZE,
    marginTop: -CURSOR_KNOB_SIZE / 2,
    borderRadius: CURSOR_KNOB_SIZE / 2,
    backgroundColor: colors.text,
  },
});
