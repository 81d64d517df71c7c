import {useNavigation} from '@react-navigation/native';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import type {LedgerEntry} from '@roostline/core/garage/hourLedger';
import {toHours} from '@roostline/core/garage/tenths';
import type {LucideIcon} from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Eraser from 'lucide-react-native/icons/eraser';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../../account/useSettings';
import {Card} from '../../../components/Card';
import {SyncMarker} from '../../../components/feedback/SyncMarker';
import {Figure} from '../../../components/Figure';
import {IconButton, type IconButtonProps} from '../../../components/IconButton';
import {Fill, Row} from '../../../components/layout/Row';
import {Text} from '../../../components/Text';
import {colors, spacing} from '../../../theme';

const ENTRY_KINDS: Record<LedgerEntry['kind'], {label: string; icon: LucideIcon}> = {
  start: {label: 'Starting hours', icon: Flag},
  manual: {label: 'Meter read', icon: Timer},
  ride: {label: 'Ride', icon: Activity},
  service: {label: 'Service', icon: Wrench},
  wrongReading: {label: 'Corrected', icon: Eraser},
  newMeter: {label: 'New meter', icon: RefreshCw},
};

interface LedgerEntryRowProps {
  bikeId: string;
  entry: LedgerEntry;
  previousEntry: LedgerEntry | undefined;
  onUndo: () => void;
}

export function LedgerEntryRow({
  bikeId,
  entry,
  previousEntry = entry,
  onUndo,
}: LedgerEntryRowProps): ReactElement {
  const navigation = useNavigation();
  const {formatHours, formatDate} = useFormatter();
  const {label, icon: Icon} = ENTRY_KINDS[entry.kind];
  const hours = formatHours(toHours(entry.meterTenths));
  const changeTenths = entry.lifetimeTenths - previousEntry.lifetimeTenths;
  const changeText = `${changeTenths < 0 ? '−' : '+'}${formatHours(toHours(Math.abs(changeTenths))).text}`;

  /** The starting hours and a service's hours are changed in their own records. */
  function getAction(): IconButtonProps {
    if (entry.kind === 'start') {
      return {
        icon: Pencil,
        label: 'Edit starting hours',
        onPress: () => navigation.navigate('BikeForm', {bikeId}),
      };
    }
    if (entry.kind === 'service') {
      return {
        icon: Pencil,
        label: `Edit the service at ${hours.text}`,
        onPress: () => navigation.navigate('ServiceEntry', {bikeId, serviceId: entry.id}),
      };
    }
    return {icon: Undo2, label: `Undo ${hours.text}`, onPress: onUndo};
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Icon size={20} color={colors.accent} />
        <Fill>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color="muted">
            {formatDate(toCalendarDate(entry.timeMs))}
            {changeTenths !== 0 && ` · ${changeText}`}
          </Text>
        </Fill>
        <Figure {...hours} />
        <IconButton backgroundColor="inset" {...getAction()} />
      </Row>
      <SyncMarker recordId={entry.id} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: spacing.sm, paddingLeft: spacing.md, gap: 0}});
