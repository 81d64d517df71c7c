import {type ReactElement, useContext, useDeferredValue, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAccount} from '../../account/useAccount';
import type {MapViewProps} from '../../device/mapView';
import {getTileDirectory, selectChosenLayer, selectOfflineLayer} from '../../routes/mapLayers';
import {useAppSelector} from '../../store/hooks';
import {spacing} from '../../theme';
import {mapColors} from '../../theme/map';
import {useIsOnline} from '../hooks/useIsOnline';
import {Text} from '../Text';
import {MapInsetsContext} from './mapInsets';

export interface AppMapProps extends Omit<
  MapViewProps,
  'layer' | 'tileCacheDirectory' | 'isOffline'
> {
  /** With no connection, the layer downloaded for this route replaces the chosen one. */
  routeId?: string;
}

/** The device's map with the rider's layer, its tile cache and its credit. Fills its parent. */
export function AppMap({routeId, camera, ...props}: AppMapProps): ReactElement {
  const account = useAccount();
  const {MapView} = account.devices;
  const isOffline = !useIsOnline();
  const {covered, fitPadding} = useContext(MapInsetsContext);
  // Deferred, so that the layer sheet answers before the tiles are replaced.
  const layer = useDeferredValue(
    useAppSelector(state =>
      isOffline ? selectOfflineLayer(state, routeId) : selectChosenLayer(state),
    ),
  );
  const paddedCamera = useMemo(
    () => (camera?.kind === 'fit' ? {padding: fitPadding, ...camera} : camera),
    [camera, fitPadding],
  );

  return (
    <View style={styles.container}>
      <MapView
        layer={layer}
        tileCacheDirectory={layer && getTileDirectory(account, layer.id)}
        isOffline={isOffline}
        camera={paddedCamera}
        {...props}
      />
      {layer?.credit ? (
        <View style={[styles.creditRow, {left: covered.left, bottom: covered.bottom}]}>
          <Text variant="caption" maxFontSizeMultiplier={1.2} style={styles.credit}>
            {layer.credit}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden', backgroundColor: mapColors.background},
  creditRow: {
    position: 'absolute',
    right: 0,
    alignItems: 'flex-start',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    pointerEvents: 'none',
  },
  credit: {
    fontSize: 10,
    lineHeight: 15,
    paddingHorizontal: 6,
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: mapColors.creditBackground,
  },
});
