import {type ReactElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../../account/useAccount';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Figure} from '../../../components/Figure';
import {useAsyncAction} from '../../../components/hooks/useAsyncAction';
import {useIsLandscape} from '../../../components/hooks/useIsLandscape';
import {Fill, Row} from '../../../components/layout/Row';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {MAX_CACHE_BYTES, MAX_DOWNLOAD_BYTES} from '../../../routes/offline/limits';
import {useObservable} from '../../../store/useObservable';
import {spacing} from '../../../theme';
import {formatSize} from './offlineText';

/** The space that downloads and the viewing cache take, against their limits. */
export function TileUsageCards(): ReactElement {
  const {offlineMaps} = useAccount().routes;
  const {downloadBytes = 0, cacheBytes = 0} = useObservable(offlineMaps.usage) ?? {};
  const isLandscape = useIsLandscape();
  const clearCache = useAsyncAction(offlineMaps.clearCache);
  useEffect(() => {
    void offlineMaps.refreshUsage();
  }, [offlineMaps]);

  return (
    <View style={[styles.cards, isLandscape && styles.landscape]}>
      <Card style={isLandscape && styles.column}>
        <Figure
          label="Downloaded maps"
          value={formatSize(downloadBytes)}
          unit={` of ${formatSize(MAX_DOWNLOAD_BYTES)}`}
          variant="title"
        />
        <ProgressBar
          label="Space used by downloads"
          fraction={downloadBytes / MAX_DOWNLOAD_BYTES}
        />
      </Card>
      <Card style={isLandscape && styles.column}>
        <Row>
          <Fill>
            <Text variant="bodyStrong">Recently viewed · {formatSize(cacheBytes)}</Text>
            <Text variant="caption" color="muted">
              Maps you have looked at are kept, up to {formatSize(MAX_CACHE_BYTES)}.
            </Text>
          </Fill>
          <Button
            variant="pill"
            label="Clear"
            isDisabled={cacheBytes === 0}
            isBusy={clearCache.isRunning}
            onPress={clearCache.run}
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {gap: spacing.md},
  landscape: {flexDirection: 'row'},
  column: {flex: 1, justifyContent: 'center'},
});
