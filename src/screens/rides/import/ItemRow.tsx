import {createOutline} from '@roostline/core/geo/outline';
import {measureRoute} from '@roostline/core/geo/measureRoute';
import type {GpxItem} from '@roostline/core/gpx/gpxItem';
import type {Formatter} from '@roostline/core/units/createFormatter';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {TrackThumbnail} from '../../../components/charts/TrackThumbnail';
import {Fill} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {selectDuplicateRide} from '../../../gpx/importGpx';
import {createRideStart, getRideDate} from '../../../rides/rideTime';
import {useAppSelector} from '../../../store/hooks';
import {colors, radii, spacing} from '../../../theme';

interface ItemRowProps {
  item: GpxItem;
  isChecked: boolean;
  onToggle: () => void;
}

function describeItem(item: GpxItem, formatter: Formatter): string {
  if (item.kind === 'route') {
    return formatter.formatQuantity('distanceM', measureRoute(item.points).distanceM).text;
  }
  const startT = item.points[0]!.t;
  const date = formatter.formatDate(getRideDate(createRideStart(startT, item.utcOffsetMin)));
  return `${date} · ${formatter.formatDuration((item.points.at(-1)!.t - startT) / 1000)}`;
}

export function ItemRow({item, isChecked, onToggle}: ItemRowProps): ReactElement {
  const formatter = useFormatter();
  const outline = useMemo(() => createOutline([item.points]), [item]);
  const description = useMemo(() => describeItem(item, formatter), [item, formatter]);
  const isDuplicate = useAppSelector(
    state => item.kind === 'ride' && selectDuplicateRide(state, item) !== undefined,
  );
  const CheckIcon = isChecked ? SquareCheck : Square;
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.card}>
      <TrackThumbnail outline={outline} />
      <Fill style={styles.texts}>
        <Text variant="subheading" numberOfLines={2}>
          {item.name || `Unnamed ${item.kind}`}
        </Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
        {isDuplicate ? (
          <Badge label="Already saved" tone="ok" />
        ) : (
          <Badge
            label={item.kind === 'ride' ? 'Ride' : 'Route'}
            tone={item.kind === 'ride' ? 'info' : 'warning'}
          />
        )}
      </Fill>
      <CheckIcon size={26} color={isChecked ? colors.accent : colors.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  texts: {gap: 2},
});
