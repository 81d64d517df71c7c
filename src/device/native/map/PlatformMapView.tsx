import {TILE_PIXELS, getMetresPerPixel} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {
  type ComponentPropsWithRef,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {Platform, StyleSheet} from 'react-native';
import MapView, {type Camera, type MapType, UrlTile} from 'react-native-maps';
import type {MapCamera, MapViewProps} from '../../mapView';
import {toAbsolutePath} from '../files';
import {PlatformLine, PlatformMarker, toGeoPoint, toLatLng} from './PlatformOverlays';
import {type ViewSize, type Viewport, fitViewport, resolveCamera} from './viewport';

// A refresh overwrites a downloaded tile unchecked, so none expires. Unset, Android refreshes on
// every read.
const TILE_MAX_AGE_SEC = 2 ** 31 - 1;
// React Native orders a map's children by zIndex, and would otherwise remount markers among the
// lines.
const FIRST_MARKER_Z_INDEX = 100_000;
/** Camera altitude per metre of visible ground, for Apple Maps' vertical field of view of 30°. */
const APPLE_ALTITUDE_RATIO = 1.866;

function getMapType({layer}: MapViewProps): MapType {
  if (!layer?.urlTemplate) {
    return layer?.kind === 'satellite' ? 'satellite' : 'standard';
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
): Camera {
  const position = {center: toLatLng(center), heading, pitch: 0};
  if (zoom === undefined) {
    return position;
  }
  return {
    ...position,
    zoom,
    altitude: getMetresPerPixel(center.lat, zoom) * size.height * APPLE_ALTITUDE_RATIO,
  };
}

function toNativeCamera(camera: MapCamera, size: ViewSize): Camera | undefined {
  if (camera.kind === 'center') {
    return createNativeCamera(camera.point, camera.zoom, camera.headingDeg ?? 0, size);
  }
  const viewport = fitViewport(camera, size);
  return viewport && createNativeCamera(viewport.center, viewport.zoom, 0, size);
}

/**
 * Apple Maps ignores zIndex and draws the last line mounted on top, so lines remount when one is
 * inserted under them.
 */
function getLineKey(id: string, index: number): string {
  return Platform.OS === 'ios' ? `${index}-${id}` : id;
}

/**
 * Keeps the `initialCamera` given at mount. The library would apply one that arrives later, undoing
 * any move since.
 */
function MountedMapView({
  initialCamera,
  ...props
}: ComponentPropsWithRef<typeof MapView>): ReactElement {
  const [cameraAtMount] = useState(initialCamera);
  return <MapView initialCamera={cameraAtMount} {...props} />;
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
  const [viewport, setViewport] = useState(() => camera && resolveCamera(camera, size));
  const [readyCount, setReadyCount] = useState(0);

  const applyCamera = useEffectEvent(() => {
    const nativeCamera = camera && camera !== pannedCamera.current && toNativeCamera(camera, size);
    if (readyCount > 0 && nativeCamera) {
      mapRef.current?.setCamera(nativeCamera);
    }
  });
  useEffect(() => applyCamera(), [camera, size, readyCount]);

  return (
    <MountedMapView
      // Changing a mounted map's tile layer is unreliable, so the map remounts at its last
      // viewport.
      key={layer?.id}
      ref={mapRef}
      initialCamera={viewport && createNativeCamera(viewport.center, viewport.zoom, 0, size)}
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
      onRegionChangeComplete={region => {
        const nextViewport: Viewport = {
          center: toGeoPoint(region),
          zoom: Math.log2((360 * size.width) / (TILE_PIXELS * Math.abs(region.longitudeDelta))),
        };
        setViewport(nextViewport);
        props.onViewportChange?.(nextViewport);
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
        <PlatformLine key={getLineKey(line.id, index)} zIndex={index} {...line} />
      ))}
      {markers.map((marker, index) => (
        <PlatformMarker key={marker.id} zIndex={FIRST_MARKER_Z_INDEX + index} {...marker} />
      ))}
    </MountedMapView>
  );
}
