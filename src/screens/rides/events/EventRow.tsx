import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Badge} from '../../../components/Badge';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {IconButton} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {EVENT_LABEL_NAMES} from '../../../rides/eventLabels';
import {isAnnotated} from '../../../rides/rideEvents';
import type {NumberedEvent} from '../../../rides/rideFocus';
import {colors, radii, sizes, spacing} from '../../../theme';
import type {RideView} from '../track/useRideView';
import {EventPin} from './EventPin';
import {EVENT_LABEL_ICONS, formatEventHeadline, formatRidePosition} from './eventText';

interface EventRowProps {
  view: RideView;
  event: NumberedEvent;
  onPress: () => void;
  onEdit: () => void;
}

export function EventRow({view, event, onPress, onEdit}: EventRowProps): ReactElement {
  const formatter = useFormatter();
  const {kind, title, label, note, durationSec} = event;
  const headline = formatEventHeadline(event, formatter);
  const position = formatRidePosition(event.at, event.distanceM, view.ride.utcOffsetMin, formatter);
  const cost =
    kind === 'turnaround' && durationSec !== undefined
      ? `Cost ${formatter.formatDuration(durationSec)}`
      : undefined;
  const labelName = label && EVENT_LABEL_NAMES[label];

  return (
    <Row gap="xs" style={[styles.card, view.focus?.id === event.id && styles.focused]}>
      <Touchable
        aria-label={`${title}: ${[headline, cost, position, labelName, note].filter(Boolean).join(', ')}`}
        onPress={onPress}
        style={styles.body}>
        <EventPin event={event} />
        <Fill style={styles.texts}>
          <View style={styles.line}>
            <Text variant="subheading">{headline}</Text>
            {label && (
              <Badge
                label={EVENT_LABEL_NAMES[label]}
                icon={EVENT_LABEL_ICONS[label]}
                tone={label === 'crash' ? 'danger' : 'info'}
              />
            )}
          </View>
          <View style={styles.line}>
            <Text variant="caption" color="muted">
              {position}
            </Text>
            {cost !== undefined && (
              <Text variant="caption" color="warning">
                {cost}
              </Text>
            )}
          </View>
          {note !== '' && <Text>{note}</Text>}
          {isAnnotated(event) && <SyncMarker recordId={event.id} />}
        </Fill>
      </Touchable>
      <IconButton
        icon={isAnnotated(event) ? Pencil : Tag}
        label={`Label ${title.toLowerCase()}`}
        color="accent"
        backgroundColor="inset"
        onPress={onEdit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingRight: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent},
  body: {
    flex: 1,
    minHeight: sizes.ridingTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: spacing.md,
  },
  texts: {gap: 2},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm},
});
