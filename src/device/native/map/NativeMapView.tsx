import {type ReactElement, useState} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {mapColors} from '../../../theme/map';
import type {MapViewProps} from '../../mapView';
import {buildSettings} from '../buildSettings';
import {PlainMapView} from './PlainMapView';
import {PlatformMapView} from './PlatformMapView';
import type {ViewSize} from './viewport';

// Google's map view needs a key even when it shows only our tiles.
export const hasPlatformMap = Platform.OS !== 'android' || buildSettings.hasAndroidMapsKey;
const SizedMapView = hasPlatformMap ? PlatformMapView : PlainMapView;

export function NativeMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<ViewSize>();
  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.frame]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {size && <SizedMapView size={size} {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden', backgroundColor: mapColors.background},
});
