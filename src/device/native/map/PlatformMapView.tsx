import {SEC_PER_DAY} from '@roostline/core/calendar/durations';
import {TILE_PIXELS, getMetresPerPixel} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {type Camera, type MapType, type Region, UrlTile} from 'react-native-maps';
import type {MapCamera, MapViewProps} from '../../mapView';
import {toAbsolutePath} from '../files';
import {PlatformLine, PlatformMarker, toGeoPoint, toLatLng} from './PlatformOverlays';
import {type ViewSize, fitViewport} from './viewport';

// iOS also caches error responses as tiles, so entries must expire.
const TILE_MAX_AGE_SEC = 7 * SEC_PER_DAY;
/** Camera altitude per metre of visible ground, for Apple Maps' vertical field of view of 30°. */
const APPLE_ALTITUDE_RATIO = 1.866;

function getMapType({layer}: MapViewProps): MapType {
  if (layer && !layer.urlTemplate) {
    return layer.kind === 'satellite' ? 'satellite' : 'standard';
  }
  // iOS has no `none`; there the tiles replace the base map instead.
  return Platform.OS === 'android' ? 'none' : 'standard';
}

/** Google Maps reads `zoom`, and Apple Maps `altitude`. */
function createNativeCamera(
  center: GeoPoint,
  zoom: number | undefined,
  heading: number,
  size: ViewSize,
): Partial<Camera> {
  const position = {center: toLatLng(center), heading};
  if (zoom === undefined) {
    return position;
  }
  return {
    ...position,
    zoom,
    altitude: getMetresPerPixel(center.lat, zoom) * size.height * APPLE_ALTITUDE_RATIO,
  };
}

function toNativeCamera(camera: MapCamera, size: ViewSize): Partial<Camera> | undefined {
  if (camera.kind === 'center') {
    return createNativeCamera(camera.point, camera.zoom, camera.headingDeg ?? 0, size);
  }
  const viewport = fitViewport(camera, size);
  return viewport && createNativeCamera(viewport.center, viewport.zoom, 0, size);
}

export function PlatformMapView(props: MapViewProps & {size: ViewSize}): ReactElement {
  const {
    layer,
    camera,
    size,
    tileCacheDirectory,
    lines = [],
    markers = [],
    isInteractive = true,
  } = props;
  const mapRef = useRef<MapView>(null);
  const pannedCamera = useRef<MapCamera>(undefined);
  const [region, setRegion] = useState<Region>();
  const [readyCount, setReadyCount] = useState(0);

  const applyCamera = useEffectEvent(() => {
    const nativeCamera = camera && camera !== pannedCamera.current && toNativeCamera(camera, size);
    if (readyCount > 0 && nativeCamera) {
      mapRef.current?.setCamera(nativeCamera);
    }
  });
  useEffect(() => applyCamera(), [camera, size, readyCount]);

  return (
    <MapView
      // Changing a mounted map's tile layer is unreliable, so the map remounts at its last region.
      key={layer?.id}
      ref={mapRef}
      initialRegion={region}
      style={StyleSheet.absoluteFill}
      mapType={getMapType(props)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyCount(count => count + 1)}
      onPress={({nativeEvent}) =>
        nativeEvent.action !== 'marker-press' && props.onPress?.(toGeoPoint(nativeEvent.coordinate))
      }
      onPanDrag={() => {
        if (isInteractive) {
          pannedCamera.current = camera;
          props.onPan?.();
        }
      }}
      onRegionChangeComplete={nextRegion => {
        setRegion(nextRegion);
        props.onViewportChange?.({
          center: toGeoPoint(nextRegion),
          zoom: Math.log2((360 * size.width) / (TILE_PIXELS * nextRegion.longitudeDelta)),
        });
      }}>
      {layer?.urlTemplate ? (
        <UrlTile
          urlTemplate={layer.urlTemplate}
          tileSize={TILE_PIXELS}
          minimumZ={layer.minZoom}
          maximumNativeZ={layer.maxZoom}
          tileCachePath={tileCacheDirectory && toAbsolutePath(tileCacheDirectory)}
          tileCacheMaxAge={TILE_MAX_AGE_SEC}
          offlineMode={props.isOffline ?? false}
          shouldReplaceMapContent={Platform.OS === 'ios'}
          zIndex={-1}
        />
      ) : null}
      {lines.map((line, index) => (
        <PlatformLine key={line.id} zIndex={index} {...line} />
      ))}
      {markers.map((marker, index) => (
        <PlatformMarker key={marker.id} zIndex={index} {...marker} />
      ))}
    </MapView>
  );
}
