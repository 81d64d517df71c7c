import {type ScaleLinear, scaleLinear} from 'd3-scale';
import {area as createArea, curveMonotoneX, line as createLine} from 'd3-shape';
import {type ReactElement, memo} from 'react';
import Svg, {G, Line, Path, Text as SvgText} from 'react-native-svg';
import {colors, fonts} from '../../theme';
import type {ChartAxis} from './chartAxes';
import type {ChartBucket, ChartSeries} from './chartSeries';

type Scale = ScaleLinear<number, number>;

/** Space for the units above the plot and for the x labels below it. */
export const PLOT_MARGINS = {top: 22, bottom: 20};
const LINE_AXIS_WIDTH = 26;
const AREA_AXIS_WIDTH = 38;
const Y_TICK_COUNT = 3;
const X_LABEL_HALF_WIDTH = 20;
// Keeps GPS noise on flat ground from filling the plot's height.
const MIN_AREA_SPAN = 40;

export const axisTextProps = {fontFamily: fonts.regular, fontSize: 11, fill: colors.muted};

export interface ChartPlotProps {
  /** Drawn in yellow from zero, against the left axis. */
  line?: ChartSeries;
  /** Drawn in blue behind the line, against the right axis. */
  area?: ChartSeries;
  xAxis: ChartAxis;
  width: number;
  height: number;
}

export function createXScale({line, area, xAxis, width}: ChartPlotProps): Scale {
  return scaleLinear()
    .domain([0, xAxis.max])
    .range([line ? LINE_AXIS_WIDTH : 4, width - (area ? AREA_AXIS_WIDTH : 4)])
    .clamp(true);
}

function getExtent({runs}: ChartSeries): [min: number, max: number] {
  return runs
    .flat()
    .reduce<[number, number]>(
      ([min, max], bucket) => [Math.min(min, bucket.min), Math.max(max, bucket.max)],
      [Infinity, -Infinity],
    );
}

function buildMeanPath({runs}: ChartSeries, xScale: Scale, yScale: Scale): string {
  const buildPath = createLine<ChartBucket>(
    bucket => xScale(bucket.x),
    bucket => yScale(bucket.mean),
  ).curve(curveMonotoneX);
  return runs.map(run => buildPath(run)).join('');
}

function buildFillPath(
  {runs}: ChartSeries,
  xScale: Scale,
  getBottom: (bucket: ChartBucket) => number,
  getTop: (bucket: ChartBucket) => number,
): string {
  const buildPath = createArea<ChartBucket>(bucket => xScale(bucket.x), getBottom, getTop).curve(
    curveMonotoneX,
  );
  return runs.map(run => buildPath(run)).join('');
}

interface LayerProps {
  series: ChartSeries;
  xScale: Scale;
  width: number;
  baselineY: number;
}

interface YAxisProps extends LayerProps {
  yScale: Scale;
  side: 'left' | 'right';
  color: string;
  hasGrid: boolean;
}

function YAxis({series, xScale, yScale, width, side, color, hasGrid}: YAxisProps): ReactElement {
  const [left, right] = xScale.range();
  const position =
    side === 'left'
      ? ({x: 0, textAnchor: 'start'} as const)
      : ({x: width, textAnchor: 'end'} as const);
  return (
    <G>
      <SvgText {...axisTextProps} {...position} y={10} fill={color}>
        {series.unit}
      </SvgText>
      {yScale.ticks(Y_TICK_COUNT).map(tick => (
        <G key={tick}>
          {hasGrid && (
            <Line
              x1={left}
              x2={right}
              y1={yScale(tick)}
              y2={yScale(tick)}
              stroke={colors.divider}
            />
          )}
          <SvgText {...axisTextProps} {...position} y={yScale(tick) + 4}>
            {tick}
          </SvgText>
        </G>
      ))}
    </G>
  );
}

function AreaLayer(props: LayerProps & {hasGrid: boolean}): ReactElement {
  const {series, xScale, baselineY} = props;
  const [min, max] = getExtent(series);
  const span = Math.max(max - min, MIN_AREA_SPAN);
  const yScale = scaleLinear([min - span * 0.15, min + span * 1.05], [baselineY, PLOT_MARGINS.top]);
  const fillPath = buildFillPath(
    series,
    xScale,
    () => baselineY,
    bucket => yScale(bucket.mean),
  );
  return (
    <G>
      <YAxis {...props} yScale={yScale} side="right" color={colors.info} />
      <Path d={fillPath} fill={colors.info} fillOpacity={0.2} />
      <Path
        d={buildMeanPath(series, xScale, yScale)}
        fill="none"
        stroke={colors.info}
        strokeOpacity={0.7}
        strokeWidth={1.2}
      />
    </G>
  );
}

/** The line shows each bucket's mean, and a faint band its range, so that peaks stay visible. */
function LineLayer(props: LayerProps): ReactElement {
  const {series, xScale, baselineY} = props;
  const max = Math.max(getExtent(series)[1], Y_TICK_COUNT);
  const yScale = scaleLinear([0, max], [baselineY, PLOT_MARGINS.top]);
  const rangePath = buildFillPath(
    series,
    xScale,
    bucket => yScale(bucket.min),
    bucket => yScale(bucket.max),
  );
  return (
    <G>
      <YAxis {...props} yScale={yScale} side="left" color={colors.accent} hasGrid />
      <Path d={rangePath} fill={colors.accent} fillOpacity={0.14} />
      <Path
        d={buildMeanPath(series, xScale, yScale)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={1.6}
        strokeLinejoin="round"
      />
    </G>
  );
}

/** The static part of a `LineChart`, memoised so that moving the cursor does not redraw it. */
export const ChartPlot = memo(function ChartPlotView(props: ChartPlotProps): ReactElement {
  const {line, area, xAxis, width, height} = props;
  const xScale = createXScale(props);
  const layerProps = {xScale, width, baselineY: height - PLOT_MARGINS.bottom};
  return (
    <Svg width={width} height={height}>
      {area && <AreaLayer {...layerProps} series={area} hasGrid={!line} />}
      {line && <LineLayer {...layerProps} series={line} />}
      {xAxis.ticks.map(({x, label}) => (
        <SvgText
          key={x}
          {...axisTextProps}
          x={Math.min(xScale(x), width - X_LABEL_HALF_WIDTH)}
          y={height - 4}
          textAnchor="middle">
          {label}
        </SvgText>
      ))}
    </Svg>
  );
});
