import {type ReactElement, type ReactNode, useMemo} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, sizes, spacing} from '../../theme';
import {mapColors} from '../../theme/map';
import {Deferred} from '../Deferred';
import {useIsLandscape} from '../hooks/useIsLandscape';
import {useScreenInsets} from '../layout/Screen';
import {type MapInsets, MapInsetsContext} from './mapInsets';

/** The map continues under the panel's rounded corners. */
const PANEL_OVERLAP = radii.pill;
const CONTROL_CLEARANCE = sizes.target + spacing.md + spacing.screen;
const EDGE_CLEARANCE = 40;

export interface MapLayoutProps {
  /** An `AppMap`. */
  map: ReactNode;
  /**
   * Floats at the top left and takes the width beside `controls`: a back button, pills, banners.
   */
  header?: ReactNode;
  /** `MapButton`s, which float in a column at the top right. */
  controls?: ReactNode;
  /** The panel's content, which scrolls if it does not fit. */
  children: ReactNode;
  /** Stays at the foot of the panel. */
  footer?: ReactNode;
}

/**
 * A full-screen map with a panel: at the foot in portrait, at the side in landscape. Rotation
 * remounts nothing.
 */
export function MapLayout({map, header, controls, children, footer}: MapLayoutProps): ReactElement {
  const isLandscape = useIsLandscape();
  const {top, right, bottom, left} = useScreenInsets();
  const insets = useMemo((): MapInsets => {
    const covered = isLandscape
      ? {top, right: 0, bottom, left}
      : {top, right, bottom: PANEL_OVERLAP, left};
    const fitPadding = {
      top: covered.top + CONTROL_CLEARANCE,
      right: covered.right + CONTROL_CLEARANCE,
      bottom: covered.bottom + EDGE_CLEARANCE,
      left: covered.left + EDGE_CLEARANCE,
    };
    return {covered, fitPadding};
  }, [isLandscape, top, right, bottom, left]);
  const panelStyle = isLandscape
    ? [styles.sidePanel, {paddingTop: top}]
    : [styles.footPanel, {paddingLeft: left}];

  return (
    <View style={[styles.screen, isLandscape && styles.landscape]}>
      <View style={styles.map}>
        <Deferred>
          <MapInsetsContext value={insets}>{map}</MapInsetsContext>
          <View style={[styles.overlay, insets.covered]}>
            <View style={styles.header}>{header}</View>
            <View style={styles.controls}>{controls}</View>
          </View>
        </Deferred>
      </View>
      <View style={[styles.panel, panelStyle, {paddingRight: right, paddingBottom: bottom}]}>
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          // A sheet rendered in the panel would otherwise lose its first tap to closing the
          // keyboard.
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  landscape: {flexDirection: 'row'},
  map: {flex: 1, backgroundColor: mapColors.background},
  overlay: {
    position: 'absolute',
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  header: {flex: 1, alignItems: 'flex-start', gap: spacing.sm, pointerEvents: 'box-none'},
  controls: {flexWrap: 'wrap-reverse', gap: spacing.sm, pointerEvents: 'box-none'},
  panel: {backgroundColor: colors.background},
  footPanel: {
    maxHeight: '60%',
    marginTop: -PANEL_OVERLAP,
    overflow: 'hidden',
    borderTopLeftRadius: PANEL_OVERLAP,
    borderTopRightRadius: PANEL_OVERLAP,
  },
  sidePanel: {width: '42%', maxWidth: 420},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
