import {type MeasuredLine, getLengthM} from '@roostline/core/routes/measuredLine';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {buildDistanceAxis} from '../../../components/charts/chartAxes';
import {buildChartSeries} from '../../../components/charts/chartSeries';
import {LineChart} from '../../../components/charts/LineChart';
import {Text} from '../../../components/Text';
import {colors, radii, spacing} from '../../../theme';

export const PROFILE_HEIGHT = 96;

export interface ElevationProfileProps {
  line: MeasuredLine;
  /** Shown in place of the chart when `line` has no heights. */
  emptyMessage: string;
}

export function ElevationProfile({line, emptyMessage}: ElevationProfileProps): ReactElement {
  const formatter = useFormatter();
  const chart = useMemo(() => {
    const maxX = getLengthM(line);
    const area = buildChartSeries([line], {
      unit: formatter.getUnit('lengthM'),
      maxX,
      getX: point => point.alongM,
      getY: ({ele}) => (ele === undefined ? undefined : formatter.toDisplayValue('lengthM', ele)),
    });
    return area && {area, xAxis: buildDistanceAxis(maxX, formatter)};
  }, [line, formatter]);

  if (!chart) {
    return (
      <View style={styles.placeholder}>
        <Text color="muted" align="center">
          {emptyMessage}
        </Text>
      </View>
    );
  }
  return <LineChart label="Elevation profile" height={PROFILE_HEIGHT} {...chart} />;
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: PROFILE_HEIGHT,
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.field,
  },
});
