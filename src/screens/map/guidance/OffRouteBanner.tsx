import {measureBearingDeg} from '@roostline/core/geo/distance';
import RouteOff from 'lucide-react-native/icons/route-off';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import type {Guidance} from '../../../routes/startGuidance';
import {colors, radii, sizes, spacing} from '../../../theme';

const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];
const MAX_SHORT_DISTANCE_M = 1000;

/** Says how far away the route is, and in which direction. Renders nothing while on route. */
export function OffRouteBanner({guidance}: {guidance: Guidance | undefined}): ReactElement | null {
  const formatter = useFormatter();
  if (!guidance?.progress?.isOffRoute) {
    return null;
  }
  const {position, routePoint, offsetM} = guidance.progress;
  const distance = formatter.formatQuantity(
    offsetM < MAX_SHORT_DISTANCE_M ? 'lengthM' : 'distanceM',
    offsetM,
  );
  const compassIndex =
    Math.round(measureBearingDeg(position, routePoint) / 45) % COMPASS_POINTS.length;
  return (
    <Row gap="md" style={styles.banner}>
      <RouteOff size={28} color={colors.onAccent} />
      <View style={styles.texts}>
        <Text role="alert" variant="figure" color="onAccent">
          Off route
        </Text>
        <Text variant="bodyStrong" color="onAccent">
          Route is {distance.text} {COMPASS_POINTS[compassIndex]}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    maxWidth: '100%',
    minHeight: sizes.ridingTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.danger,
  },
  texts: {flexShrink: 1},
});
