import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useAppSelector} from '../../store/hooks';
import {colors} from '../../theme';
import {Row} from '../layout/Row';
import {Text} from '../Text';

/** Shows that a record is waiting or was refused. Renders nothing once it has synced. */
export function SyncMarker({recordId}: {recordId: string}): ReactElement | null {
  const entry = useAppSelector(state => state.records.queue[recordId]);
  if (!entry) {
    return null;
  }
  const color = entry.error ? 'danger' : 'info';
  const Icon = entry.error ? CloudAlert : CloudUpload;
  return (
    <Row gap="xs">
      <Icon size={14} color={colors[color]} />
      <Text variant="caption" color={color} style={styles.label}>
        {entry.error ? `Sync failed: ${entry.error}` : 'Waiting to sync'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({label: {flexShrink: 1}});
