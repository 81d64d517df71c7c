import {scaleBand, scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Line, Rect, Text as SvgText} from 'react-native-svg';
import {colors} from '../../theme';
import {axisTextProps} from './ChartPlot';
import {useLayoutWidth} from './useLayoutWidth';

const MARGINS = {top: 8, bottom: 20, left: 32};
const MIN_BAR_HEIGHT = 2;
const TICK_COUNT = 2;

export interface Bar {
  value: number;
  /** Shown under the bar. Label only every few bars if they are narrow. */
  label?: string;
  isHighlighted?: boolean;
}

export interface BarChartProps {
  /** What a screen reader says in place of the chart. */
  label: string;
  bars: readonly Bar[];
  unit: string;
  height?: number;
}

export function BarChart({label, bars, unit, height = 92}: BarChartProps): ReactElement {
  const [width, onLayout] = useLayoutWidth();
  const baselineY = height - MARGINS.bottom;
  const xScale = scaleBand(bars.keys(), [MARGINS.left, width]).paddingInner(0.28);
  const yScale = scaleLinear(
    [0, Math.max(1, ...bars.map(bar => bar.value))],
    [baselineY, MARGINS.top],
  );

  function renderBar(bar: Bar, index: number): ReactElement {
    const x = xScale(index) ?? 0;
    const barHeight = Math.max(MIN_BAR_HEIGHT, baselineY - yScale(bar.value));
    // A word centred under the last bar would run past the edge.
    const isEndAligned = index === bars.length - 1 && (bar.label ?? '').length > 1;
    return (
      <G key={index}>
        <Rect
          x={x}
          y={baselineY - barHeight}
          width={xScale.bandwidth()}
          height={barHeight}
          rx={Math.min(4, barHeight / 2)}
          fill={bar.isHighlighted ? colors.accent : colors.chartBar}
        />
        {bar.label !== undefined && (
          <SvgText
            {...axisTextProps}
            x={isEndAligned ? width : x + xScale.bandwidth() / 2}
            y={height - 4}
            textAnchor={isEndAligned ? 'end' : 'middle'}>
            {bar.label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout} style={{height}}>
      {width > 0 && (
        <Svg width={width} height={height} style={styles.plot}>
          {yScale.ticks(TICK_COUNT).map(tick => (
            <G key={tick}>
              <Line
                x1={MARGINS.left}
                x2={width}
                y1={yScale(tick)}
                y2={yScale(tick)}
                stroke={colors.divider}
              />
              <SvgText {...axisTextProps} x={0} y={yScale(tick) + 4}>
                {`${tick} ${unit}`}
              </SvgText>
            </G>
          ))}
          {bars.map(renderBar)}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({plot: {position: 'absolute'}});
