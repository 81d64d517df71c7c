import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {
  type CSSProperties,
  type ReactElement,
  useCallback,
  useEffect,
  useEffectEvent,
  useState,
} from 'react';
import {useDevices} from '../../../src/device/devices';
import {
  MAX_FIT_ZOOM,
  type MapCamera,
  type MapViewProps,
  NO_PADDING,
} from '../../../src/device/mapView';
import {useObservable} from '../../../src/store/useObservable';
import {mapColors} from '../../../src/theme/map';
import {PADDOCK} from '../../practiceArea/plane';
import {createTileLayer} from './createTileLayer';
import {LeafletLine, LeafletMarker, toGeoPoint, toLatLng} from './LeafletOverlays';

const frameStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  isolation: 'isolate',
  containerType: 'size',
};

/** Leaflet cannot rotate, so a heading turns an oversized container instead. */
function getContainerStyle(headingDeg: number): CSSProperties {
  const size = headingDeg === 0 ? '100%' : '142cqmax';
  return {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: size,
    height: size,
    transform: `translate(-50%, -50%) rotate(${-headingDeg}deg)`,
    background: mapColors.background,
  };
}

function moveCamera(map: L.Map, camera: MapCamera | undefined): void {
  if (camera?.kind === 'center') {
    map.setView(toLatLng(camera.point), camera.zoom ?? map.getZoom(), {animate: false});
  } else if (camera && camera.points.length > 0) {
    const {top, right, bottom, left} = camera.padding ?? NO_PADDING;
    map.fitBounds(camera.points.map(toLatLng), {
      paddingTopLeft: [left, top],
      paddingBottomRight: [right, bottom],
      maxZoom: MAX_FIT_ZOOM,
      animate: false,
    });
  }
}

export function LeafletMapView({
  layer,
  tileCacheDirectory,
  isOffline,
  camera,
  lines = [],
  markers = [],
  isInteractive = true,
  onPress,
  onPan,
  onViewportChange,
}: MapViewProps): ReactElement {
  const {files, isOnline} = useDevices();
  const hasNetwork = useObservable(isOnline) && !isOffline;
  const [map, setMap] = useState<L.Map>();
  const [polylines] = useState(() => new Map<string, L.Polyline>());
  const [pannedCamera, setPannedCamera] = useState<MapCamera>();
  const activeCamera = camera === pannedCamera ? undefined : camera;
  const headingDeg = activeCamera?.kind === 'center' ? (activeCamera.headingDeg ?? 0) : 0;

  const attachMap = useCallback((container: HTMLDivElement) => {
    const createdMap = L.map(container, {
      // The stand-in tiles have no world map, so a map with no camera shows the practice area.
      center: toLatLng(PADDOCK),
      zoom: 12,
      maxZoom: 20,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      doubleClickZoom: false,
      fadeAnimation: false,
      zoomAnimation: false,
      trackResize: false,
    });
    setMap(createdMap);
    return () => {
      createdMap.remove();
    };
  }, []);

  const applyCamera = useEffectEvent(() => {
    if (map) {
      map.invalidateSize();
      moveCamera(map, activeCamera);
    }
  });
  const handlePress = useEffectEvent((event: L.LeafletMouseEvent) =>
    onPress?.(toGeoPoint(event.latlng)),
  );
  const handleMove = useEffectEvent(
    () => map && onViewportChange?.({center: toGeoPoint(map.getCenter()), zoom: map.getZoom()}),
  );
  const handlePan = useEffectEvent(() => {
    if (isInteractive) {
      setPannedCamera(camera);
      onPan?.();
    }
  });

  useEffect(() => {
    if (!map) {
      return undefined;
    }
    map.on({
      click: event => handlePress(event),
      dragstart: () => handlePan(),
      moveend: () => handleMove(),
    });
    map.getContainer().addEventListener('wheel', () => handlePan(), {passive: true});
    const observer = new ResizeObserver(() => applyCamera());
    observer.observe(map.getContainer());
    return () => observer.disconnect();
  }, [map]);
  useEffect(() => applyCamera(), [map, camera]);
  useEffect(() => {
    for (const handler of [map?.dragging, map?.scrollWheelZoom, map?.touchZoom]) {
      handler?.[isInteractive ? 'enable' : 'disable']();
    }
  }, [map, isInteractive]);
  useEffect(() => {
    const tiles =
      map &&
      layer &&
      createTileLayer({
        layer,
        files,
        cacheDirectory: tileCacheDirectory,
        isOffline: !hasNetwork,
      }).addTo(map);
    return () => {
      tiles?.remove();
    };
  }, [map, layer, files, tileCacheDirectory, hasNetwork]);
  // Leaflet draws in insertion order, so a rebuilt line is moved back before its successor.
  useEffect(() => {
    let successor: Element | undefined;
    for (const {id} of [...lines].reverse()) {
      const element = polylines.get(id)?.getElement();
      if (element && successor && element.nextElementSibling !== successor) {
        successor.before(element);
      }
      successor = element;
    }
  }, [lines, polylines]);

  return (
    <div data-testid="map" style={frameStyle}>
      <div ref={attachMap} style={getContainerStyle(headingDeg)} />
      {map &&
        lines.map(line => <LeafletLine key={line.id} map={map} polylines={polylines} {...line} />)}
      {map &&
        markers.map((marker, index) => (
          <LeafletMarker
            key={marker.id}
            map={map}
            index={index}
            headingDeg={headingDeg}
            {...marker}
          />
        ))}
    </div>
  );
}
