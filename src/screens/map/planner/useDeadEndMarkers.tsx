import {toCalendarDate} from '@roostline/core/calendar/calendarDate';
import {getMetresPerPixel} from '@roostline/core/geo/mercator';
import type {GeoPoint} from '@roostline/core/geo/point';
import {selectSpacedPoints} from '@roostline/core/routes/selectSpacedPoints';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {useMemo} from 'react';
import {useFormatter} from '../../../account/useSettings';
import {showToast} from '../../../components/feedback/toast';
import {MapPin} from '../../../components/map/MapPin';
import type {MapMarker} from '../../../device/mapView';
import {useRecords} from '../../../store/hooks';
import {sizes} from '../../../theme';
import type {Viewport} from '../shared/useMapCamera';

const MAX_MARKER_COUNT = 30;
// Half the diagonal of a large phone.
const VISIBLE_RADIUS_PIXELS = 520;
const deadEndPin = <MapPin icon={Undo2} backgroundColor="warning" />;

/** The rider's past turnarounds in view, as warnings of possible dead ends. */
export function useDeadEndMarkers(
  viewport: Viewport | undefined,
  onUsePoint: (point: GeoPoint) => void,
): MapMarker[] {
  const formatter = useFormatter();
  const events = useRecords('rideEvents');
  const newestTurnarounds = useMemo(
    () =>
      events
        .filter(event => event.kind === 'turnaround' && !event.isExcluded)
        .sort((a, b) => (a.at < b.at ? 1 : -1)),
    [events],
  );

  const visibleTurnarounds = useMemo(() => {
    if (!viewport) {
      return [];
    }
    const metresPerPixel = getMetresPerPixel(viewport.center.lat, viewport.zoom);
    return selectSpacedPoints(newestTurnarounds, {
      center: viewport.center,
      radiusM: VISIBLE_RADIUS_PIXELS * metresPerPixel,
      spacingM: sizes.target * metresPerPixel,
      maxCount: MAX_MARKER_COUNT,
    });
  }, [newestTurnarounds, viewport]);

  return visibleTurnarounds.map(event => {
    const date = formatter.formatDate(toCalendarDate(Date.parse(event.at)));
    const label = `Possible dead end: you turned around here on ${date}.`;
    const action = {label: 'Go here', onPress: () => onUsePoint(event)};
    const onPress = (): void => showToast(label, {tone: 'warning', action});
    return {id: event.id, point: event, content: deadEndPin, size: sizes.target, label, onPress};
  });
}
