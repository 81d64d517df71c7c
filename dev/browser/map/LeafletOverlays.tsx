import type {GeoPoint} from '@roostline/core/geo/point';
import L from 'leaflet';
import {
  type CSSProperties,
  type ReactElement,
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
} from 'react';
import {createPortal} from 'react-dom';
import type {MapLine, MapMarker} from '../../../src/device/mapView';

export function toLatLng({lat, lon}: GeoPoint): L.LatLngTuple {
  return [lat, lon];
}

export function toGeoPoint(position: L.LatLng): GeoPoint {
  return {lat: position.lat, lon: position.wrap().lng};
}

interface LeafletLineProps extends MapLine {
  map: L.Map;
  /** The mounted polylines by id, which the map uses to order them. */
  polylines: Map<string, L.Polyline>;
}

export const LeafletLine = memo(function LeafletLineView({
  map,
  polylines,
  id,
  points,
  color,
  width,
  isDashed,
}: LeafletLineProps): null {
  useEffect(() => {
    const dashArray = isDashed ? [width * 1.5, width * 2.5] : undefined;
    const polyline = L.polyline(points.map(toLatLng), {
      color,
      weight: width,
      dashArray,
      interactive: false,
    }).addTo(map);
    polyline.getElement()?.setAttribute('data-line-id', id);
    polylines.set(id, polyline);
    return () => {
      polylines.delete(id);
      polyline.remove();
    };
  }, [map, polylines, id, points, color, width, isDashed]);
  return null;
});

interface LeafletMarkerProps extends MapMarker {
  map: L.Map;
  index: number;
  headingDeg: number;
}

export function LeafletMarker({
  map,
  index,
  headingDeg,
  point: {lat, lon},
  content,
  size,
  label,
  onPress,
  onDragEnd,
}: LeafletMarkerProps): ReactElement {
  const element = useMemo(() => document.createElement('div'), []);
  const isDraggable = onDragEnd !== undefined;
  const isInteractive = isDraggable || onPress !== undefined;
  const marker = useMemo(
    () =>
      L.marker([0, 0], {
        icon: L.divIcon({html: element, className: '', iconSize: [size, size]}),
        draggable: isDraggable,
        interactive: isInteractive,
        keyboard: isInteractive,
        autoPanOnFocus: false,
      }),
    [element, size, isDraggable, isInteractive],
  );
  const handlePress = useEffectEvent(() => onPress?.());
  const handleDragEnd = useEffectEvent(() => onDragEnd?.(toGeoPoint(marker.getLatLng())));

  useEffect(() => {
    marker.setLatLng([lat, lon]).setZIndexOffset(index * 10_000);
  }, [marker, lat, lon, index]);
  useEffect(() => {
    marker.addTo(map).on({click: () => handlePress(), dragend: () => handleDragEnd()});
    return () => {
      marker.off('click dragend').remove();
    };
  }, [map, marker]);
  useEffect(() => {
    if (label) {
      marker.getElement()?.setAttribute('role', isInteractive ? 'button' : 'img');
      marker.getElement()?.setAttribute('aria-label', label);
    }
  }, [marker, label, isInteractive]);

  const style: CSSProperties = {
    width: size,
    height: size,
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    transform: `rotate(${headingDeg}deg)`,
  };
  return createPortal(<div style={style}>{content}</div>, element);
}
