import type {Route} from '@roostline/core/records/routes';
import {type ReactElement, type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Fill, Row} from '../../../components/layout/Row';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {selectLayer} from '../../../routes/mapLayers';
import {type OfflineStatus, selectOfflineStatus} from '../../../routes/selectors';
import {useAppSelector} from '../../../store/hooks';
import {useObservable} from '../../../store/useObservable';
import {colors, spacing} from '../../../theme';
import {DownloadSheet} from './DownloadSheet';
import {OFFLINE_STATUS_ICONS} from './OfflineMarker';
import {FAILURE_MESSAGES, OFFLINE_STATUS_LABELS, formatSize} from './offlineText';

export interface OfflineMapCardProps {
  route: Route;
  /** Shown above the status. */
  header?: ReactNode;
}

/**
 * The state of a route's offline map, with the action that starts, cancels or resumes its download.
 */
export function OfflineMapCard({route, header}: OfflineMapCardProps): ReactElement {
  const {offlineMaps} = useAccount().routes;
  const activity = useObservable(offlineMaps.activities)[route.id];
  const map = useAppSelector(state => state.routes.offlineMaps[route.id]);
  const status = useAppSelector(state => selectOfflineStatus(state, route));
  const layer = useAppSelector(state => selectLayer(state, map?.layerId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isDownloading = activity?.status === 'downloading';
  const storedPercent = map ? Math.floor((100 * map.storedTileCount) / map.tileCount) : 0;
  const percent = (isDownloading && activity.percent) || storedPercent;
  const captions: Record<OfflineStatus, string> = {
    none: 'Not downloaded',
    partial: storedPercent < 100 ? `${storedPercent}% on this phone` : 'The route has changed',
    ready: `${layer?.name ?? 'Map'} · ${formatSize(map?.sizeBytes ?? 0)}`,
  };
  const {Icon, color} = OFFLINE_STATUS_ICONS[isDownloading ? 'none' : status];

  return (
    <View>
      <Card style={!header && styles.compact}>
        {header}
        <Row>
          <Icon size={24} color={colors[color]} />
          <Fill>
            <Text variant="bodyStrong" aria-live="polite">
              {isDownloading ? 'Downloading map' : OFFLINE_STATUS_LABELS[status]}
            </Text>
            <Text variant="caption" color="muted">
              {isDownloading ? `${percent}% · keep the app open` : captions[status]}
            </Text>
          </Fill>
          {isDownloading && (
            <Button
              variant="pill"
              label="Cancel"
              onPress={() => offlineMaps.cancelDownload(route.id)}
            />
          )}
          {!isDownloading && status !== 'ready' && (
            <Button
              variant="pill"
              label={status === 'partial' ? 'Resume' : 'Download'}
              onPress={() => setIsSheetOpen(true)}
            />
          )}
        </Row>
        {isDownloading && <ProgressBar label="Download progress" fraction={percent / 100} />}
        {activity?.status === 'failed' && status !== 'ready' && (
          <Text role="alert" variant="caption" color="danger">
            {FAILURE_MESSAGES[activity.failure]}
          </Text>
        )}
      </Card>
      <DownloadSheet route={route} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({compact: {padding: spacing.md}});
