import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {IconButton} from '../../../components/IconButton';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme';
import {PROFILE_HEIGHT} from '../shared/ElevationProfile';

export interface WaypointCardProps {
  index: number;
  waypointCount: number;
  onSelect: (index: number) => void;
}

/** The selected waypoint. Its arrows also reach waypoints that lie under one another. */
export function WaypointCard({index, waypointCount, onSelect}: WaypointCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconButton
        icon={ChevronLeft}
        label="Previous waypoint"
        backgroundColor="inset"
        isDisabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Fill>
        <Text variant="subheading" align="center">
          Waypoint {index + 1} of {waypointCount}
        </Text>
        <Text variant="caption" color="muted" align="center">
          Tap the map to move it, or choose how the way {index === 0 ? 'from' : 'to'} it runs.
        </Text>
      </Fill>
      <IconButton
        icon={ChevronRight}
        label="Next waypoint"
        backgroundColor="inset"
        isDisabled={index === waypointCount - 1}
        onPress={() => onSelect(index + 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: PROFILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
  },
});
