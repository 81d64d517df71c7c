import type {Ride} from '@roostline/core/records/rides';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, spacing} from '../../../theme';

export function TimeBar({ride}: {ride: Ride}): ReactElement {
  const {formatStopwatch} = useFormatter();
  const parts = [
    {label: 'Moving', color: colors.accent, durationSec: ride.movingSec},
    {label: 'Stopped', color: colors.info, durationSec: ride.totalSec - ride.movingSec},
    {label: 'Paused', color: colors.outline, durationSec: ride.pausedSec},
  ].filter(part => part.durationSec > 0);

  return (
    <View testID="time-bar" style={styles.container}>
      <View style={styles.bar}>
        {parts.map(({label, color, durationSec}) => (
          <View
            key={label}
            style={[styles.swatch, {flexGrow: durationSec, backgroundColor: color}]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {parts.map(({label, color, durationSec}) => (
          <Row key={label} gap="xs">
            <View style={[styles.swatch, {backgroundColor: color}]} />
            <Text variant="caption" color="muted">
              {label} <Text variant="captionStrong">{formatStopwatch(durationSec)}</Text>
            </Text>
          </Row>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, marginTop: spacing.xs},
  bar: {flexDirection: 'row', gap: 3},
  swatch: {width: 8, height: 8, borderRadius: 4},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
});
