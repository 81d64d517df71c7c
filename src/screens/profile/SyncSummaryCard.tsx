import {useNavigation} from '@react-navigation/native';
import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import {useFormatter} from '../../account/useSettings';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Columns} from '../../components/layout/Columns';
import {Fill, Row} from '../../components/layout/Row';
import {Text} from '../../components/Text';
import {useAppSelector} from '../../store/hooks';
import {colors, radii, spacing, toneBackgrounds} from '../../theme';
import {useSyncSummary} from './useSyncSummary';

export function SyncSummaryCard(): ReactElement {
  const navigation = useNavigation();
  const {sync} = useAccount();
  const {formatDate, formatTimeOfDay} = useFormatter();
  const {icon: Icon, tone, title} = useSyncSummary();
  const {isSyncing, isSignInExpired, lastSyncedAt, lastError} = useAppSelector(
    state => state.syncStatus,
  );
  return (
    <Card>
      <Columns>
        <Row gap="md">
          <View style={[styles.iconCircle, {backgroundColor: toneBackgrounds[tone]}]}>
            <Icon size={28} color={colors[tone]} />
          </View>
          <Fill aria-live="polite">
            <Text variant="subheading">{title}</Text>
            {lastSyncedAt !== undefined && (
              <Text variant="caption" color="muted">
                {`Last synced ${formatDate(toCalendarDate(lastSyncedAt), 'dayMonth')}, ${formatTimeOfDay(lastSyncedAt)}`}
              </Text>
            )}
            {lastError !== undefined && (
              <Text variant="caption" color="warning">
                {lastError}
              </Text>
            )}
          </Fill>
        </Row>
        {isSignInExpired ? (
          <Button label="Sign in again" onPress={() => navigation.navigate('RenewSignIn')} />
        ) : (
          <Button label="Sync now" icon={RefreshCw} isBusy={isSyncing} onPress={sync.syncNow} />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({iconCircle: {padding: spacing.md, borderRadius: radii.pill}});
